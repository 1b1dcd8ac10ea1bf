from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import ColumnElement, case, func, select
from sqlalchemy.orm import aliased, contains_eager, joinedload

from belltower.database import db_session
from belltower.models.certificate import Certificate
from belltower.models.event import Event
from belltower.models.event_session import EventSession
from belltower.models.registration import Registration, RegistrationStatus
from belltower.models.user import User
from belltower.schemas.registrations import (
    RegistrationDetail,
    RegistrationPage,
    RegistrationSummary,
)
from belltower.services.pagination import fetch_page
from belltower.services.registration.tickets import get_ticket_code


def _build_waitlist_position() -> ColumnElement[int | None]:
    queued = aliased(Registration)
    position = (
        select(func.count(queued.id))
        .where(
            queued.event_id == Registration.event_id,
            queued.status == RegistrationStatus.WAITLISTED,
            queued.queue_number <= Registration.queue_number,
        )
        .correlate(Registration)
        .scalar_subquery()
    )
    return case((Registration.status == RegistrationStatus.WAITLISTED, position))


def get_waitlist_position(registration: Registration) -> int | None:
    return db_session.scalar(
        select(_build_waitlist_position()).where(Registration.id == registration.id)
    )


def summarize_registration(
    registration: Registration, waitlist_position: int | None
) -> RegistrationSummary:
    return RegistrationSummary(
        id=registration.id,
        event_id=registration.event_id,
        status=registration.status,
        session_ids=registration.session_ids,
        needs_session_choice=registration.needs_session_choice,
        created_at=registration.created_at,
        checked_in_at=registration.checked_in_at,
        waitlist_position=waitlist_position,
        ticket_code=get_ticket_code(registration),
    )


def list_registrations(user: User, cursor: str | None) -> RegistrationPage:
    """Return the user's registrations, cancelled ones included, newest first."""
    statement = (
        select(
            Registration,
            _build_waitlist_position().label("waitlist_position"),
            Certificate.id.label("certificate_id"),
        )
        .join(Registration.event)
        .outerjoin(Certificate, Certificate.registration_id == Registration.id)
        .options(
            contains_eager(Registration.event).options(
                joinedload(Event.category), joinedload(Event.venue)
            )
        )
        .where(Registration.user_id == user.id)
    )
    rows, next_cursor = fetch_page(statement, [Registration.queue_number], cursor, descending=True)
    sessions = _load_chosen_sessions(registration for registration, _, _ in rows)
    items = [
        RegistrationDetail(
            **dict(summarize_registration(registration, waitlist_position)),
            event=registration.event,
            sessions=[session for session in sessions if session.id in registration.session_ids],
            certificate_id=certificate_id,
        )
        for registration, waitlist_position, certificate_id in rows
    ]
    return RegistrationPage(items=items, next_cursor=next_cursor)


def _load_chosen_sessions(registrations: Iterable[Registration]) -> list[EventSession]:
    session_ids: set[UUID] = set()
    for registration in registrations:
        session_ids.update(registration.session_ids)
    statement = (
        select(EventSession)
        .where(EventSession.id.in_(session_ids))
        .options(joinedload(EventSession.venue))
        .order_by(EventSession.start_at)
    )
    return list(db_session.scalars(statement))
