import csv

import pytest

from belltower.models.audit_entry import AuditEntry
from tests.support.assertions import get_error, record_queries
from tests.support.scans import build_scan, sync_scans


@pytest.fixture
def register_names(factory, event):
    return lambda *names: [
        factory.create_registration(event, factory.create_user(name=name)) for name in names
    ]


def list_names(client, event, **query):
    response = client.get(f"/events/{event.id}/attendees", query_string=query)
    return [attendee["name"] for attendee in response.json["items"]]


def export_csv(client, event, **query):
    return client.get(f"/events/{event.id}/attendees.csv", query_string=query).data


def read_csv(content):
    return list(csv.DictReader(content.decode("utf-8-sig").splitlines()))


def test_list_filter_roster_and_csv_agree(staff_client, event, register_names):
    ada, _, cleo, _ = register_names("Ada", "Ben", "Cleo", "Dev")
    sync_scans(staff_client, build_scan(event, ada), build_scan(event, cleo))

    counts = staff_client.get(f"/events/{event.id}/attendees").json["counts"]
    entries = staff_client.get(f"/events/{event.id}/roster").json["entries"]
    rows = read_csv(export_csv(staff_client, event))

    expected_statuses = ["checked_in", "registered", "checked_in", "registered"]
    assert (counts["checkedIn"], counts["registered"]) == (2, 2)
    assert list_names(staff_client, event, status="checked_in") == ["Ada", "Cleo"]
    assert [entry["status"] for entry in entries] == expected_statuses
    assert [row["Status"] for row in rows] == expected_statuses


@pytest.mark.parametrize("query", ["nunez", "NÚÑ"])
def test_search_ignores_case_and_accents(staff_client, event, register_names, query):
    register_names("Ana Núñez", "Ben Ito")

    assert list_names(staff_client, event, q=query) == ["Ana Núñez"]


def test_cursor_continues_the_list(staff_client, event, register_names):
    names = [f"Person {number:02}" for number in range(51)]
    register_names(*names)

    cursor = staff_client.get(f"/events/{event.id}/attendees").json["nextCursor"]

    assert list_names(staff_client, event, cursor=cursor) == names[50:]


def test_roster_tells_namesakes_apart(staff_client, factory, event):
    for email in ("sam.lee@northfield.example", "sam.lee2@northfield.example"):
        factory.create_registration(event, factory.create_user(name="Sam Lee", email=email))

    entries = staff_client.get(f"/events/{event.id}/roster").json["entries"]

    assert {entry["emailLocalPart"] for entry in entries} == {"sam.lee", "sam.lee2"}


def test_roster_refers_to_sessions_by_index(staff_client, factory):
    sessions = [factory.build_session(), factory.build_session("12:00", "13:00", title="Final")]
    event = factory.create_event(sessions)
    factory.create_registration(event, sessions=sessions[1:])

    roster = staff_client.get(f"/events/{event.id}/roster").json

    [session_index] = roster["entries"][0]["sessionIndexes"]
    assert roster["event"]["sessions"][session_index]["title"] == "Final"


@pytest.mark.parametrize("path", ["attendees", "roster", "attendees.csv"])
def test_query_count_does_not_grow_with_attendees(staff_client, event, register_names, path):
    register_names("Ada")
    with record_queries() as short_list_queries:
        staff_client.get(f"/events/{event.id}/{path}")
    register_names("Ben", "Cleo", "Dev")

    with record_queries() as long_list_queries:
        staff_client.get(f"/events/{event.id}/{path}")

    assert len(long_list_queries) == len(short_list_queries)


@pytest.mark.parametrize("path", ["attendees", "roster", "attendees.csv", "walk-in-candidates"])
def test_student_cannot_read_attendees(student_client, event, path):
    assert get_error(student_client.get(f"/events/{event.id}/{path}")) == (403, "forbidden")


def test_csv_is_utf8_with_a_bom_before_the_header(staff_client, event, register_names):
    register_names("Zoë", "李小明")

    content = export_csv(staff_client, event)

    assert content.startswith(b"\xef\xbb\xbfName,Email,")
    assert {row["Name"] for row in read_csv(content)} == {"Zoë", "李小明"}


def test_csv_keeps_formulas_and_quotes_as_text(staff_client, event, register_names):
    register_names("=2+3", 'Lee, "Sam"')

    rows = read_csv(export_csv(staff_client, event))

    assert {row["Name"] for row in rows} == {"'=2+3", 'Lee, "Sam"'}


def test_csv_shows_times_in_the_school_zone(staff_client, event, registration):
    sync_scans(staff_client, build_scan(event, registration, 2))

    [row] = read_csv(export_csv(staff_client, event))

    assert row["Checked in at"] == f"{event.start_at:%Y-%m-%d} 10:02"


def test_csv_applies_the_status_filter(staff_client, event, registration):
    assert read_csv(export_csv(staff_client, event, status="checked_in")) == []


def test_csv_export_is_audited(staff_client, store, event):
    export_csv(staff_client, event)

    [entry] = store.list_rows(AuditEntry, action="attendees_exported")
    assert (entry.actor_id, entry.event_id) == (staff_client.user.id, event.id)
