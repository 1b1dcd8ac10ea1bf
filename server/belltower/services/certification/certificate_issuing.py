from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import Row, insert, select

from belltower.database import db_session
from belltower.errors import ConflictError
from belltower.models.certificate import Certificate
from belltower.models.enums import CertificateType, NotificationKind
from belltower.models.event import Event, EventStatus
from belltower.models.registration import SEAT_HOLDING_STATUSES, Registration, RegistrationStatus
from belltower.models.user import User
from belltower.schemas.certificates import (
    CertificateIssueResult,
    CertificateSkipReason,
    SkippedRegistration,
)
from belltower.services.certification.verify_codes import generate_verify_code
from belltower.services.notification.notifications import notify_users
from belltower.services.registration.seats import lock_event

SeatHolder = Row[*tuple[Any, ...]]


def issue_certificates(event_id: UUID) -> CertificateIssueResult:
    """Issue the missing certificates, and report every other seat holder with the reason."""
    # Scans, undos and completion marks take this lock too, so eligibility holds until commit.
    event = lock_event(event_id)
    _require_issuable_event(event)
    recipients, skipped_registrations = [], []
    for holder in _load_seat_holders(event):
        if reason := _find_skip_reason(holder, event.certificate_type):
            skipped_registrations.append(
                SkippedRegistration(registration_id=holder.id, name=holder.name, reason=reason)
            )
        else:
            recipients.append(holder)
    if recipients:
        _add_certificates(event, recipients)
    return CertificateIssueResult(
        issued_count=len(recipients), skipped_registrations=skipped_registrations
    )


def _require_issuable_event(event: Event) -> None:
    if event.certificate_type is CertificateType.NONE:
        raise ConflictError("no_certificate_type", f"event_id={event.id} has certificate_type=none")
    if event.status not in (EventStatus.PUBLISHED, EventStatus.COMPLETED):
        raise ConflictError("event_not_published", f"event_id={event.id} has status={event.status}")


def _load_seat_holders(event: Event) -> Sequence[SeatHolder]:
    return db_session.execute(
        select(
            Registration.id,
            Registration.user_id,
            Registration.status,
            Registration.is_marked_complete,
            User.name,
            User.deleted_at,
            Certificate.id.label("certificate_id"),
        )
        .join(User, User.id == Registration.user_id)
        .outerjoin(Certificate, Certificate.registration_id == Registration.id)
        .where(Registration.event_id == event.id, Registration.status.in_(SEAT_HOLDING_STATUSES))
        .order_by(User.name, Registration.id)
        # FOR KEY SHARE orders this against data deletion, which removes certificates.
        .with_for_update(read=True, key_share=True, of=User)
    ).all()


def _find_skip_reason(
    holder: SeatHolder, certificate_type: CertificateType
) -> CertificateSkipReason | None:
    # Imported on first use, to keep the PDF libraries out of an idle worker's memory.
    from belltower.documents.fonts import find_unsupported_characters

    if holder.certificate_id is not None:
        return CertificateSkipReason.ALREADY_ISSUED
    if holder.deleted_at is not None:
        return CertificateSkipReason.ACCOUNT_DELETED
    if holder.status is not RegistrationStatus.CHECKED_IN:
        return CertificateSkipReason.NOT_CHECKED_IN
    if certificate_type is CertificateType.COMPLETION and not holder.is_marked_complete:
        return CertificateSkipReason.NOT_MARKED_COMPLETE
    if find_unsupported_characters(holder.name):
        return CertificateSkipReason.UNPRINTABLE_NAME
    return None


def _add_certificates(event: Event, recipients: Sequence[SeatHolder]) -> None:
    db_session.execute(
        insert(Certificate),
        [
            {
                "school_id": event.school_id,
                "registration_id": recipient.id,
                "type": event.certificate_type,
                "verify_code": generate_verify_code(),
            }
            for recipient in recipients
        ],
    )
    notify_users(
        [recipient.user_id for recipient in recipients],
        NotificationKind.CERTIFICATE,
        "Your certificate is ready",
        f"Download your certificate of {event.certificate_type} for {event.title}.",
        event.id,
    )
