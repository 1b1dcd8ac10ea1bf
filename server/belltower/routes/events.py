from uuid import UUID

from apiflask import APIBlueprint
from flask import Response

from belltower.schemas.events import EventDetail, EventListQuery, EventPage
from belltower.services.events import event_queries
from belltower.web.access import Access, get_current_user, require_access
from belltower.web.json_provider import send_json

blueprint = APIBlueprint("events", __name__)


@blueprint.get("/events")
@require_access(Access.MEMBER)
@blueprint.input(EventListQuery, location="query", arg_name="query")
@blueprint.output(EventPage)
def list_events(query: EventListQuery) -> Response:
    return send_json(event_queries.list_events(get_current_user(), query))


@blueprint.get("/events/<uuid:event_id>")
@require_access(Access.MEMBER)
@blueprint.output(EventDetail)
def get_event(event_id: UUID) -> EventDetail:
    return event_queries.get_event_detail(get_current_user(), event_id)
