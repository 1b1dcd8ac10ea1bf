"""Applies a batch of scans from one phone."""

from collections.abc import Sequence
from datetime import UTC, datetime, timedelta
from uuid import UUID

from belltower.clock import get_current_time
from belltower.models.checkin_scan import ScanOutcome
from belltower.models.school import School
from belltower.models.user import User
from belltower.schemas.checkins import ScanInput, ScanResult, ScanSyncResponse
from belltower.services.certification.certificate_revocation import revoke_ineligible_certificates
from belltower.services.checkin import checkin_storage
from belltower.services.checkin.checkin_rules import (
    AttendanceState,
    EventTiming,
    apply_scan,
    apply_undo,
)
from belltower.services.checkin.checkin_storage import ScanRecord
from belltower.services.registration.tickets import verify_ticket_code

EARLIEST_SCAN_TIME = datetime(1970, 1, 1, tzinfo=UTC)
CONFLICT_OUTCOMES = (ScanOutcome.NOT_REGISTERED, ScanOutcome.OUTSIDE_CHECKIN_WINDOW)


def sync_scans(staff: User, scans: Sequence[ScanInput]) -> ScanSyncResponse:
    """Return one result for each scan, in order. A refused scan is a result, never an error."""
    # The first of several scans with one ID counts, as it would across requests.
    unique_scans = list({scan.id: scan for scan in reversed(scans)}.values())[::-1]
    registration_ids = {
        scan.id: _resolve_registration_id(staff.school, scan) for scan in unique_scans
    }
    events, states = checkin_storage.lock_attendance_states(
        {scan.event_id for scan in unique_scans}, set(filter(None, registration_ids.values()))
    )
    results = checkin_storage.load_stored_results(registration_ids.keys())
    new_scans = [scan for scan in unique_scans if scan.id not in results]
    has_undo = any(scan.is_undo for scan in new_scans)
    if has_undo:
        checkin_storage.load_valid_scan_times(states)

    records = [
        _apply_to_registration(scan, scanned_at, registration_ids[scan.id], events, states)
        for scan, scanned_at in _order_by_scan_time(new_scans)
    ]
    if records:
        checkin_storage.store_scans(staff.id, records, states.values())
    if has_undo:
        revoke_ineligible_certificates(states.keys())
    results.update((record.id, ScanResult.model_validate(record)) for record in records)
    return ScanSyncResponse(
        results=[results[scan.id] for scan in scans], server_time=get_current_time()
    )


def _resolve_registration_id(school: School, scan: ScanInput) -> UUID | None:
    if scan.ticket_code is None:
        return scan.registration_id
    return verify_ticket_code(school, scan.ticket_code, scan.event_id)


def _order_by_scan_time(scans: Sequence[ScanInput]) -> list[tuple[ScanInput, datetime]]:
    """Pair each scan with its UTC time, oldest first. No time lies in the future."""
    now = get_current_time()
    ordered_scans = sorted(scans, key=lambda scan: scan.scanned_at)
    timed_scans = []
    for number, scan in enumerate(ordered_scans, start=1):
        # Future times stay distinct, so that an undo still follows its scan.
        limit = now - timedelta(microseconds=len(ordered_scans) - number)
        scanned_at = limit if scan.scanned_at > now else max(scan.scanned_at, EARLIEST_SCAN_TIME)
        timed_scans.append((scan, scanned_at.astimezone(UTC)))
    return timed_scans


def _apply_to_registration(
    scan: ScanInput,
    scanned_at: datetime,
    registration_id: UUID | None,
    events: dict[UUID, EventTiming],
    states: dict[UUID, AttendanceState],
) -> ScanRecord:
    state = states.get(registration_id) if registration_id else None
    if state is None or state.event_id != scan.event_id:
        outcome = ScanOutcome.NOT_REGISTERED if registration_id else ScanOutcome.INVALID_TICKET
        return ScanRecord(scan.id, None, scanned_at, outcome, None, is_open_conflict=False)
    if scan.is_undo:
        outcome = apply_undo(state, events[scan.event_id], scanned_at)
    else:
        outcome = apply_scan(state, events[scan.event_id], scanned_at, scan.is_correction)
    is_conflict = outcome in CONFLICT_OUTCOMES
    return ScanRecord(scan.id, state.id, scanned_at, outcome, state.checked_in_at, is_conflict)
