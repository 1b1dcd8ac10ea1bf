from collections.abc import Collection
from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import bindparam, select

from belltower.clock import get_current_time
from belltower.database import db_session
from belltower.errors import ConflictError, NotFoundError
from belltower.models.event import Event, EventStatus
from belltower.models.event_session import EventSession
from belltower.models.registration import IS_ACTIVE_REGISTRATION, Registration, RegistrationStatus
from belltower.models.user import User
from belltower.schemas.registrations import RegistrationSummary
from belltower.services.accounts.user_locks import lock_acting_user
from belltower.services.events.event_visibility import require_visible_event
from belltower.services.lookup import get_by_id
from belltower.services.rate_limits import RateLimit, enforce_rate_limit
from belltower.services.registration.registration_queries import (
    get_waitlist_position,
    summarize_registration,
)
from belltower.services.registration.registration_storage import (
    insert_registration,
    lock_event_and_sessions,
)
from belltower.services.registration.seats import lock_event, release_registration
from belltower.services.registration.session_choices import (
    load_sessions,
    require_session_seats,
    require_valid_session_choice,
)
from belltower.services.registration.tickets import sign_ticket

# Each cancellation leaves a row that every scanner downloads.
CANCELLATION_LIMIT = RateLimit("registration_cancellation", 60, timedelta(hours=1))

_SELECT_ACTIVE_REGISTRATION_ID = select(Registration.id).where(
    Registration.user_id == bindparam("user_id"),
    Registration.event_id == bindparam("event_id"),
    IS_ACTIVE_REGISTRATION,
)


def register_user(user: User, event_id: UUID, session_ids: Collection[UUID]) -> RegistrationSummary:
    # The user's lock orders that user's requests, so this check need not hold up the event's queue.
    lock_acting_user(user)
    require_no_active_registration(user, event_id)
    event, sessions = lock_event_and_sessions(event_id, session_ids)
    require_visible_event(user, event)
    _require_open_registration(event)
    require_valid_session_choice(session_ids, sessions)
    waitlist_position = None if event.seats_left > 0 else event.waitlisted_count + 1
    return summarize_registration(add_registration(user, event, sessions), waitlist_position)


def add_registration(user: User, event: Event, sessions: list[EventSession]) -> Registration:
    """Give the user a seat at a locked event, or a waitlist entry when it is full."""
    has_seat = event.seats_left > 0
    if has_seat:
        require_session_seats(sessions)
    registration_id = uuid4()
    registration = Registration(
        id=registration_id,
        school_id=event.school_id,
        event_id=event.id,
        user_id=user.id,
        session_ids=[session.id for session in sessions],
        status=RegistrationStatus.REGISTERED if has_seat else RegistrationStatus.WAITLISTED,
        needs_session_choice=False,
        is_marked_complete=False,
        created_at=get_current_time(),
        checked_in_at=None,
        qr_signature=sign_ticket(user.school, registration_id, event.id),
    )
    insert_registration(registration, event, sessions)
    return registration


def change_sessions(
    user: User, registration_id: UUID, session_ids: Collection[UUID]
) -> RegistrationSummary:
    event, registration = _lock_own_registration(user, registration_id)
    _require_upcoming_event(event)
    if registration.status is RegistrationStatus.CANCELLED:
        raise ConflictError(
            "registration_cancelled", f"registration_id={registration_id} is cancelled"
        )
    sessions = load_sessions(event, session_ids or None)
    require_valid_session_choice(session_ids, sessions)
    if registration.holds_seat:
        _move_session_seats(event, registration, sessions)
    registration.session_ids = [session.id for session in sessions]
    registration.needs_session_choice = False
    return summarize_registration(registration, get_waitlist_position(registration))


def cancel_registration(user: User, registration_id: UUID) -> None:
    """Cancel the user's registration. Cancelling it again changes nothing."""
    enforce_rate_limit(CANCELLATION_LIMIT, user.id)
    event, registration = _lock_own_registration(user, registration_id)
    if registration.status is RegistrationStatus.CANCELLED:
        return
    if registration.status is RegistrationStatus.CHECKED_IN:
        raise ConflictError(
            "already_checked_in", f"registration_id={registration_id} is checked in"
        )
    _require_upcoming_event(event)
    release_registration(event, registration)


def require_no_active_registration(user: User, event_id: UUID) -> None:
    parameters = {"user_id": user.id, "event_id": event_id}
    registration_id = db_session.scalar(_SELECT_ACTIVE_REGISTRATION_ID, parameters)
    if registration_id is not None:
        raise ConflictError(
            "already_registered",
            f"user_id={user.id} is already registered for event_id={event_id}",
            registration_id=registration_id,
        )


def _lock_own_registration(user: User, registration_id: UUID) -> tuple[Event, Registration]:
    registration = get_by_id(Registration, registration_id)
    if registration.user_id != user.id:
        raise NotFoundError(Registration.__name__, registration_id)
    event = lock_event(registration.event_id)
    db_session.refresh(registration)
    return event, registration


def _move_session_seats(
    event: Event, registration: Registration, sessions: list[EventSession]
) -> None:
    dropped_ids = set(registration.session_ids) - {session.id for session in sessions}
    added_sessions = [session for session in sessions if session.id not in registration.session_ids]
    require_session_seats(added_sessions)
    for session in load_sessions(event, dropped_ids):
        session.taken_seat_count -= 1
    for session in added_sessions:
        session.taken_seat_count += 1


def _require_upcoming_event(event: Event) -> None:
    has_ended = event.end_at is not None and event.end_at <= get_current_time()
    if event.status is not EventStatus.PUBLISHED or has_ended:
        raise ConflictError(
            "registration_closed",
            f"event_id={event.id} has status={event.status} and end_at={event.end_at}",
        )


def _require_open_registration(event: Event) -> None:
    _require_upcoming_event(event)
    now = get_current_time()
    opens_at, closes_at = event.registration_opens_at, event.registration_closes_at
    if opens_at is not None and now < opens_at:
        raise ConflictError(
            "registration_not_open",
            f"registration for event_id={event.id} opens at {opens_at.isoformat()}",
            opens_at=opens_at,
        )
    if closes_at is not None and now >= closes_at:
        raise ConflictError(
            "registration_closed",
            f"registration for event_id={event.id} closed at {closes_at.isoformat()}",
        )
