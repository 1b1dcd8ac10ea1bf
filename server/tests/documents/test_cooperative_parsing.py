import time
from io import BytesIO

import gevent
import pytest
from openpyxl import Workbook

from belltower.documents.spreadsheets.columns import VENUE_COLUMNS
from belltower.documents.spreadsheets.reader import read_spreadsheet

ROWS = [["name"], *([f"Room {number}"] for number in range(1000))]


def build_csv():
    return "\n".join(cell for (cell,) in ROWS).encode()


def build_xlsx():
    workbook, content = Workbook(), BytesIO()
    for row in ROWS:
        workbook.active.append(row)
    workbook.save(content)
    return content.getvalue()


@pytest.mark.parametrize("build_file", [build_csv, build_xlsx])
def test_other_requests_run_while_a_long_list_is_parsed(monkeypatch, build_file):
    # The gevent worker applies the same patch.
    monkeypatch.setattr(time, "sleep", gevent.sleep)
    other_request = gevent.spawn(lambda: None)

    read_spreadsheet(build_file(), VENUE_COLUMNS)

    assert other_request.ready()
