from datetime import timedelta
from uuid import UUID

from sqlalchemy import DateTime, bindparam, select
from sqlalchemy.orm import joinedload, selectinload

from belltower.clock import get_current_time, get_day_bounds
from belltower.database import db_session
from belltower.errors import NotFoundError
from belltower.models.category import Category
from belltower.models.event import Event, EventStatus
from belltower.models.event_session import EventSession
from belltower.models.user import User
from belltower.models.venue import Venue
from belltower.schemas.events import (
    EventDetail,
    EventListQuery,
    EventListView,
    EventPage,
    EventSummary,
)
from belltower.services.chat.announcements import list_announcements
from belltower.services.events.event_summary_json import SELECT_EVENT_SUMMARIES
from belltower.services.events.event_visibility import build_visibility_condition
from belltower.services.lookup import get_by_id
from belltower.services.pagination import fetch_page
from belltower.services.search import build_search_condition

EVENT_PAGE_SIZE = 30
# An event lies on one calendar date, which has 25 hours when clocks go back.
MAX_EVENT_DURATION = timedelta(hours=25)

_NOW = bindparam("now", callable_=get_current_time, type_=DateTime(timezone=True))

VIEW_CONDITIONS = {
    EventListView.UPCOMING: (
        (Event.status == EventStatus.PUBLISHED)
        & (Event.start_at > _NOW - MAX_EVENT_DURATION)
        & (Event.end_at > _NOW)
    ),
    EventListView.DRAFTS: Event.status == EventStatus.DRAFT,
    EventListView.PAST: (
        ((Event.status != EventStatus.DRAFT) & (Event.end_at <= _NOW))
        | (Event.status == EventStatus.CANCELLED)
    ),
}


def list_events(user: User, query: EventListQuery) -> EventPage:
    statement = SELECT_EVENT_SUMMARIES.where(build_visibility_condition(user))
    if query.date:
        day_start, day_end = get_day_bounds(query.date, user.school.zone)
        statement = statement.where(
            Event.status.in_([EventStatus.PUBLISHED, EventStatus.COMPLETED]),
            Event.start_at >= day_start,
            Event.start_at < day_end,
        )
    else:
        statement = statement.where(VIEW_CONDITIONS[query.view])
    if query.category_id:
        statement = statement.where(Event.category_id == get_by_id(Category, query.category_id).id)
    if query.q:
        statement = (
            statement.outerjoin(Event.category)
            .outerjoin(Event.venue)
            .where(build_search_condition(query.q, Event.title, Venue.name, Category.name))
        )
    view = EventListView.UPCOMING if query.date else query.view
    sort_column = Event.created_at if view is EventListView.DRAFTS else Event.start_at
    rows, next_cursor = fetch_page(
        statement,
        [sort_column, Event.id],
        query.cursor,
        descending=view is not EventListView.UPCOMING,
        page_size=EVENT_PAGE_SIZE,
    )
    return EventPage(
        items=[EventSummary.model_validate_json(text) for (text,) in rows], next_cursor=next_cursor
    )


def get_event_detail(user: User, event_id: UUID) -> EventDetail:
    event = db_session.scalar(
        select(Event)
        .where(Event.id == event_id, build_visibility_condition(user))
        .options(
            joinedload(Event.category),
            joinedload(Event.venue),
            selectinload(Event.sessions).joinedload(EventSession.venue),
        )
        .execution_options(populate_existing=True)
    )
    if event is None:
        raise NotFoundError(Event.__name__, event_id)
    detail = EventDetail.model_validate(event)
    detail.announcements = list_announcements(event.id)
    return detail
