"""Relates the rows of a list of venues to the school's stored venues."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from belltower.services.imports.plan import RowError, quote_cell
from belltower.services.imports.venue_rows import Coordinates, VenueKey, VenueRow, build_venue_key


@dataclass(frozen=True)
class VenueRecord:
    id: UUID
    name: str
    building: str
    floor: str
    lat: float
    lng: float
    notes: str

    @property
    def key(self) -> VenueKey:
        return build_venue_key(self.name, self.building, self.floor)


class VenueMatcher:
    """An empty building or floor in a row matches any, unless another row names that venue."""

    def __init__(self, rows: Sequence[VenueRow], stored_venues: Sequence[VenueRecord]) -> None:
        row_keys = {row.key for row in rows}
        self._venues_by_key = {venue.key: venue for venue in stored_venues}
        self._venues_by_partial_key: dict[VenueKey, list[VenueRecord]] = defaultdict(list)
        self._row_numbers_by_venue_id: dict[UUID, int] = {}
        for key, venue in self._venues_by_key.items():
            if key not in row_keys:
                name, building, floor = key
                for parts in {(building, ""), ("", floor), ("", "")}:
                    self._venues_by_partial_key[VenueKey(name, *parts)].append(venue)

    def match_row(self, row: VenueRow) -> VenueRecord | None:
        """Return the venue that `row` updates. Raises RowError if that is ambiguous."""
        if row.key in self._venues_by_key:
            return self._venues_by_key[row.key]
        candidates = self._venues_by_partial_key.get(row.key)
        if not candidates:
            return None
        first_row_number = self._row_numbers_by_venue_id.setdefault(
            candidates[0].id, row.row_number
        )
        if len(candidates) > 1 or first_row_number != row.row_number:
            raise RowError(
                f"More than one venue is called {quote_cell(row.name)}. "
                "Give this one's building and floor."
            )
        return candidates[0]


def locate_buildings(
    rows: Sequence[VenueRow], stored_venues: Sequence[VenueRecord]
) -> dict[str, Coordinates]:
    """Return coordinates by case-folded building name.

    A venue named after the building wins over a room in it, and then the file over the school.
    """
    located_keys = [(row.key, row.coordinates) for row in rows if row.coordinates]
    located_keys += [(venue.key, (venue.lat, venue.lng)) for venue in stored_venues]
    coordinates_by_building: dict[str, Coordinates] = {}
    for key, coordinates in located_keys:
        if key.building in ("", key.name):
            coordinates_by_building.setdefault(key.name, coordinates)
    for key, coordinates in located_keys:
        if key.building:
            coordinates_by_building.setdefault(key.building, coordinates)
    return coordinates_by_building
