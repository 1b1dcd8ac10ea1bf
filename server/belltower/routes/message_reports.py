"""Reports need no chat feature: announcements can be reported, and open reports need an answer."""

from uuid import UUID

from apiflask import APIBlueprint

from belltower.schemas.base import PageQuery
from belltower.schemas.message_reports import MessageReportCreate, MessageReportPage
from belltower.services.chat import message_reports, report_review
from belltower.web.access import Access, get_current_user, require_access

blueprint = APIBlueprint("message_reports", __name__)


@blueprint.post("/messages/<uuid:message_id>/reports")
@require_access(Access.MEMBER)
@blueprint.input(MessageReportCreate, arg_name="body")
@blueprint.output({}, status_code=204)
def report_message(message_id: UUID, body: MessageReportCreate) -> None:
    message_reports.report_message(get_current_user(), message_id, body.reason)


@blueprint.get("/message-reports")
@require_access(Access.STAFF)
@blueprint.input(PageQuery, location="query", arg_name="query")
@blueprint.output(MessageReportPage)
def list_open_reports(query: PageQuery) -> MessageReportPage:
    return report_review.list_open_reports(get_current_user(), query.cursor)


@blueprint.post("/message-reports/<uuid:report_id>/dismiss")
@require_access(Access.STAFF)
@blueprint.output({}, status_code=204)
def dismiss_report(report_id: UUID) -> None:
    report_review.dismiss_report(get_current_user(), report_id)
