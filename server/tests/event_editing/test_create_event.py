from datetime import date
from uuid import uuid4

import pytest

from belltower.models.channel import Channel
from belltower.models.event import Event
from tests.support.assertions import get_error, record_queries


def test_create_event_returns_a_draft_with_its_sessions(staff_client, event_body):
    response = staff_client.post("/events", json=event_body)

    assert (response.status_code, response.json["status"]) == (201, "draft")
    assert [session["title"] for session in response.json["sessions"]] == ["Session at 10:00"]


def test_create_event_creates_its_channel(staff_client, store, event_body):
    response = staff_client.post("/events", json=event_body)

    assert store.count_rows(Channel, id=response.json["chatChannelId"]) == 1


def test_draft_needs_only_a_title(staff_client):
    assert staff_client.post("/events", json={"title": "Fair"}).status_code == 201


def test_event_spans_its_sessions(staff_client, event_body, build_session_body):
    sessions = [build_session_body("13:00", "14:00"), build_session_body("09:00", "15:00")]

    event = staff_client.post("/events", json=event_body | {"sessions": sessions}).json

    longest_session = event["sessions"][0]
    assert event["startAt"] == longest_session["startAt"]
    assert event["endAt"] == longest_session["endAt"]


def test_retry_with_the_same_id_creates_one_event(staff_client, store, event_body):
    body = event_body | {"id": str(uuid4())}
    first_response = staff_client.post("/events", json=body)

    second_response = staff_client.post("/events", json=body)

    assert second_response.json == first_response.json
    assert store.count_rows(Event) == 1


def test_id_of_a_colleagues_event_is_refused(factory, staff_client, event_body):
    body = event_body | {"id": str(factory.create_event().id)}

    assert get_error(staff_client.post("/events", json=body)) == (409, "event_id_in_use")


def test_id_of_another_schools_event_is_not_found(other_factory, staff_client, event_body):
    body = event_body | {"id": str(other_factory.create_event().id)}

    assert get_error(staff_client.post("/events", json=body)) == (404, "not_found")


def test_session_venue_of_another_school_is_not_found(
    other_factory, staff_client, event_body, build_session_body
):
    session = build_session_body(venueId=str(other_factory.create_venue().id))

    response = staff_client.post("/events", json=event_body | {"sessions": [session]})

    assert get_error(response) == (404, "not_found")


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("title", " ab "),
        ("title", "a" * 121),
        ("description", "a\x00"),
        ("capacity", 0),
        ("capacity", 5001),
        ("capacity", 1.5),
        ("capacity", True),
    ],
)
def test_invalid_field_is_named_and_nothing_is_stored(
    staff_client, store, event_body, field, value
):
    response = staff_client.post("/events", json=event_body | {field: value})

    assert (response.status_code, list(response.json["fields"])) == (422, [field])
    assert store.count_rows(Event) == 0


def test_session_must_end_after_it_starts(staff_client, event_body, build_session_body):
    body = event_body | {"sessions": [build_session_body("10:00", "10:00")]}

    assert list(staff_client.post("/events", json=body).json["fields"]) == ["sessions.0.endAt"]


def test_sessions_on_two_dates_are_refused(staff_client, event_body, build_session_body):
    sessions = [build_session_body(day=date(2027, 3, day)) for day in (8, 9)]

    response = staff_client.post("/events", json=event_body | {"sessions": sessions})

    assert list(response.json["fields"]) == ["sessions.1.startAt"]


@pytest.mark.parametrize(
    ("end_at", "expected_status"), [("2027-03-09T05:00:00Z", 201), ("2027-03-09T05:01:00Z", 422)]
)
def test_date_ends_at_the_schools_midnight(staff_client, event_body, end_at, expected_status):
    session = {"title": "Dance", "startAt": "2027-03-08T23:00:00Z", "endAt": end_at}

    response = staff_client.post("/events", json=event_body | {"sessions": [session]})

    assert response.status_code == expected_status


def test_registration_must_close_after_it_opens(staff_client, event_body):
    instant = "2027-03-01T12:00:00Z"
    body = event_body | {"registrationOpensAt": instant, "registrationClosesAt": instant}

    assert list(staff_client.post("/events", json=body).json["fields"]) == ["registrationClosesAt"]


def test_certificate_needs_the_schools_feature(factory, store, staff_client, event_body):
    store.update(factory.school, features=[])

    response = staff_client.post("/events", json=event_body | {"certificateType": "completion"})

    assert get_error(response) == (403, "feature_disabled")


def test_more_than_500_sessions_are_refused(staff_client, event_body, build_session_body):
    body = event_body | {"sessions": [build_session_body()] * 501}

    assert list(staff_client.post("/events", json=body).json["fields"]) == ["sessions"]


def test_query_count_does_not_grow_with_sessions(staff_client, event_body, build_session_body):
    session_pair = [build_session_body(), build_session_body(hostName="Ms Rao", capacity=1)]

    with record_queries() as few_queries:
        staff_client.post("/events", json=event_body | {"sessions": session_pair})
    with record_queries() as many_queries:
        response = staff_client.post("/events", json=event_body | {"sessions": session_pair * 250})

    assert len(response.json["sessions"]) == 500
    assert len(many_queries) == len(few_queries)
