"""The cell model that the CSV and xlsx parsers share."""

from dataclasses import dataclass

from belltower.documents.errors import SpreadsheetError

MAX_ROW_COUNT = 20_000
HEADER_SEARCH_ROW_COUNT = 30
MAX_CELL_COUNT = 1_000_000


@dataclass(frozen=True)
class InvalidCell:
    """A cell without usable text. It is an error only in a column that is imported."""

    user_message: str


Cell = str | InvalidCell


@dataclass(frozen=True)
class RawRow:
    """A non-empty row, with the number that a spreadsheet program shows beside it."""

    row_number: int
    cells: list[Cell]


def build_row_limit_error() -> SpreadsheetError:
    return SpreadsheetError(
        "too_many_rows",
        f"This file has more than {MAX_ROW_COUNT:,} rows. Split it and import each part.",
    )


def build_size_error() -> SpreadsheetError:
    return SpreadsheetError(
        "file_too_large",
        "This file holds too much data. Copy only the columns you need into a new file.",
    )


def format_column_letter(index: int) -> str:
    """Return "A" for index 0 and "AA" for index 26."""
    quotient, remainder = divmod(index, 26)
    return (format_column_letter(quotient - 1) if quotient else "") + chr(ord("A") + remainder)
