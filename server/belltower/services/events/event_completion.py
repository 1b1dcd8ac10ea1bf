from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, Row, select, update

from belltower.clock import get_current_time
from belltower.database import db_session
from belltower.models.event import Event, EventStatus
from belltower.models.registration import Registration, RegistrationStatus

FINAL_STATUSES = {
    RegistrationStatus.REGISTERED: RegistrationStatus.NO_SHOW,
    RegistrationStatus.WAITLISTED: RegistrationStatus.CANCELLED,
}


def _build_ended_condition() -> ColumnElement[bool]:
    return (Event.status == EventStatus.PUBLISHED) & (Event.end_at < get_current_time())


def list_ended_events() -> Sequence[Row[UUID, UUID]]:
    """Return the school ID and event ID of every school's events that await completion."""
    return db_session.execute(
        select(Event.school_id, Event.id)
        .where(_build_ended_condition())
        .order_by(Event.end_at)
        .execution_options(all_schools=True)
    ).all()


def complete_event(event_id: UUID) -> None:
    """Mark no-shows and close the waitlist. Skips an event that is locked or no longer due."""
    event = db_session.scalar(
        select(Event)
        .where(Event.id == event_id, _build_ended_condition())
        .with_for_update(key_share=True, skip_locked=True)
    )
    if event is None:
        return
    for status, final_status in FINAL_STATUSES.items():
        db_session.execute(
            update(Registration)
            .where(Registration.event_id == event.id, Registration.status == status)
            .values(status=final_status)
        )
    event.status = EventStatus.COMPLETED
    event.waitlisted_count = 0
