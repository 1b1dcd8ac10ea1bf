"""Reading of an uploaded list to rows of text."""

import re
import unicodedata
from collections.abc import Mapping, Sequence
from dataclasses import dataclass

from belltower.documents.errors import SpreadsheetError
from belltower.documents.scheduling import iterate_cooperatively
from belltower.documents.spreadsheets.cells import (
    MAX_ROW_COUNT,
    InvalidCell,
    RawRow,
    build_row_limit_error,
    format_column_letter,
)
from belltower.documents.spreadsheets.columns import Column
from belltower.documents.spreadsheets.csv_parser import parse_csv
from belltower.documents.spreadsheets.header import (
    Header,
    find_header,
    match_header,
    resolve_cell_indexes,
)
from belltower.text import normalize_line

MAX_FILE_BYTES = 5 * 1024 * 1024
ZIP_SIGNATURE = b"PK\x03\x04"
WHOLE_NUMBER = re.compile(r"([-\u2212]?[0-9]+)(?:[.,]0{1,2})?")
INVISIBLE_CHARACTERS = dict.fromkeys(map(ord, "\0\u200b\u2060\ufeff"))


@dataclass(frozen=True)
class SpreadsheetRow:
    """`values` has every column's key, with "" for an empty cell or an absent column."""

    row_number: int
    values: Mapping[str, str]


def read_spreadsheet(content: bytes, columns: Sequence[Column]) -> list[SpreadsheetRow]:
    """Return the rows below the header of a CSV or xlsx file, without validating their values.

    Raises SpreadsheetError if the file is unreadable, ambiguous, empty or over a limit.
    """
    if len(content) > MAX_FILE_BYTES:
        raise SpreadsheetError(
            "file_too_large", "This file is larger than 5 MB. Split it and import each part."
        )
    is_xlsx = content.startswith(ZIP_SIGNATURE)
    if is_xlsx:
        # Importing openpyxl costs time and memory that most workers never need.
        from belltower.documents.spreadsheets.xlsx_parser import parse_xlsx

        raw_rows = parse_xlsx(content, columns)
    else:
        raw_rows = parse_csv(content, columns)
    header = find_header(raw_rows, columns)
    cell_indexes = resolve_cell_indexes(header, columns)
    data_rows = [row for row in raw_rows if row.row_number > header.row.row_number]
    if len(data_rows) > MAX_ROW_COUNT:
        raise build_row_limit_error()
    rows = []
    for row in iterate_cooperatively(data_rows):
        if _is_repeated_header(row, header, columns):
            continue
        _check_cells_have_headers(row, header)
        if not is_xlsx:
            _check_csv_cell_count(row, header)
        values = {
            column.key: _read_value(row, cell_indexes[column.key], column) for column in columns
        }
        if any(values.values()):
            rows.append(SpreadsheetRow(row.row_number, values))
    if not rows:
        raise SpreadsheetError("no_rows", "This file has headings but no rows to import.")
    return rows


def _is_repeated_header(row: RawRow, header: Header, columns: Sequence[Column]) -> bool:
    if row.cells == header.row.cells:
        return True
    other_header = match_header(row, columns)
    filled_cell_count = sum(map(bool, row.cells))
    if other_header.missing_keys or len(other_header.matches) <= max(1, filled_cell_count / 2):
        return False
    raise SpreadsheetError(
        "second_header",
        f"Rows {header.row.row_number} and {row.row_number} both look like headings. "
        "Keep one list with one row of headings.",
    )


def _check_cells_have_headers(row: RawRow, header: Header) -> None:
    headers = header.row.cells
    # Untitled columns to the left of the list hold row numbers.
    first_index = next(index for index, cell in enumerate(headers) if cell)
    for index, cell in enumerate(row.cells[first_index:], start=first_index):
        if cell and (index >= len(headers) or not headers[index]):
            raise SpreadsheetError(
                "extra_cells",
                f"Row {row.row_number} has more cells than headings: column "
                f"{format_column_letter(index)} has no heading. Add one, or check for a comma "
                "that split a cell in two.",
            )


def _check_csv_cell_count(row: RawRow, header: Header) -> None:
    # An unquoted comma shifts the later cells, even when the surplus one is empty.
    if len(row.cells) > len(header.row.cells):
        raise SpreadsheetError(
            "extra_cells",
            f"Row {row.row_number} has more cells than headings. Check for a comma that split "
            "a cell in two, or one at the end of the row.",
        )
    if len(row.cells) == 1 and len(header.matches) > 1:
        raise SpreadsheetError(
            "malformed_row",
            f"Row {row.row_number} isn't divided into columns like the headings. "
            "Separate its cells in the same way, or remove it.",
        )


def _read_value(row: RawRow, indexes: Sequence[int], column: Column) -> str:
    parts = []
    for index in indexes:
        cell = row.cells[index] if index < len(row.cells) else ""
        if isinstance(cell, InvalidCell):
            raise SpreadsheetError(
                "invalid_cell",
                f"Row {row.row_number}: the cell in column {format_column_letter(index)} "
                f"({column.key}) {cell.user_message}",
            )
        parts.append(cell)
    text = unicodedata.normalize("NFC", " ".join(parts).translate(INVISIBLE_CHARACTERS))
    if column.is_numeric and (whole_number := WHOLE_NUMBER.fullmatch(text)):
        return whole_number[1].replace("\N{MINUS SIGN}", "-")
    lines = text.splitlines() if column.is_multiline else [text]
    return "\n".join(map(normalize_line, lines)).strip()
