"""The organizer's mark that a completion certificate requires."""

from uuid import UUID

from sqlalchemy import update

from belltower.database import db_session
from belltower.errors import ConflictError
from belltower.models.registration import Registration, RegistrationStatus
from belltower.schemas.attendees import Attendee, BulkCompletionResult
from belltower.services.certification.certificate_revocation import revoke_ineligible_certificates
from belltower.services.checkin.attendees import get_attendee
from belltower.services.lookup import get_by_id
from belltower.services.registration.seats import lock_event


def set_completion_mark(registration_id: UUID, is_marked_complete: bool) -> Attendee:
    registration = get_by_id(Registration, registration_id)
    lock_event(registration.event_id)
    db_session.refresh(registration)
    if is_marked_complete and registration.status is not RegistrationStatus.CHECKED_IN:
        raise ConflictError(
            "not_checked_in", f"registration_id={registration_id} has status={registration.status}"
        )
    registration.is_marked_complete = is_marked_complete
    db_session.flush()
    revoke_ineligible_certificates([registration_id])
    return get_attendee(registration_id)


def mark_all_complete(event_id: UUID) -> BulkCompletionResult:
    event = lock_event(event_id)
    marked_ids = db_session.scalars(
        update(Registration)
        .where(
            Registration.event_id == event.id,
            Registration.status == RegistrationStatus.CHECKED_IN,
            ~Registration.is_marked_complete,
        )
        .values(is_marked_complete=True)
        .returning(Registration.id)
    ).all()
    return BulkCompletionResult(marked_count=len(marked_ids))
