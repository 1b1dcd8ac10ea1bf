"""Import of venues, matched to the school's by name, building and floor."""

from collections.abc import Mapping
from dataclasses import fields
from uuid import uuid4

from sqlalchemy import select

from belltower.database import db_session
from belltower.documents.spreadsheets.columns import VENUE_COLUMNS
from belltower.models.audit_entry import AuditAction
from belltower.models.user import User
from belltower.models.venue import Venue
from belltower.schemas.imports import ImportResult
from belltower.services.administration.school_locks import lock_school
from belltower.services.imports.files import read_import_file
from belltower.services.imports.plan import ImportPlan, RowError, quote_cell
from belltower.services.imports.storage import record_import, upsert_records
from belltower.services.imports.venue_matching import VenueMatcher, VenueRecord, locate_buildings
from belltower.services.imports.venue_rows import Coordinates, VenueRow, parse_venue_rows


def import_venues(admin: User, content: bytes, *, dry_run: bool) -> ImportResult:
    plan = ImportPlan[VenueRecord]()
    rows = parse_venue_rows(read_import_file(admin, content, VENUE_COLUMNS), plan)
    if not dry_run:
        lock_school()
    stored_venues = _load_venues()
    matcher = VenueMatcher(rows, stored_venues)
    buildings = locate_buildings(rows, stored_venues)
    for row in rows:
        with plan.collect_error(row.row_number):
            stored = matcher.match_row(row)
            record = _merge_record(row, stored) if stored else _build_record(row, buildings)
            plan.add_record(row.row_number, record, stored, record.name, _describe_venue(record))
    result = plan.build_result()
    if plan.is_applicable and not dry_run:
        upsert_records(Venue, plan.records)
        record_import(admin, AuditAction.VENUES_IMPORTED, result)
    return result


def _load_venues() -> list[VenueRecord]:
    columns = [getattr(Venue, field.name) for field in fields(VenueRecord)]
    rows = db_session.execute(select(*columns).order_by(Venue.name, Venue.id))
    return [VenueRecord(*row) for row in rows]


def _merge_record(row: VenueRow, stored: VenueRecord) -> VenueRecord:
    lat, lng = row.coordinates or (stored.lat, stored.lng)
    building, floor = row.building or stored.building, row.floor or stored.floor
    return VenueRecord(stored.id, row.name, building, floor, lat, lng, row.notes or stored.notes)


def _build_record(row: VenueRow, buildings: Mapping[str, Coordinates]) -> VenueRecord:
    coordinates = row.coordinates or buildings.get(row.key.building or row.key.name)
    if coordinates is None:
        other_source = f", or to another row in {quote_cell(row.building)}" if row.building else ""
        raise RowError(
            f"{quote_cell(row.name)} has no coordinates. Add lat and lng to it{other_source}."
        )
    return VenueRecord(uuid4(), row.name, row.building, row.floor, *coordinates, row.notes)


def _describe_venue(venue: VenueRecord) -> str:
    floor = f"Floor {venue.floor}" if venue.floor.lstrip("-").isdecimal() else venue.floor
    return " · ".join(filter(None, [venue.building, floor, f"{venue.lat:.5f}, {venue.lng:.5f}"]))
