from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.orm import joinedload, selectinload

from belltower.clock import get_current_time, get_day_bounds
from belltower.database import db_session
from belltower.errors import NotFoundError
from belltower.models.category import Category
from belltower.models.event import Event, EventStatus
from belltower.models.event_session import EventSession
from belltower.models.user import User
from belltower.models.venue import Venue
from belltower.schemas.events import EventDetail, EventListQuery, EventListView, EventPage
from belltower.services.announcements import list_announcements
from belltower.services.event_visibility import build_visibility_condition
from belltower.services.lookup import get_by_id
from belltower.services.pagination import fetch_page
from belltower.services.search import build_search_condition

EVENT_PAGE_SIZE = 30
# An event lies on one calendar date, which has 25 hours when clocks go back.
MAX_EVENT_DURATION = timedelta(hours=25)

# The fields of EventSummary as plain rows, which load several times faster than entities.
SELECT_EVENT_SUMMARIES = (
    select(
        Event.id,
        Event.title,
        Event.status,
        Event.category_id,
        Event.venue_id,
        Event.cover_image_id,
        Event.start_at,
        Event.end_at,
        Event.capacity,
        Event.taken_seat_count,
        Event.waitlisted_count,
        Event.certificate_type,
        Event.id.label("chat_channel_id"),
        (func.coalesce(Event.capacity, 0) - Event.taken_seat_count).label("seats_left"),
        func.to_json(Category.__table__.table_valued()).label("category"),
        func.to_json(Venue.__table__.table_valued()).label("venue"),
    )
    .outerjoin(Event.category)
    .outerjoin(Event.venue)
)


def build_view_condition(view: EventListView) -> ColumnElement[bool]:
    now = get_current_time()
    if view is EventListView.DRAFTS:
        return Event.status == EventStatus.DRAFT
    if view is EventListView.PAST:
        has_ended = (Event.status != EventStatus.DRAFT) & (Event.end_at <= now)
        return has_ended | (Event.status == EventStatus.CANCELLED)
    return (
        (Event.status == EventStatus.PUBLISHED)
        & (Event.start_at > now - MAX_EVENT_DURATION)
        & (Event.end_at > now)
    )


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
        statement = statement.where(build_view_condition(query.view))
    if query.category_id:
        statement = statement.where(Event.category_id == get_by_id(Category, query.category_id).id)
    if query.q:
        statement = statement.where(
            build_search_condition(query.q, Event.title, Venue.name, Category.name)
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
    return EventPage(items=[row._asdict() for row in rows], next_cursor=next_cursor)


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
