"""What has already happened: arrivals, completed events, certificates and a cancellation."""

from datetime import timedelta
from uuid import uuid4

from sqlalchemy import select

from belltower.clock import get_current_time
from belltower.database import db_session
from belltower.models.enums import CertificateType
from belltower.models.event import Event, EventStatus
from belltower.models.registration import Registration
from belltower.models.user import User
from belltower.schemas.checkins import ScanInput
from belltower.services.certification.certificate_issuing import issue_certificates
from belltower.services.checkin.checkins import sync_scans
from belltower.services.checkin.completion_marks import mark_all_complete
from belltower.services.events.event_completion import complete_event
from belltower.services.events.event_lifecycle import cancel_event
from dev.seed.events import SeededEvents

ABSENCE_INTERVAL = 7


def seed_attendance(events: SeededEvents, teacher: User) -> None:
    for plan, event in events:
        if plan.cancellation_reason:
            cancel_event(teacher, event.id, plan.cancellation_reason)
        elif event.status is EventStatus.PUBLISHED:
            _scan_arrivals(event, teacher)
            complete_event(event.id)
        # Yesterday's certificates are left for the teacher to issue.
        if plan.day_offset < -1 and plan.certificate_type is not CertificateType.NONE:
            if plan.certificate_type is CertificateType.COMPLETION:
                mark_all_complete(event.id)
            issue_certificates(event.id)


def _scan_arrivals(event: Event, teacher: User) -> None:
    if event.start_at is None or event.start_at > get_current_time():
        return
    registration_ids = db_session.scalars(
        select(Registration.id)
        .where(Registration.event_id == event.id)
        .order_by(Registration.queue_number.desc())
    )
    scans = [
        ScanInput(
            id=uuid4(),
            event_id=event.id,
            registration_id=registration_id,
            scanned_at=event.start_at - timedelta(seconds=10 * number),
        )
        for number, registration_id in enumerate(registration_ids, start=1)
        if number % ABSENCE_INTERVAL
    ]
    sync_scans(teacher, scans)
