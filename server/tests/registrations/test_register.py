from datetime import timedelta
from uuid import uuid4

import pytest

from belltower.clock import get_current_time
from belltower.models.registration import Registration
from tests.support.assertions import assert_seat_invariants, get_error


def post_registration(client, event, sessions=()):
    session_ids = [session.id for session in sessions]
    return client.post("/registrations", json={"eventId": event.id, "sessionIds": session_ids})


def test_registration_takes_a_seat_and_has_a_ticket(factory, store, student_client):
    event = factory.create_event()

    response = post_registration(student_client, event, event.sessions)

    assert (response.status_code, response.json["status"]) == (201, "registered")
    assert len(response.json["ticketCode"]) == 108
    assert_seat_invariants(store, event.id)


def test_only_session_is_preselected(factory, student_client):
    event = factory.create_event()

    response = post_registration(student_client, event)

    assert response.json["sessionIds"] == [str(event.sessions[0].id)]


def test_empty_choice_among_several_sessions_is_refused(factory, student_client):
    event = factory.create_event([factory.build_session(), factory.build_session("12:00", "13:00")])

    assert get_error(post_registration(student_client, event)) == (422, "invalid_input")


def test_full_event_waitlists_without_a_ticket(factory, store, student_client):
    event = factory.create_event(capacity=1)
    factory.create_registration(event)

    body = post_registration(student_client, event).json

    assert (body["status"], body["waitlistPosition"], body["ticketCode"]) == ("waitlisted", 1, None)
    assert_seat_invariants(store, event.id)


def test_full_session_is_refused_while_the_event_has_seats(factory, student_client):
    event = factory.create_event([factory.build_session(capacity=1)])
    factory.create_registration(event)

    assert get_error(post_registration(student_client, event)) == (409, "session_full")


def test_second_registration_is_refused(factory, store, student_client):
    event = factory.create_event()
    factory.create_registration(event, student_client.user)

    assert get_error(post_registration(student_client, event)) == (409, "already_registered")
    assert store.count_rows(Registration) == 1


@pytest.mark.parametrize(
    ("second_start", "expected_result"),
    [
        ("10:00", (409, "sessions_overlap")),
        ("10:33", (409, "sessions_overlap")),
        ("10:35", (201, None)),
    ],
)
def test_session_blocks_five_minutes_after_its_end(
    factory, student_client, second_start, expected_result
):
    event = factory.create_event(
        [factory.build_session("10:00", "10:30"), factory.build_session(second_start, "11:00")]
    )

    assert get_error(post_registration(student_client, event, event.sessions)) == expected_result


@pytest.mark.parametrize(
    ("field_name", "offset_hours", "expected_code"),
    [
        ("registration_opens_at", 1, "registration_not_open"),
        ("registration_closes_at", -1, "registration_closed"),
        ("end_at", -1, "registration_closed"),
    ],
)
def test_registration_outside_the_window_is_refused(
    factory, student_client, field_name, offset_hours, expected_code
):
    event = factory.create_event(**{field_name: get_current_time() + timedelta(hours=offset_hours)})

    assert get_error(post_registration(student_client, event)) == (409, expected_code)


def test_cancelled_event_refuses_registration(factory, student_client):
    event = factory.create_event(status="cancelled")

    assert get_error(post_registration(student_client, event)) == (409, "registration_closed")


@pytest.mark.parametrize("event_values", [{"status": "draft"}, {"audience_roles": ["parent"]}])
def test_hidden_event_is_not_found(factory, student_client, event_values):
    event = factory.create_event(**event_values)

    assert get_error(post_registration(student_client, event)) == (404, "not_found")


def test_session_of_another_event_is_not_found(factory, student_client):
    event, other_event = factory.create_event(), factory.create_event()

    response = post_registration(student_client, event, other_event.sessions)

    assert get_error(response) == (404, "not_found")


def test_unknown_event_is_not_found(student_client):
    response = student_client.post("/registrations", json={"eventId": uuid4()})

    assert get_error(response) == (404, "not_found")
