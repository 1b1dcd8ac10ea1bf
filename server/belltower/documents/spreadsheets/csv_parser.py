"""Parsing of CSV bytes to rows."""

import csv
import re
from collections.abc import Iterator, Sequence
from contextlib import suppress
from io import StringIO
from itertools import islice

from belltower.documents.errors import SpreadsheetError
from belltower.documents.spreadsheets.cells import (
    HEADER_SEARCH_ROW_COUNT,
    MAX_CELL_COUNT,
    MAX_ROW_COUNT,
    RawRow,
    build_size_error,
)
from belltower.documents.spreadsheets.columns import Column
from belltower.documents.spreadsheets.header import find_header

DELIMITERS = ",;\t|"
SEPARATOR_LINE = re.compile(r'"?sep=([,;\t|:])"?[,;\t ]*(?:\r\n?|\n)', re.IGNORECASE)


def parse_csv(content: bytes, columns: Sequence[Column]) -> list[RawRow]:
    """Return the non-empty rows, stopping once there are certain to be too many."""
    text = _decode_text(content)
    if separator_line := SEPARATOR_LINE.match(text):
        text, delimiter = text[separator_line.end() :], separator_line[1]
    else:
        delimiter = max(
            DELIMITERS, key=lambda candidate: _score_delimiter(text, candidate, columns)
        )
    return list(islice(_iterate_rows(text, delimiter), MAX_ROW_COUNT + HEADER_SEARCH_ROW_COUNT + 1))


def _decode_text(content: bytes) -> str:
    error = SpreadsheetError(
        "unsupported_encoding",
        "This file isn't in a format we can read. Save it as CSV UTF-8 or as an Excel "
        "workbook (.xlsx), then try again.",
    )
    if b"\0" in content:
        raise error
    try:
        return content.decode("utf-8-sig")
    except UnicodeDecodeError as cause:
        raise error from cause


def _score_delimiter(text: str, delimiter: str, columns: Sequence[Column]) -> tuple[bool, int]:
    rows: list[RawRow] = []
    # An error is reported by the full parse, once the delimiter is known.
    with suppress(SpreadsheetError):
        rows.extend(islice(_iterate_rows(text, delimiter, strict=False), HEADER_SEARCH_ROW_COUNT))
    return find_header(rows, columns).score


def _iterate_rows(text: str, delimiter: str, *, strict: bool = True) -> Iterator[RawRow]:
    lines = StringIO(text, newline="")
    reader = csv.reader(lines, delimiter=delimiter, skipinitialspace=True, strict=strict)
    row_number = cell_count = 0
    try:
        for row_number, cells in enumerate(reader, start=1):
            cell_count += len(cells) or 1
            if cell_count > MAX_CELL_COUNT:
                raise build_size_error()
            if any(map(str.strip, cells)):
                yield RawRow(row_number, [cell.strip() for cell in cells])
    except csv.Error as cause:
        raise SpreadsheetError(
            "malformed_row",
            f"Row {row_number + 1} has a quotation mark out of place, or a cell that is far too "
            "long. Correct it and try again.",
        ) from cause
