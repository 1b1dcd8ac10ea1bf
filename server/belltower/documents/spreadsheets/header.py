"""Detection of the header row and of each column's position."""

from collections.abc import Sequence
from dataclasses import dataclass

from belltower.documents.errors import SpreadsheetError
from belltower.documents.spreadsheets.cells import HEADER_SEARCH_ROW_COUNT, RawRow
from belltower.documents.spreadsheets.columns import Column, normalize_header


@dataclass(frozen=True)
class Header:
    """`matches` maps the key of each recognized column or part to its cell indexes."""

    row: RawRow
    matches: dict[str, list[int]]
    missing_keys: list[str]

    @property
    def score(self) -> tuple[bool, int]:
        return not self.missing_keys, len(self.matches)


def match_header(row: RawRow, columns: Sequence[Column]) -> Header:
    names = [normalize_header(cell) if isinstance(cell, str) else "" for cell in row.cells]
    matches = {}
    parts = [part for column in columns for part in column.parts]
    for column in (*columns, *parts):
        if indexes := [i for i, name in enumerate(names) if name in column.normalized_headers]:
            matches[column.key] = indexes
    missing_keys = [
        column.key
        for column in columns
        if column.is_required and column.key not in matches and not _has_all_parts(column, matches)
    ]
    return Header(row, matches, missing_keys)


def _has_all_parts(column: Column, matches: dict[str, list[int]]) -> bool:
    return bool(column.parts) and all(part.key in matches for part in column.parts)


def find_header(rows: Sequence[RawRow], columns: Sequence[Column]) -> Header:
    """Return the first of the leading rows that names the most columns."""
    candidates = [match_header(row, columns) for row in rows[:HEADER_SEARCH_ROW_COUNT]]
    no_header = match_header(RawRow(1, []), columns)
    return max(candidates, key=lambda header: header.score, default=no_header)


def resolve_cell_indexes(header: Header, columns: Sequence[Column]) -> dict[str, list[int]]:
    """Return, for each column key, the indexes of the cells that make up its value.

    Raises SpreadsheetError if a required column is missing or a column is ambiguous.
    """
    if header.missing_keys:
        missing = " or ".join(f"“{key}”" for key in header.missing_keys)
        subject = f"Row {header.row.row_number}" if header.matches else "This file"
        raise SpreadsheetError(
            "missing_column",
            f"{subject} has no {missing} column. Put these headings above your list: "
            f"{', '.join(column.key for column in columns)}.",
        )
    return {column.key: _resolve_column(header, column) for column in columns}


def _resolve_column(header: Header, column: Column) -> list[int]:
    indexes = header.matches.get(column.key, [])
    if not _has_all_parts(column, header.matches):
        # Beside "Surname" alone, "Name" could be the first name or the whole name.
        indexes = indexes + [i for part in column.parts for i in header.matches.get(part.key, [])]
    elif not indexes:
        return [index for part in column.parts for index in _resolve_column(header, part)]
    if len(indexes) > 1:
        names = " and ".join(f"“{header.row.cells[index]}”" for index in indexes[:2])
        raise SpreadsheetError(
            "duplicate_column",
            f"Row {header.row.row_number}: {names} could both be the {column.key} column. "
            "Rename or remove one of them.",
        )
    return indexes
