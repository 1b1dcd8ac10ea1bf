"""How one scan changes one registration. The final state does not depend on the scans' order."""

from dataclasses import dataclass, field
from datetime import datetime, timedelta
from uuid import UUID

from belltower.models.checkin_scan import ScanOutcome
from belltower.models.event import EventStatus
from belltower.models.registration import SEAT_HOLDING_STATUSES, RegistrationStatus

CHECKIN_LEAD_TIME = timedelta(minutes=60)


@dataclass(frozen=True)
class EventTiming:
    status: EventStatus
    start_at: datetime | None
    end_at: datetime | None

    def accepts_checkin(self, scanned_at: datetime, is_correction: bool) -> bool:
        if self.start_at is None or self.end_at is None:
            return False
        has_opened = scanned_at >= self.start_at - CHECKIN_LEAD_TIME
        return has_opened and (is_correction or scanned_at <= self.end_at)


@dataclass
class AttendanceState:
    id: UUID
    event_id: UUID
    status: RegistrationStatus
    checked_in_at: datetime | None
    undone_at: datetime | None
    is_marked_complete: bool
    # Only an undo reads these, so stored times are loaded only for a registration with one.
    valid_scan_times: list[datetime] = field(default_factory=list)


def apply_scan(
    state: AttendanceState, event: EventTiming, scanned_at: datetime, is_correction: bool
) -> ScanOutcome:
    if state.undone_at is not None and scanned_at < state.undone_at:
        return ScanOutcome.VOIDED
    if state.status not in SEAT_HOLDING_STATUSES:
        return ScanOutcome.NOT_REGISTERED
    if not event.accepts_checkin(scanned_at, is_correction):
        return ScanOutcome.OUTSIDE_CHECKIN_WINDOW
    state.valid_scan_times.append(scanned_at)
    if state.checked_in_at is not None and state.checked_in_at <= scanned_at:
        return ScanOutcome.ALREADY_CHECKED_IN
    state.status = RegistrationStatus.CHECKED_IN
    state.checked_in_at = scanned_at
    return ScanOutcome.CHECKED_IN


def apply_undo(state: AttendanceState, event: EventTiming, undone_at: datetime) -> ScanOutcome:
    state.undone_at = max(undone_at, state.undone_at or undone_at)
    is_checked_in = state.status is RegistrationStatus.CHECKED_IN
    if is_checked_in and (state.checked_in_at is None or state.checked_in_at < undone_at):
        later_times = [time for time in state.valid_scan_times if time >= undone_at]
        state.checked_in_at = min(later_times, default=None)
        if not later_times:
            has_completed = event.status is EventStatus.COMPLETED
            state.status = (
                RegistrationStatus.NO_SHOW if has_completed else RegistrationStatus.REGISTERED
            )
            state.is_marked_complete = False
    return ScanOutcome.UNDONE
