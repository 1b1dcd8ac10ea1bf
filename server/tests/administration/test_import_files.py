"""File formats and limits, through the API."""

from io import BytesIO

import pytest
from openpyxl import Workbook

from belltower.database import get_engines
from belltower.documents.spreadsheets.reader import MAX_FILE_BYTES
from belltower.models.venue import Venue
from belltower.services.imports import files
from tests.support.assertions import get_error

CLEAN_FILE = "name,building,floor,lat,lng,notes\nCafé,Main,1,42.5,-71.25,By the door\n"


def build_workbook():
    workbook, content = Workbook(), BytesIO()
    for row in (["Our rooms"], [], ["Notes", "LNG", "Lat", "Floor", "Building", "Name"]):
        workbook.active.append(row)
    workbook.active.append(["By the door", -71.25, 42.5, 1, "Main", "Café"])
    workbook.save(content)
    return content.getvalue()


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(CLEAN_FILE, id="clean"),
        pytest.param("\ufeff" + CLEAN_FILE.replace("\n", "\r"), id="bom-and-cr"),
        pytest.param(CLEAN_FILE.replace(",", ";").replace(".", ","), id="decimal-commas"),
        pytest.param(build_workbook(), id="xlsx-with-title-row"),
    ],
)
def test_format_gives_the_same_venue(store, upload_file, content):
    upload_file("/venues/import", content)

    [venue] = store.list_rows(Venue)
    assert (venue.name, venue.building, venue.floor) == ("Café", "Main", "1")
    assert (venue.lat, venue.lng, venue.notes) == (42.5, -71.25, "By the door")


def test_windows_1252_is_refused_with_the_remedy(upload_file):
    response = upload_file("/venues/import", CLEAN_FILE.encode("cp1252"))

    assert response.status_code == 422
    assert "CSV UTF-8" in response.json["fields"]["file"]


def test_file_over_the_size_limit_is_refused(upload_file):
    assert upload_file("/venues/import", b"a" * (MAX_FILE_BYTES + 1)).status_code == 413


def test_file_over_the_row_limit_is_refused(upload_file):
    response = upload_file("/venues/import", "name\n" + "Room\n" * 20_001)

    assert get_error(response) == (422, "too_many_rows")


def test_request_without_file_is_refused(admin_client):
    assert admin_client.post("/users/import").status_code == 422


@pytest.mark.parametrize("path", ["/users/import", "/venues/import"])
def test_no_connection_is_held_while_parsing(upload_file, monkeypatch, path):
    connection_counts = []

    def record_connection_count(_content, _columns):
        connection_counts.append(get_engines().transactional.pool.checkedout())
        return []

    monkeypatch.setattr(files, "read_spreadsheet", record_connection_count)

    upload_file(path, CLEAN_FILE)

    assert connection_counts == [0]
