from uuid import UUID

from apiflask import APIBlueprint

from belltower.schemas.event_editing import (
    EventBatchPublication,
    EventCancellation,
    EventCounts,
    EventCreate,
    EventDuplication,
    EventSeriesCreate,
    EventUpdate,
)
from belltower.schemas.events import EventDetail, EventPage
from belltower.services.events import event_copies, event_editing, event_lifecycle, event_overview
from belltower.web.access import Access, get_current_user, require_access

blueprint = APIBlueprint("event_editing", __name__)


@blueprint.get("/events/counts")
@require_access(Access.STAFF)
@blueprint.output(EventCounts)
def count_events() -> EventCounts:
    return event_overview.count_events()


@blueprint.post("/events")
@require_access(Access.STAFF)
@blueprint.input(EventCreate, arg_name="body")
@blueprint.output(EventDetail, status_code=201)
def create_event(body: EventCreate) -> EventDetail:
    return event_editing.create_event(get_current_user(), body)


@blueprint.patch("/events/<uuid:event_id>")
@require_access(Access.STAFF)
@blueprint.input(EventUpdate, arg_name="body")
@blueprint.output(EventDetail)
def update_event(event_id: UUID, body: EventUpdate) -> EventDetail:
    return event_editing.update_event(get_current_user(), event_id, body)


@blueprint.delete("/events/<uuid:event_id>")
@require_access(Access.STAFF)
@blueprint.output({}, status_code=204)
def delete_draft(event_id: UUID) -> None:
    event_lifecycle.delete_draft(event_id)


@blueprint.post("/events/<uuid:event_id>/publish")
@require_access(Access.STAFF)
@blueprint.output(EventDetail)
def publish_event(event_id: UUID) -> EventDetail:
    return event_lifecycle.publish_event(get_current_user(), event_id)


@blueprint.post("/events/publish")
@require_access(Access.STAFF)
@blueprint.input(EventBatchPublication, arg_name="body")
@blueprint.output(EventPage)
def publish_events(body: EventBatchPublication) -> EventPage:
    return event_lifecycle.publish_events(body.event_ids)


@blueprint.post("/events/<uuid:event_id>/cancel")
@require_access(Access.STAFF)
# Unlike location="json", this accepts a request without a body.
@blueprint.input(EventCancellation, location="json_or_form", arg_name="body")
@blueprint.output(EventDetail)
def cancel_event(event_id: UUID, body: EventCancellation) -> EventDetail:
    return event_lifecycle.cancel_event(get_current_user(), event_id, body.reason)


@blueprint.post("/events/<uuid:event_id>/duplicate")
@require_access(Access.STAFF)
@blueprint.input(EventDuplication, arg_name="body")
@blueprint.output(EventDetail, status_code=201)
def duplicate_event(event_id: UUID, body: EventDuplication) -> EventDetail:
    return event_copies.duplicate_event(get_current_user(), event_id, body)


@blueprint.post("/events/<uuid:event_id>/series")
@require_access(Access.STAFF)
@blueprint.input(EventSeriesCreate, arg_name="body")
@blueprint.output(EventPage, status_code=201)
def create_series(event_id: UUID, body: EventSeriesCreate) -> EventPage:
    return event_copies.create_series(get_current_user(), event_id, body.dates)
