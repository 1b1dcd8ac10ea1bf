from uuid import UUID

from apiflask import APIBlueprint

from belltower.models.enums import Feature
from belltower.schemas.chat_messages import ChatMessageDetail, ChatMessagePage, ChatMessageQuery
from belltower.services.chat import chat_history, chat_moderation, chat_posting
from belltower.web.access import Access, get_current_user, require_access

blueprint = APIBlueprint("chat_messages", __name__)


@blueprint.get("/channels/<uuid:channel_id>/messages")
@require_access(Access.MEMBER, feature=Feature.CHAT)
@blueprint.input(ChatMessageQuery, location="query", arg_name="query")
@blueprint.output(ChatMessagePage)
def list_messages(channel_id: UUID, query: ChatMessageQuery) -> ChatMessagePage:
    return chat_history.list_messages(get_current_user(), channel_id, query)


@blueprint.get("/channels/<uuid:channel_id>/announcements")
@require_access(Access.MEMBER)
@blueprint.input(ChatMessageQuery, location="query", arg_name="query")
@blueprint.output(ChatMessagePage)
def list_announcements(channel_id: UUID, query: ChatMessageQuery) -> ChatMessagePage:
    return chat_history.list_messages(
        get_current_user(), channel_id, query, announcements_only=True
    )


@blueprint.post("/messages/<uuid:message_id>/announce")
@require_access(Access.STAFF)
@blueprint.output(ChatMessageDetail)
def mark_as_announcement(message_id: UUID) -> ChatMessageDetail:
    return chat_posting.mark_as_announcement(get_current_user(), message_id)


@blueprint.post("/messages/<uuid:message_id>/hide")
@require_access(Access.STAFF)
@blueprint.output(ChatMessageDetail)
def hide_message(message_id: UUID) -> ChatMessageDetail:
    return chat_moderation.hide_message(get_current_user(), message_id)
