"""Validation of the rows of a list of venues."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any, NamedTuple

from belltower.documents.spreadsheets.coordinates import parse_coordinates
from belltower.documents.spreadsheets.reader import SpreadsheetRow
from belltower.schemas.venues import VenueInput
from belltower.services.imports.plan import ImportPlan, RowError, quote_cell, require_valid_lengths

MAX_LENGTHS = {
    name: schema["maxLength"]
    for name, schema in VenueInput.model_json_schema()["properties"].items()
    if "maxLength" in schema
}

Coordinates = tuple[float, float]


class VenueKey(NamedTuple):
    """What identifies a venue, without letter case."""

    name: str
    building: str
    floor: str


def build_venue_key(name: str, building: str, floor: str) -> VenueKey:
    return VenueKey(name.casefold(), building.casefold(), floor.casefold())


@dataclass(frozen=True)
class VenueRow:
    row_number: int
    key: VenueKey
    name: str
    building: str
    floor: str
    coordinates: Coordinates | None
    notes: str


def parse_venue_rows(rows: Sequence[SpreadsheetRow], plan: ImportPlan[Any]) -> list[VenueRow]:
    """Return one row for each valid venue, and report the other rows to `plan`."""
    rows_by_key: dict[VenueKey, VenueRow] = {}
    for spreadsheet_row in rows:
        with plan.collect_error(spreadsheet_row.row_number):
            row = _parse_row(spreadsheet_row)
            first_row = rows_by_key.setdefault(row.key, row)
            if (first_row.coordinates, first_row.notes) != (row.coordinates, row.notes):
                raise RowError(
                    f"{quote_cell(row.name)} is also in row {first_row.row_number}, with other "
                    "coordinates or notes. Remove one, or give it another building or floor."
                )
            if first_row is not row:
                plan.add_duplicate(row.row_number, first_row.row_number)
    return list(rows_by_key.values())


def _parse_row(row: SpreadsheetRow) -> VenueRow:
    values = row.values
    require_valid_lengths(values, MAX_LENGTHS)
    name, building, floor = values["name"], values["building"], values["floor"]
    return VenueRow(
        row_number=row.row_number,
        key=build_venue_key(name, building, floor),
        name=name,
        building=building,
        floor=floor,
        coordinates=parse_coordinates(values["lat"], values["lng"]),
        notes=values["notes"],
    )
