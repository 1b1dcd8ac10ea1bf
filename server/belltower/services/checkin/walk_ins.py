"""Check-in of users who have no registration."""

from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, select

from belltower.clock import get_current_time
from belltower.database import db_session
from belltower.errors import ConflictError
from belltower.models.enums import Role
from belltower.models.event import Event, EventStatus
from belltower.models.registration import IS_ACTIVE_REGISTRATION, Registration
from belltower.models.user import User
from belltower.schemas.attendees import Attendee, WalkInCandidatePage, WalkInCandidateQuery
from belltower.schemas.checkins import ScanInput
from belltower.services.accounts.user_locks import lock_user
from belltower.services.checkin.attendees import EMAIL_LOCAL_PART, get_attendee
from belltower.services.checkin.checkin_rules import EventTiming
from belltower.services.checkin.checkins import sync_scans
from belltower.services.lookup import get_by_id
from belltower.services.pagination import fetch_page
from belltower.services.registration.registrations import add_registration
from belltower.services.registration.seats import lock_event
from belltower.services.registration.session_choices import load_sessions
from belltower.services.search import build_search_condition

CANDIDATE_PAGE_SIZE = 20


def list_walk_in_candidates(event_id: UUID, query: WalkInCandidateQuery) -> WalkInCandidatePage:
    event = get_by_id(Event, event_id)
    statement = (
        select(
            User.id,
            User.name,
            User.email,
            User.role,
            Registration.status.label("registration_status"),
        )
        .outerjoin(Registration, (Registration.user_id == User.id) & _build_active_condition(event))
        .where(
            User.is_active,
            User.role.in_(_list_eligible_roles(event)),
            build_search_condition(query.q, User.name, EMAIL_LOCAL_PART),
        )
    )
    rows, next_cursor = fetch_page(
        statement, [User.name, User.id], query.cursor, page_size=CANDIDATE_PAGE_SIZE
    )
    return WalkInCandidatePage(items=rows, next_cursor=next_cursor)


def add_walk_in(staff: User, event_id: UUID, user_id: UUID) -> Attendee:
    """Check the user in, with a new seat unless they hold one. A retry changes nothing."""
    user = lock_user(user_id, shared=True)
    event = lock_event(event_id)
    now = get_current_time()
    is_published = event.status in (EventStatus.PUBLISHED, EventStatus.COMPLETED)
    timing = EventTiming(event.status, event.start_at, event.end_at)
    if not (is_published and timing.accepts_checkin(now, is_correction=True)):
        raise ConflictError(
            "outside_checkin_window",
            f"event_id={event.id} has status={event.status} and start_at={event.start_at}",
        )
    registration = db_session.scalar(
        select(Registration).where(Registration.user_id == user.id, _build_active_condition(event))
    )
    if registration is None or not registration.holds_seat:
        registration = _register_walk_in(user, event)
    scan = ScanInput(
        id=uuid4(),
        event_id=event.id,
        registration_id=registration.id,
        scanned_at=now,
        is_correction=True,
    )
    sync_scans(staff, [scan])
    return get_attendee(registration.id)


def _register_walk_in(user: User, event: Event) -> Registration:
    if not user.is_active or user.role not in _list_eligible_roles(event):
        raise ConflictError(
            "outside_audience",
            f"user_id={user.id} is inactive or has role={user.role} outside audience_roles",
        )
    if event.seats_left <= 0:
        raise ConflictError("event_full", f"event_id={event.id} has no seats left")
    sessions = load_sessions(event)
    # With several sessions, the walk-in takes an event seat and chooses sessions in the app.
    registration = add_registration(user, event, sessions if len(sessions) == 1 else [])
    registration.needs_session_choice = len(sessions) > 1
    return registration


def _list_eligible_roles(event: Event) -> list[Role]:
    return [*event.audience_roles, Role.STAFF]


def _build_active_condition(event: Event) -> ColumnElement[bool]:
    return (Registration.event_id == event.id) & (IS_ACTIVE_REGISTRATION)
