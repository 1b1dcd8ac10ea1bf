"""Parsing of xlsx bytes to the rows of the one sheet that holds the list."""

import re
from collections.abc import Sequence
from contextlib import closing
from io import BytesIO
from itertools import islice
from zipfile import ZipFile

from openpyxl.reader.excel import ExcelReader

from belltower.documents.errors import SpreadsheetError
from belltower.documents.spreadsheets.cells import (
    HEADER_SEARCH_ROW_COUNT,
    MAX_ROW_COUNT,
    RawRow,
    build_row_limit_error,
    build_size_error,
)
from belltower.documents.spreadsheets.columns import Column
from belltower.documents.spreadsheets.header import find_header
from belltower.documents.spreadsheets.xlsx_cells import (
    fill_merged_cells,
    find_formulas,
    iterate_rows,
)

MAX_DECOMPRESSED_BYTES = 25 * 1024 * 1024
# openpyxl streams these parts. It builds a tree of the others, which takes far more memory.
STREAMED_PART = re.compile(r"xl/(worksheets/[^/]+|sharedStrings\.xml|calcChain\.xml|media/.+)")
MAX_UNSTREAMED_PART_BYTES = 2 * 1024 * 1024
MAX_SHEET_COUNT = 100
FORMULA_TAG = re.compile(rb"<(?:\w+:)?f[\s/>]")
VALUE_TAG = re.compile(rb"<(?:\w+:)?(?:v|is)>")
ROW_END_TAG = re.compile(rb"</(?:\w+:)?row>")


def parse_xlsx(content: bytes, columns: Sequence[Column]) -> list[RawRow]:
    """Return the non-empty rows of the visible sheet that has the required columns."""
    try:
        _check_decompressed_size(content)
        return _read_rows(content, columns)
    except SpreadsheetError:
        raise
    # A damaged workbook fails in zipfile, the XML parser or openpyxl, with no common base class.
    except Exception as cause:
        raise SpreadsheetError(
            "unreadable_file",
            "We couldn't open this file. Save it as an Excel workbook (.xlsx) or as CSV UTF-8.",
        ) from cause


def _check_decompressed_size(content: bytes) -> None:
    with ZipFile(BytesIO(content)) as archive:
        parts = archive.infolist()
    if sum(part.file_size for part in parts) > MAX_DECOMPRESSED_BYTES or any(
        part.file_size > MAX_UNSTREAMED_PART_BYTES and not STREAMED_PART.fullmatch(part.filename)
        for part in parts
    ):
        raise build_size_error()


def _open_workbook(content: bytes, *, data_only: bool) -> ExcelReader:
    reader = ExcelReader(BytesIO(content), read_only=True, data_only=data_only, keep_links=False)
    reader.read()
    return reader


def _read_rows(content: bytes, columns: Sequence[Column]) -> list[RawRow]:
    reader = _open_workbook(content, data_only=True)
    with closing(reader.wb):
        title = _select_sheet(reader, columns)
        path = next(
            part.target for sheet, part in reader.parser.find_sheets() if sheet.name == title
        )
        sheet_xml = reader.archive.read(path)
        max_row_count = MAX_ROW_COUNT + HEADER_SEARCH_ROW_COUNT
        # Counting in the XML takes milliseconds, whereas parsing that many rows takes seconds.
        if sum(bool(VALUE_TAG.search(row)) for row in ROW_END_TAG.split(sheet_xml)) > max_row_count:
            raise build_row_limit_error()
        formulas: set[tuple[int, int]] = set()
        if FORMULA_TAG.search(sheet_xml):
            with closing(_open_workbook(content, data_only=False).wb) as workbook:
                formulas = find_formulas(workbook[title])
        rows = list(iterate_rows(reader.wb[title], formulas))
    fill_merged_cells(rows, sheet_xml)
    return rows


def _select_sheet(reader: ExcelReader, columns: Sequence[Column]) -> str:
    if len(reader.wb.worksheets) > MAX_SHEET_COUNT:
        raise build_size_error()
    headers, candidates = {}, []
    for sheet in reader.wb.worksheets:
        if sheet.sheet_state == "visible":
            rows = list(islice(iterate_rows(sheet, set()), HEADER_SEARCH_ROW_COUNT + 1))
            header = headers[sheet.title] = find_header(rows, columns)
            if not header.missing_keys and header.row is not rows[-1]:
                candidates.append(sheet.title)
    if len(candidates) > 1:
        raise SpreadsheetError(
            "several_sheets",
            f"The sheets “{candidates[0]}” and “{candidates[1]}” both look like the list. "
            "Save the one you want in a file of its own.",
        )
    return max(candidates or headers, key=lambda title: headers[title].score)
