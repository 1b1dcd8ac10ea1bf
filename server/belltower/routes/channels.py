from uuid import UUID

from apiflask import APIBlueprint

from belltower.models.enums import Feature
from belltower.schemas.base import PageQuery
from belltower.schemas.channels import (
    ChannelDetail,
    ChannelPage,
    ChannelUnreadCount,
    ChannelUnreadCountPage,
    ReadMarkUpdate,
)
from belltower.services.chat import channel_members, channel_queries, chat_moderation
from belltower.web.access import Access, get_current_user, require_access

blueprint = APIBlueprint("channels", __name__)


@blueprint.get("/channels")
@require_access(Access.MEMBER, feature=Feature.CHAT)
@blueprint.input(PageQuery, location="query", arg_name="query")
@blueprint.output(ChannelPage)
def list_channels(query: PageQuery) -> ChannelPage:
    return channel_queries.list_channels(get_current_user(), query.cursor)


@blueprint.get("/unread-counts")
@require_access(Access.MEMBER, feature=Feature.CHAT)
@blueprint.output(ChannelUnreadCountPage)
def list_unread_counts() -> ChannelUnreadCountPage:
    return channel_queries.list_unread_counts(get_current_user())


@blueprint.get("/channels/<uuid:channel_id>")
@require_access(Access.MEMBER)
@blueprint.output(ChannelDetail)
def get_channel(channel_id: UUID) -> ChannelDetail:
    return channel_queries.get_channel_detail(get_current_user(), channel_id)


@blueprint.put("/channels/<uuid:channel_id>/read-mark")
@require_access(Access.MEMBER, feature=Feature.CHAT)
@blueprint.input(ReadMarkUpdate, arg_name="body")
@blueprint.output(ChannelUnreadCount)
def mark_channel_read(channel_id: UUID, body: ReadMarkUpdate) -> ChannelUnreadCount:
    return channel_members.mark_channel_read(get_current_user(), channel_id, body.sequence)


@blueprint.put("/channels/<uuid:channel_id>/mutes/<uuid:user_id>")
@require_access(Access.STAFF)
@blueprint.output({}, status_code=204)
def mute_user(channel_id: UUID, user_id: UUID) -> None:
    chat_moderation.set_user_muted(get_current_user(), channel_id, user_id, is_muted=True)


@blueprint.delete("/channels/<uuid:channel_id>/mutes/<uuid:user_id>")
@require_access(Access.STAFF)
@blueprint.output({}, status_code=204)
def unmute_user(channel_id: UUID, user_id: UUID) -> None:
    chat_moderation.set_user_muted(get_current_user(), channel_id, user_id, is_muted=False)
