"""Scans that the server refused after a phone may have admitted the attendee."""

from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.orm import aliased

from belltower.database import db_session
from belltower.models.checkin_scan import CheckinScan
from belltower.models.registration import Registration, RegistrationStatus
from belltower.models.user import User
from belltower.schemas.attendees import CheckinConflict
from belltower.services.lookup import get_by_id


def list_conflicts(event_id: UUID) -> list[CheckinConflict]:
    """Return each registration's first open conflict. A check-in or an undo resolves it."""
    other = aliased(Registration)
    is_user_checked_in = (
        select(other.id)
        .where(
            other.user_id == Registration.user_id,
            other.event_id == event_id,
            other.status == RegistrationStatus.CHECKED_IN,
        )
        .exists()
    )
    rows = db_session.execute(
        select(
            CheckinScan.registration_id,
            CheckinScan.outcome,
            CheckinScan.scanned_at,
            Registration.user_id,
            User.name.label("scanned_by_name"),
        )
        .select_from(CheckinScan)
        .join(Registration, Registration.id == CheckinScan.registration_id)
        .join(User, User.id == CheckinScan.scanned_by)
        .where(
            CheckinScan.is_open_conflict,
            Registration.event_id == event_id,
            Registration.undone_at.is_(None) | (Registration.undone_at <= CheckinScan.scanned_at),
            ~is_user_checked_in,
        )
        .order_by(CheckinScan.scanned_at)
    )
    conflicts: dict[UUID, CheckinConflict] = {}
    for row in rows:
        conflicts.setdefault(row.registration_id, CheckinConflict.model_validate(row))
    return list(conflicts.values())


def dismiss_conflicts(registration_id: UUID) -> None:
    registration = get_by_id(Registration, registration_id)
    db_session.execute(
        update(CheckinScan)
        .where(CheckinScan.registration_id == registration.id, CheckinScan.is_open_conflict)
        .values(is_open_conflict=False)
    )
