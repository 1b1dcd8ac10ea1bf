from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    DateTime,
    SQLColumnExpression,
    Text,
    bindparam,
    cast,
    func,
    literal_column,
    select,
)
from sqlalchemy.orm import joinedload, selectinload

from belltower.clock import get_current_time, get_day_bounds
from belltower.database import db_session
from belltower.errors import NotFoundError
from belltower.models.base import SchoolOwned
from belltower.models.category import Category
from belltower.models.event import Event, EventStatus
from belltower.models.event_session import EventSession
from belltower.models.user import User
from belltower.models.venue import Venue
from belltower.schemas.base import ResponseModel
from belltower.schemas.categories import CategoryDetail
from belltower.schemas.events import (
    EventDetail,
    EventListQuery,
    EventListView,
    EventPage,
    EventSummary,
)
from belltower.schemas.venues import VenueSummary
from belltower.services.announcements import list_announcements
from belltower.services.event_visibility import build_visibility_condition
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


def _build_json_object(
    schema: type[ResponseModel], model: type[SchoolOwned], **overrides: SQLColumnExpression[Any]
) -> ColumnElement[Any]:
    """Build the fields of `schema` as one JSON object, from `overrides` or else from `model`."""
    arguments = []
    for name in schema.model_fields:
        arguments += [
            literal_column(f"'{name}'"),
            overrides[name] if name in overrides else getattr(model, name),
        ]
    return func.json_build_object(*arguments)


# Pydantic parses one JSON text several times faster than the ORM loads an event with its relations.
# With subqueries in place of joins, PostgreSQL reads a page in index order and then stops.
_EVENT_SUMMARY_JSON = _build_json_object(
    EventSummary,
    Event,
    category=select(_build_json_object(CategoryDetail, Category))
    .where(Category.id == Event.category_id)
    .correlate(Event)
    .scalar_subquery(),
    venue=select(_build_json_object(VenueSummary, Venue))
    .where(Venue.id == Event.venue_id)
    .correlate(Event)
    .scalar_subquery(),
    seats_left=func.coalesce(Event.capacity, 0) - Event.taken_seat_count,
    chat_channel_id=Event.id,
)
_SELECT_EVENT_SUMMARIES = select(cast(_EVENT_SUMMARY_JSON, Text)).select_from(Event)


def list_events(user: User, query: EventListQuery) -> EventPage:
    statement = _SELECT_EVENT_SUMMARIES.where(build_visibility_condition(user))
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
