"""The columns of each import, and the headers that name them."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from functools import cached_property


def normalize_header(header: str) -> str:
    """Drop letter case, punctuation and a parenthesized hint such as "(optional)"."""
    return re.sub(r"\([^()]*\)\W*$|[\W_]", "", header.casefold())


@dataclass(frozen=True)
class Column:
    """`key` is also a header. `parts` are columns whose joined values can replace this one."""

    key: str
    synonyms: Sequence[str] = ()
    is_required: bool = False
    is_multiline: bool = False
    is_numeric: bool = False
    parts: Sequence["Column"] = ()

    @cached_property
    def normalized_headers(self) -> frozenset[str]:
        return frozenset(map(normalize_header, (self.key, *self.synonyms)))


VENUE_COLUMNS = (
    Column("name", ("Venue", "Venue name", "Room", "Room name"), is_required=True),
    Column("building", ("Building name", "Bldg", "Block")),
    Column("floor", ("Floor number", "Floor no", "Level", "Storey"), is_numeric=True),
    Column("lat", ("Latitude", "GPS latitude")),
    Column("lng", ("Longitude", "Long", "Lon", "GPS longitude")),
    Column(
        "notes", ("Note", "Directions", "Comments", "Comment", "Description"), is_multiline=True
    ),
)

PEOPLE_COLUMNS = (
    Column(
        "name",
        ("Full name", "Display name", "Student name", "Staff name", "Parent name"),
        is_required=True,
        parts=(
            Column("first name", ("Given name", "Forename")),
            Column("last name", ("Family name", "Surname")),
        ),
    ),
    Column(
        "email",
        ("Email address", "Mail", "School email", "Student email", "Primary email"),
        is_required=True,
    ),
    Column("role", ("Type", "User type", "User role", "Account type")),
)
