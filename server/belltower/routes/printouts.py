"""Each route imports its service, to keep the PDF libraries out of an idle worker's memory."""

from uuid import UUID

from apiflask import APIBlueprint
from flask import Response

from belltower.schemas.printouts import HostScheduleQuery
from belltower.web.access import Access, get_current_user, require_access
from belltower.web.files import PDF_MEDIA_TYPE, declare_file_output, send_attachment

blueprint = APIBlueprint("printouts", __name__)


@blueprint.get("/events/<uuid:event_id>/attendees.pdf")
@require_access(Access.STAFF)
@declare_file_output(blueprint, PDF_MEDIA_TYPE)
def export_attendee_list(event_id: UUID) -> Response:
    from belltower.services.checkin import printouts

    title, content = printouts.export_attendee_list(get_current_user(), event_id)
    return send_attachment(content, PDF_MEDIA_TYPE, title, "pdf")


@blueprint.get("/events/<uuid:event_id>/tickets.pdf")
@require_access(Access.STAFF)
@declare_file_output(blueprint, PDF_MEDIA_TYPE)
def export_tickets(event_id: UUID) -> Response:
    from belltower.services.checkin import printouts

    title, content = printouts.export_tickets(get_current_user(), event_id)
    return send_attachment(content, PDF_MEDIA_TYPE, title, "pdf")


@blueprint.get("/events/<uuid:event_id>/schedule.pdf")
@require_access(Access.STAFF)
@blueprint.input(HostScheduleQuery, location="query", arg_name="query")
@declare_file_output(blueprint, PDF_MEDIA_TYPE)
def export_host_schedules(event_id: UUID, query: HostScheduleQuery) -> Response:
    from belltower.services.checkin import printouts

    title, content = printouts.export_host_schedules(get_current_user(), event_id, query.host_name)
    return send_attachment(content, PDF_MEDIA_TYPE, title, "pdf")
