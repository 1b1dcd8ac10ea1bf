"""Conversion of a read-only openpyxl worksheet's cells to text."""

import re
from collections.abc import Iterator, Sequence
from typing import Any

from openpyxl.cell.read_only import ReadOnlyCell
from openpyxl.utils.cell import coordinate_to_tuple
from openpyxl.utils.escape import unescape

from belltower.documents.scheduling import iterate_cooperatively
from belltower.documents.spreadsheets.cells import (
    MAX_CELL_COUNT,
    Cell,
    InvalidCell,
    RawRow,
    build_size_error,
)

# openpyxl does not export its read-only worksheet class.
ReadOnlyWorksheet = Any

MERGED_RANGE = re.compile(rb"mergeCell\s+ref=[\"']([A-Z]+\d+):[A-Z]+(\d+)")
UNCALCULATED_FORMULA = InvalidCell(
    "is a formula without a saved result. Open the file in Excel and save it again."
)


def _iterate_sheet(sheet: ReadOnlyWorksheet) -> Iterator[tuple[int, Sequence[ReadOnlyCell]]]:
    # Some exporters declare a smaller range than they fill.
    sheet.reset_dimensions()
    cell_count = 0
    for row_number, cells in enumerate(iterate_cooperatively(sheet.iter_rows()), start=1):
        cell_count += len(cells) or 1
        if cell_count > MAX_CELL_COUNT:
            raise build_size_error()
        yield row_number, cells


def find_formulas(sheet: ReadOnlyWorksheet) -> set[tuple[int, int]]:
    """Return (row_number, cell_index) of each formula in a sheet opened with data_only=False."""
    return {
        (row_number, index)
        for row_number, cells in _iterate_sheet(sheet)
        for index, cell in enumerate(cells)
        if cell.data_type == "f"
    }


def iterate_rows(sheet: ReadOnlyWorksheet, formulas: set[tuple[int, int]]) -> Iterator[RawRow]:
    for row_number, cells in _iterate_sheet(sheet):
        values = [
            _convert_cell(cell, is_formula=(row_number, index) in formulas)
            for index, cell in enumerate(cells)
        ]
        while values and not values[-1]:
            values.pop()
        if values:
            yield RawRow(row_number, values)


def _convert_cell(cell: ReadOnlyCell, *, is_formula: bool) -> Cell:
    value = cell.value
    if value is None:
        # A formula whose saved result is the empty string has the type "str".
        return UNCALCULATED_FORMULA if is_formula and cell.data_type != "str" else ""
    if cell.data_type == "e":
        return InvalidCell(f"shows the error {value}. Correct it and try again.")
    if cell.data_type == "d":
        return InvalidCell("has been turned into a date. Format it as text and type it again.")
    if isinstance(value, int | float) and not isinstance(value, bool):
        # The format 000 shows room 7 as 007. Excel keeps 15 significant digits.
        number_format = cell.number_format or ""
        return f"{value:.15g}".zfill(0 if number_format.strip("0") else len(number_format))
    return unescape(str(value)).strip()


def fill_merged_cells(rows: Sequence[RawRow], sheet_xml: bytes) -> None:
    """Repeat the value of each vertically merged cell in every row that it spans.

    The ranges come from `sheet_xml` because a read-only worksheet does not expose them.
    """
    cells_by_row_number = {row.row_number: row.cells for row in rows}
    cell_count = 0
    for first_cell, last_row_number in MERGED_RANGE.findall(sheet_xml):
        first_row_number, column_number = coordinate_to_tuple(first_cell.decode())
        source_cells = cells_by_row_number.get(first_row_number, [])
        row_numbers = range(first_row_number + 1, int(last_row_number) + 1)
        if column_number > len(source_cells):
            continue
        cell_count += len(row_numbers) * column_number
        if cell_count > MAX_CELL_COUNT:
            raise build_size_error()
        for row_number in row_numbers:
            if cells := cells_by_row_number.get(row_number):
                cells.extend([""] * (column_number - len(cells)))
                cells[column_number - 1] = source_cells[column_number - 1]
