"""Seat accounting. Every function here requires the event to come from `lock_event`."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import bindparam, select

from belltower.clock import get_current_time
from belltower.database import db_session
from belltower.errors import NotFoundError
from belltower.models.enums import NotificationKind
from belltower.models.event import Event, EventStatus
from belltower.models.event_session import EventSession
from belltower.models.registration import Registration, RegistrationStatus
from belltower.services.notification.notifications import notify_users
from belltower.services.registration.session_choices import load_sessions

_LOCK_EVENT = (
    select(Event)
    .where(Event.id == bindparam("event_id"))
    # FOR NO KEY UPDATE lets other transactions insert rows that refer to the event.
    .with_for_update(key_share=True)
    .execution_options(populate_existing=True)
)


def lock_event(event_id: UUID) -> Event:
    """Lock the event's row until commit, and return its current state.

    Read registrations after this call, and lock several events in ID order.
    """
    event = db_session.scalar(_LOCK_EVENT, {"event_id": event_id})
    if event is None:
        raise NotFoundError(Event.__name__, event_id)
    return event


def release_registration(event: Event, registration: Registration) -> None:
    """Cancel an active registration, and give its seat to the waitlist."""
    if registration.holds_seat:
        event.taken_seat_count -= 1
        for session in load_sessions(event, registration.session_ids):
            session.taken_seat_count -= 1
    else:
        event.waitlisted_count -= 1
    registration.status = RegistrationStatus.CANCELLED
    promote_waitlisted_registrations(event)


def release_future_registrations(user_id: UUID) -> None:
    """Cancel the user's unused registrations for events that have not ended."""
    is_unused = (Registration.user_id == user_id) & Registration.status.in_(
        [RegistrationStatus.REGISTERED, RegistrationStatus.WAITLISTED]
    )
    event_ids = db_session.scalars(
        select(Event.id)
        .join(Registration, Registration.event_id == Event.id)
        .where(is_unused, Event.end_at > get_current_time())
        .order_by(Event.id)
    ).all()
    for event_id in event_ids:
        event = lock_event(event_id)
        registration = db_session.scalar(
            select(Registration)
            .where(is_unused, Registration.event_id == event_id)
            .execution_options(populate_existing=True)
        )
        if registration is not None:
            release_registration(event, registration)


def promote_waitlisted_registrations(event: Event) -> None:
    """Give each free seat to the oldest waitlisted registration, and notify its user."""
    promotion_count = min(event.seats_left, event.waitlisted_count)
    if event.status is not EventStatus.PUBLISHED or promotion_count == 0:
        return
    registrations = db_session.scalars(
        select(Registration)
        .where(
            Registration.event_id == event.id, Registration.status == RegistrationStatus.WAITLISTED
        )
        .order_by(Registration.queue_number)
        .limit(promotion_count)
        .execution_options(populate_existing=True)
    ).all()
    sessions = load_sessions(event)
    for registration in registrations:
        _promote_registration(event, registration, sessions)
    _notify_promoted_users(event, registrations)


def _promote_registration(
    event: Event, registration: Registration, event_sessions: list[EventSession]
) -> None:
    kept_sessions = [
        session
        for session in event_sessions
        if session.id in registration.session_ids and not session.is_full
    ]
    if len(kept_sessions) < len(registration.session_ids):
        registration.needs_session_choice = True
    registration.session_ids = [session.id for session in kept_sessions]
    registration.status = RegistrationStatus.REGISTERED
    event.waitlisted_count -= 1
    event.taken_seat_count += 1
    for session in kept_sessions:
        session.taken_seat_count += 1


def _notify_promoted_users(event: Event, registrations: Iterable[Registration]) -> None:
    user_ids_by_next_step: dict[str, list[UUID]] = {}
    for registration in registrations:
        next_step = (
            "A session you picked is no longer available, so please choose again."
            if registration.needs_session_choice
            else "Your ticket is ready."
        )
        user_ids_by_next_step.setdefault(next_step, []).append(registration.user_id)
    for next_step, user_ids in user_ids_by_next_step.items():
        body = f"A seat opened at {event.title}. {next_step}"
        notify_users(user_ids, NotificationKind.PROMOTION, "You have a seat", body, event.id)
