from datetime import date, datetime, timedelta
from uuid import uuid4

import pytest

from belltower.models.event import Event
from tests.support.assertions import get_error, record_queries

MONDAY = date(2027, 3, 8)


@pytest.fixture
def original_event(factory):
    return factory.create_event(
        [factory.build_session("09:00", "10:00", MONDAY, host_name="Ms Rao", capacity=1)],
        registration_closes_at=factory.build_time("08:00", MONDAY),
    )


@pytest.fixture
def post_series(staff_client):
    return lambda event_id, *dates: staff_client.post(
        f"/events/{event_id}/series", json={"dates": dates}
    )


def list_weekly_dates(week_count):
    return [(MONDAY + timedelta(weeks=week + 1)).isoformat() for week in range(week_count)]


def test_copy_keeps_the_local_time_across_a_clock_change(original_event, post_series):
    (copy,) = post_series(original_event.id, "2027-03-15").json["items"]

    assert original_event.start_at == datetime.fromisoformat("2027-03-08T14:00:00Z")
    assert (copy["startAt"], copy["status"]) == ("2027-03-15T13:00:00Z", "draft")


def test_copy_shifts_the_registration_window(store, original_event, post_series):
    (copy,) = post_series(original_event.id, "2027-03-15").json["items"]

    expected_time = datetime.fromisoformat("2027-03-15T12:00:00Z")
    assert store.get(Event, copy["id"]).registration_closes_at == expected_time


def test_session_in_the_skipped_hour_keeps_its_length(factory, post_series):
    event = factory.create_event([factory.build_session("02:30", "03:00", MONDAY)])

    (copy,) = post_series(event.id, "2027-03-14").json["items"]

    assert (copy["startAt"], copy["endAt"]) == ("2027-03-14T07:30:00Z", "2027-03-14T08:00:00Z")


def test_series_retry_returns_the_same_events(store, original_event, post_series):
    first_response = post_series(original_event.id, "2027-03-15", "2027-03-22")

    second_response = post_series(original_event.id, "2027-03-15", "2027-03-22")

    assert second_response.json == first_response.json
    assert store.count_rows(Event) == 3


def test_repeating_a_repeat_adds_only_the_missing_dates(store, original_event, post_series):
    first_copy, _ = post_series(original_event.id, "2027-03-15", "2027-03-22").json["items"]

    post_series(first_copy["id"], "2027-03-22", "2027-03-29")

    assert store.count_rows(Event) == 4


def test_series_of_53_dates_is_refused(original_event, post_series):
    assert post_series(original_event.id, *list_weekly_dates(53)).status_code == 422


def test_event_without_sessions_cannot_be_repeated(factory, post_series):
    draft = factory.create_event([], status="draft")

    assert get_error(post_series(draft.id, "2027-03-15")) == (409, "event_has_no_sessions")


def test_query_count_does_not_grow_with_dates(factory, post_series):
    short, long = (factory.create_event([factory.build_session(day=MONDAY)]) for _ in range(2))

    with record_queries() as few_queries:
        post_series(short.id, *list_weekly_dates(2))
    with record_queries() as many_queries:
        response = post_series(long.id, *list_weekly_dates(52))

    assert len(response.json["items"]) == 52
    assert len(many_queries) == len(few_queries)


def test_duplicate_has_the_sessions_without_their_bookings(factory, staff_client, original_event):
    factory.create_registration(original_event)

    copy = staff_client.post(
        f"/events/{original_event.id}/duplicate", json={"date": "2027-03-09"}
    ).json

    (session,) = copy["sessions"]
    assert (session["hostName"], session["startAt"]) == ("Ms Rao", "2027-03-09T14:00:00Z")
    assert (copy["takenSeatCount"], session["takenSeatCount"]) == (0, 0)


def test_duplicate_retry_creates_one_copy(staff_client, store, original_event):
    body = {"id": str(uuid4())}

    for _ in range(2):
        staff_client.post(f"/events/{original_event.id}/duplicate", json=body)

    assert store.count_rows(Event) == 2
