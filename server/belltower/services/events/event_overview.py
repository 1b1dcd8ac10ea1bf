from collections.abc import Collection
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import joinedload

from belltower.database import db_session
from belltower.models.event import Event
from belltower.schemas.event_editing import EventCounts
from belltower.schemas.events import EventListView, EventPage
from belltower.services.events.event_queries import VIEW_CONDITIONS


def count_events() -> EventCounts:
    counts = [
        func.count(Event.id).filter(VIEW_CONDITIONS[view]).label(view.value)
        for view in EventListView
    ]
    return EventCounts.model_validate(db_session.execute(select(*counts)).one())


def summarize_events(event_ids: Collection[UUID]) -> EventPage:
    events = db_session.scalars(
        select(Event)
        .where(Event.id.in_(event_ids))
        .options(joinedload(Event.category), joinedload(Event.venue))
        .order_by(Event.start_at, Event.id)
        .execution_options(populate_existing=True)
    )
    return EventPage.model_validate({"items": events.all()})
