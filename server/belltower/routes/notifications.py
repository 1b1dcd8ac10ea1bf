from uuid import UUID

from apiflask import APIBlueprint

from belltower.schemas.base import PageQuery
from belltower.schemas.notifications import InboxPage, InboxReadRequest, PushTokenUpdate
from belltower.services.notification import inbox, push_tokens
from belltower.web.access import (
    Access,
    get_current_auth_session_id,
    get_current_user,
    require_access,
)

blueprint = APIBlueprint("notifications", __name__)


@blueprint.get("/notifications")
@require_access(Access.MEMBER)
@blueprint.input(PageQuery, location="query", arg_name="query")
@blueprint.output(InboxPage)
def list_notifications(query: PageQuery) -> InboxPage:
    return inbox.list_notifications(get_current_user(), query.cursor)


@blueprint.post("/notifications/<uuid:notification_id>/read")
@require_access(Access.MEMBER)
@blueprint.output({}, status_code=204)
def mark_notification_read(notification_id: UUID) -> None:
    inbox.mark_notification_read(get_current_user(), notification_id)


@blueprint.post("/notifications/read")
@require_access(Access.MEMBER)
@blueprint.input(InboxReadRequest, arg_name="body")
@blueprint.output({}, status_code=204)
def mark_notifications_read(body: InboxReadRequest) -> None:
    inbox.mark_notifications_read(get_current_user(), body.created_until)


@blueprint.put("/me/push-token")
@require_access(Access.MEMBER)
@blueprint.input(PushTokenUpdate, arg_name="body")
@blueprint.output({}, status_code=204)
def register_push_token(body: PushTokenUpdate) -> None:
    push_tokens.register_push_token(get_current_user(), get_current_auth_session_id(), body.token)
