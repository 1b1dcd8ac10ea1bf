from datetime import date
from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile

import pytest
from openpyxl import Workbook

from belltower.documents.errors import SpreadsheetError
from belltower.documents.spreadsheets.columns import VENUE_COLUMNS
from belltower.documents.spreadsheets.reader import read_spreadsheet

HEADER = ["Room", "Floor"]


def build_workbook(*sheets):
    workbook = Workbook()
    workbook.remove(workbook.active)
    for index, rows in enumerate(sheets, start=1):
        sheet = workbook.create_sheet(f"List {index}")
        for row in rows:
            sheet.append(row)
    return workbook


def save_workbook(workbook, old_xml=b"", new_xml=b""):
    """Replacing XML produces what other programs write and openpyxl does not."""
    original, output = BytesIO(), BytesIO()
    workbook.save(original)
    with ZipFile(original) as source, ZipFile(output, "w", ZIP_DEFLATED) as target:
        for name in source.namelist():
            target.writestr(name, source.read(name).replace(old_xml, new_xml))
    return output.getvalue()


def read_workbook(workbook, *replacement):
    rows = read_spreadsheet(save_workbook(workbook, *replacement), VENUE_COLUMNS)
    return [(row.row_number, row.values["name"], row.values["floor"]) for row in rows]


def test_numeric_cells_are_read_as_displayed():
    workbook = build_workbook([HEADER, [7, 1.0], [101.0, 0]])
    workbook.active["A2"].number_format = "000"

    assert read_workbook(workbook) == [(2, "007", "1"), (3, "101", "0")]


def test_title_and_empty_rows_keep_the_row_numbers():
    workbook = build_workbook([["Our rooms"], [], HEADER, [], ["Hall"]])

    assert read_workbook(workbook) == [(5, "Hall", "")]


def test_sheet_with_the_list_is_chosen():
    workbook = build_workbook([["Read me"]], [HEADER], [HEADER, ["Hall", 1]])

    assert read_workbook(workbook) == [(2, "Hall", "1")]


def test_several_candidate_sheets_are_refused():
    with pytest.raises(SpreadsheetError, match="“List 1” and “List 2”"):
        read_workbook(build_workbook([HEADER, ["Hall"]], [HEADER, ["Gym"]]))


def test_merged_cell_applies_to_each_of_its_rows():
    workbook = build_workbook([HEADER, ["Hall", 2], ["Gym"]])
    workbook.active.merge_cells("B2:B3")

    assert read_workbook(workbook) == [(2, "Hall", "2"), (3, "Gym", "2")]


def test_rows_beyond_the_declared_dimension_are_read():
    workbook = build_workbook([HEADER, ["Hall", 1]])

    assert read_workbook(workbook, b'ref="A1:B2"', b'ref="A1"') == [(2, "Hall", "1")]


def test_formula_is_read_as_its_saved_result():
    workbook = build_workbook([HEADER, ["Hall", "=1+1"]])

    assert read_workbook(workbook, b"</f><v />", b"</f><v>2</v>") == [(2, "Hall", "2")]


@pytest.mark.parametrize(
    ("value", "cause"),
    [("=1+1", "formula without a saved result"), ("#REF!", "#REF!"), (date(2027, 1, 2), "date")],
)
def test_unusable_cell_is_refused_with_row_and_cause(value, cause):
    with pytest.raises(SpreadsheetError, match=f"Row 2: the cell in column B .*{cause}"):
        read_workbook(build_workbook([HEADER, ["Hall", value]]))


def test_unusable_cell_in_another_column_is_ignored():
    workbook = build_workbook([["Room", "Built"], ["Hall", date(1990, 1, 2)]])

    assert read_workbook(workbook) == [(2, "Hall", "")]


def test_workbook_over_the_decompressed_limit_is_refused():
    padding = b" " * 26 * 1024 * 1024

    with pytest.raises(SpreadsheetError, match="file_too_large"):
        read_workbook(build_workbook([HEADER]), b"<sheetData>", b"<sheetData>" + padding)


def test_workbook_over_the_row_limit_is_refused():
    rows = b"<row><c><v>1</v></c></row>" * 21_000

    with pytest.raises(SpreadsheetError, match="too_many_rows"):
        read_workbook(build_workbook([HEADER]), b"</sheetData>", rows + b"</sheetData>")


def test_truncated_workbook_is_refused():
    with pytest.raises(SpreadsheetError, match="unreadable_file"):
        read_spreadsheet(save_workbook(build_workbook([HEADER]))[:500], VENUE_COLUMNS)
