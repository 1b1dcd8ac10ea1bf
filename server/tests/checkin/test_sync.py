from datetime import datetime
from uuid import uuid4

import pytest

from belltower.models.checkin_scan import CheckinScan
from tests.support.assertions import get_error, record_queries
from tests.support.scans import (
    build_name_scan,
    build_scan,
    get_event_time,
    sync_outcomes,
    sync_scans,
)


def test_first_scan_checks_in_at_the_scan_time(staff_client, store, event, registration):
    assert sync_outcomes(staff_client, build_scan(event, registration, 2)) == ["checked_in"]

    stored = store.reload(registration)
    assert (stored.status, stored.checked_in_at) == ("checked_in", get_event_time(event, 2))


def test_second_scan_reports_the_first_time(staff_client, event, registration):
    sync_scans(staff_client, build_scan(event, registration, 2))

    [result] = sync_scans(staff_client, build_scan(event, registration, 9))

    assert result["outcome"] == "already_checked_in"
    assert datetime.fromisoformat(result["checkedInAt"]) == get_event_time(event, 2)


def test_earliest_scan_wins_when_it_syncs_later(staff_client, store, event, registration):
    sync_scans(staff_client, build_scan(event, registration, 9))

    sync_scans(staff_client, build_name_scan(event, registration, 2))

    assert store.reload(registration).checked_in_at == get_event_time(event, 2)


def test_results_keep_the_request_order(staff_client, event, registration):
    scans = build_scan(event, registration, 9), build_scan(event, registration, 2)

    assert sync_outcomes(staff_client, *scans) == ["already_checked_in", "checked_in"]


def test_replayed_scan_gets_its_first_result(staff_client, store, event, registration):
    scan = build_scan(event, registration, 5)
    first_results = sync_scans(staff_client, scan)

    replay = scan | {"scannedAt": event.start_at.isoformat()}

    assert sync_scans(staff_client, replay) == first_results
    assert store.reload(registration).checked_in_at == get_event_time(event, 5)


def test_scan_repeated_in_one_batch_is_stored_once(staff_client, store, event, registration):
    scan = build_scan(event, registration)

    assert sync_outcomes(staff_client, scan, scan) == ["checked_in", "checked_in"]
    assert store.count_rows(CheckinScan) == 1


def test_bad_scans_do_not_fail_the_batch(staff_client, other_factory, event, registration):
    foreign = other_factory.create_registration(other_factory.create_event())

    outcomes = sync_outcomes(
        staff_client,
        build_scan(event, registration, ticketCode="hello"),
        build_scan(event, foreign),
        build_scan(event, registration, eventId=str(uuid4())),
        build_scan(event, registration, scannedAt="0001-01-01T00:00:00+23:00"),
        build_scan(event, registration),
    )

    assert outcomes == ["invalid_ticket"] * 3 + ["outside_checkin_window", "checked_in"]


def test_registration_of_another_event_is_not_registered(staff_client, factory, event):
    registration = factory.create_registration(factory.create_event())

    assert sync_outcomes(staff_client, build_name_scan(event, registration)) == ["not_registered"]


def test_staff_cannot_check_in_at_another_school(other_factory, store, event, registration):
    foreign_client = other_factory.create_client(role="staff")

    outcomes = sync_outcomes(foreign_client, build_name_scan(event, registration))

    assert (outcomes, store.reload(registration).status) == (["not_registered"], "registered")


def test_scan_id_of_another_school_is_no_replay(staff_client, other_factory, event, registration):
    scan = build_scan(event, registration)
    sync_scans(other_factory.create_client(role="staff"), scan)

    assert sync_outcomes(staff_client, scan) == ["checked_in"]


@pytest.mark.parametrize(
    ("minute", "expected_outcome"),
    [
        (-61, "outside_checkin_window"),
        (-60, "checked_in"),
        (60, "checked_in"),
        (61, "outside_checkin_window"),
    ],
)
def test_window_applies_to_the_scan_time(
    staff_client, time_machine, event, registration, minute, expected_outcome
):
    time_machine.shift(24 * 3600)

    outcomes = sync_outcomes(staff_client, build_scan(event, registration, minute))

    assert outcomes == [expected_outcome]


def test_future_scan_time_becomes_the_server_time(staff_client, store, event, registration):
    sync_scans(staff_client, build_scan(event, registration, 500))

    assert store.reload(registration).checked_in_at == get_event_time(event, 50)


def test_late_scan_turns_no_show_into_checked_in(staff_client, factory, store, event):
    registration = factory.create_registration(event, status="no_show")

    sync_scans(staff_client, build_scan(event, registration))

    assert store.reload(registration).status == "checked_in"


@pytest.mark.parametrize(
    ("minute", "expected_outcome"), [(-61, "outside_checkin_window"), (600, "checked_in")]
)
def test_correction_lifts_only_the_end_of_the_window(
    staff_client, time_machine, event, registration, minute, expected_outcome
):
    time_machine.shift(24 * 3600)
    scan = build_name_scan(event, registration, minute, isCorrection=True)

    assert sync_outcomes(staff_client, scan) == [expected_outcome]


def test_query_count_does_not_grow_with_the_batch(staff_client, factory, event):
    first, *others = [factory.create_registration(event) for _ in range(6)]
    with record_queries() as single_scan_queries:
        sync_scans(staff_client, build_scan(event, first))

    with record_queries() as batch_queries:
        sync_scans(staff_client, *(build_scan(event, other) for other in others * 100))

    assert len(batch_queries) == len(single_scan_queries)


def test_batch_over_the_limit_is_refused(staff_client, event, registration):
    scans = [build_scan(event, registration)] * 501

    response = staff_client.post("/checkins/sync", json={"scans": scans})

    assert get_error(response) == (422, "invalid_input")


def test_scan_needs_a_ticket_or_a_registration(staff_client, event, registration):
    scans = [build_scan(event, registration, ticketCode=None)]

    response = staff_client.post("/checkins/sync", json={"scans": scans})

    assert get_error(response) == (422, "invalid_input")


def test_student_cannot_sync(student_client):
    response = student_client.post("/checkins/sync", json={"scans": []})

    assert get_error(response) == (403, "forbidden")
