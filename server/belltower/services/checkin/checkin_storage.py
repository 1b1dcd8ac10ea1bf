"""The statements of a sync. Each takes the whole batch, so their number is constant."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Any
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import (
    JSON,
    TableValuedAlias,
    Text,
    Uuid,
    any_,
    bindparam,
    cast,
    column,
    func,
    select,
    update,
)
from sqlalchemy.dialects.postgresql import ARRAY, insert
from sqlalchemy.orm import QueryableAttribute

from belltower.database import db_session, get_scoped_school_id
from belltower.models.checkin_scan import VALID_SCAN_OUTCOMES, CheckinScan, ScanOutcome
from belltower.models.event import Event
from belltower.models.registration import Registration
from belltower.schemas.checkins import ScanResult
from belltower.services.checkin.checkin_rules import AttendanceState, EventTiming


@dataclass(frozen=True)
class ScanRecord:
    id: UUID
    registration_id: UUID | None
    scanned_at: datetime
    outcome: ScanOutcome
    checked_in_at: datetime | None
    is_open_conflict: bool


def _build_row_source(name: str, *columns: QueryableAttribute[Any]) -> TableValuedAlias:
    """Build a table from the parameter `name`, which holds a JSON array of objects."""
    records = func.json_to_recordset(cast(bindparam(name, type_=Text), JSON))
    typed_columns = [column(item.key, item.type) for item in columns]
    return records.table_valued(*typed_columns).render_derived(f"{name}_row", with_types=True)


ANY_ID = any_(bindparam("ids", type_=ARRAY(Uuid)))
# A shared lock excludes seat changes and the worker, and lets the gates run in parallel.
LOCKED_EVENTS = (
    select(Event.id, Event.status, Event.start_at, Event.end_at)
    .where(Event.id == any_(bindparam("event_ids", type_=ARRAY(Uuid))))
    .order_by(Event.id)
    .with_for_update(read=True)
    .cte()
)
LOCK_REGISTRATIONS = (
    select(
        Registration.id,
        Registration.event_id,
        Registration.status,
        Registration.checked_in_at,
        Registration.undone_at,
        Registration.is_marked_complete,
        LOCKED_EVENTS.c.status.label("event_status"),
        LOCKED_EVENTS.c.start_at,
        LOCKED_EVENTS.c.end_at,
    )
    .join(LOCKED_EVENTS, LOCKED_EVENTS.c.id == Registration.event_id)
    .where(Registration.id == ANY_ID)
    .order_by(Registration.id)
    .with_for_update(key_share=True, of=Registration)
)
SELECT_RESULTS = select(CheckinScan.id, CheckinScan.outcome, CheckinScan.checked_in_at).where(
    CheckinScan.id == ANY_ID
)
SELECT_VALID_SCANS = select(CheckinScan.registration_id, CheckinScan.scanned_at).where(
    CheckinScan.registration_id == ANY_ID, CheckinScan.outcome.in_(VALID_SCAN_OUTCOMES)
)
SCAN_ROWS = _build_row_source(
    "new_scans",
    CheckinScan.id,
    CheckinScan.registration_id,
    CheckinScan.scanned_at,
    CheckinScan.outcome,
    CheckinScan.checked_in_at,
    CheckinScan.is_open_conflict,
)
STATE_ROWS = _build_row_source(
    "new_states",
    Registration.id,
    Registration.status,
    Registration.checked_in_at,
    Registration.undone_at,
    Registration.is_marked_complete,
)
UPDATE_REGISTRATIONS = (
    update(Registration)
    .where(Registration.id == STATE_ROWS.c.id)
    .values({name: value for name, value in STATE_ROWS.c.items() if name != "id"})
)
INSERT_SCANS_AND_UPDATE_REGISTRATIONS = (
    insert(CheckinScan)
    .from_select(
        [*SCAN_ROWS.c.keys(), "school_id", "scanned_by"],
        select(SCAN_ROWS, bindparam("scope_id", type_=Uuid), bindparam("staff_id", type_=Uuid)),
    )
    # Two requests can carry the same invalid scan, which takes no registration's lock.
    .on_conflict_do_nothing()
    .add_cte(UPDATE_REGISTRATIONS.cte())
)


def lock_attendance_states(
    event_ids: Collection[UUID], registration_ids: Collection[UUID]
) -> tuple[dict[UUID, EventTiming], dict[UUID, AttendanceState]]:
    """Lock the registrations that belong to the events, after the events. Return both by ID."""
    parameters = {"event_ids": list(event_ids), "ids": list(registration_ids)}
    rows = db_session.execute(LOCK_REGISTRATIONS, parameters).all()
    events = {row.event_id: EventTiming(row.event_status, row.start_at, row.end_at) for row in rows}
    return events, {row.id: AttendanceState(*row[:6]) for row in rows}


def load_stored_results(scan_ids: Collection[UUID]) -> dict[UUID, ScanResult]:
    rows = db_session.execute(SELECT_RESULTS, {"ids": list(scan_ids)})
    return {row.id: ScanResult.model_validate(row) for row in rows}


def load_valid_scan_times(states: dict[UUID, AttendanceState]) -> None:
    for row in db_session.execute(SELECT_VALID_SCANS, {"ids": list(states)}):
        states[row.registration_id].valid_scan_times.append(row.scanned_at)


def store_scans(
    staff_id: UUID, records: Sequence[ScanRecord], states: Collection[AttendanceState]
) -> None:
    """Write the scans and the states, which must come from `lock_attendance_states`."""
    parameters = {
        "scope_id": get_scoped_school_id(),
        "staff_id": staff_id,
        "new_scans": to_json(records).decode(),
        "new_states": to_json(list(states)).decode(),
    }
    db_session.connection().execute(INSERT_SCANS_AND_UPDATE_REGISTRATIONS, parameters)
