from datetime import date, timedelta

import pytest

from belltower.clock import get_current_time
from belltower.services.events.event_queries import EVENT_PAGE_SIZE
from tests.support.assertions import get_error, record_queries


def list_titles(client, **query):
    return [event["title"] for event in client.get("/events", query_string=query).json["items"]]


def test_events_are_listed_by_start_time(factory, student_client):
    factory.create_event([factory.build_session("14:00", "15:00")], title="Later")
    factory.create_event([factory.build_session("09:00", "10:00")], title="Earlier")

    assert list_titles(student_client) == ["Earlier", "Later"]


def test_list_shows_seats_left(factory, student_client):
    factory.create_registration(factory.create_event(capacity=3))

    assert student_client.get("/events").json["items"][0]["seatsLeft"] == 2


@pytest.mark.parametrize("view", ["upcoming", "drafts", "past"])
def test_student_sees_no_draft_or_other_audience(factory, student_client, view):
    factory.create_event(status="draft")
    factory.create_event(audience_roles=["parent"])

    assert list_titles(student_client, view=view) == []


def test_staff_see_every_audience(factory, staff_client):
    factory.create_event(title="Parents only", audience_roles=["parent"])

    assert list_titles(staff_client) == ["Parents only"]


def test_staff_list_drafts_without_sessions(factory, staff_client):
    factory.create_event([], status="draft", title="Idea", capacity=None, venue_id=None)

    assert list_titles(staff_client, view="drafts") == ["Idea"]


def test_events_of_another_school_are_not_listed(other_factory, staff_client):
    other_factory.create_event()

    assert list_titles(staff_client) == []


def test_running_event_is_upcoming_until_it_ends(factory, student_client):
    now, hour = get_current_time(), timedelta(hours=1)
    factory.create_event(title="Running", start_at=now - hour, end_at=now + hour)
    factory.create_event(title="Ended", start_at=now - 2 * hour, end_at=now - hour)

    assert list_titles(student_client) == ["Running"]


def test_category_filter_lists_only_that_category(factory, student_client):
    festival = factory.get_category("Festival")
    factory.create_event(title="Lantern Night", category_id=festival.id)
    factory.create_event(title="Kitchen Chemistry")

    assert list_titles(student_client, categoryId=festival.id) == ["Lantern Night"]


def test_date_filter_uses_the_school_zone(factory, student_client):
    late_session = factory.build_session("22:00", "23:00", date(2040, 3, 8))
    factory.create_event([late_session], title="Stargazing")

    assert list_titles(student_client, date="2040-03-08") == ["Stargazing"]
    assert list_titles(student_client, date="2040-03-09") == []


@pytest.mark.parametrize(
    ("query", "expected_titles"),
    [("cafe", ["Café Łódź"]), ("LODZ CAFÉ", ["Café Łódź"]), ("%", []), ("tea", [])],
)
def test_search_matches_words_ignoring_case_and_accents(
    factory, student_client, query, expected_titles
):
    factory.create_event(title="Café Łódź")

    assert list_titles(student_client, q=query) == expected_titles


def test_cursor_returns_each_event_once(factory, student_client):
    expected_ids = {str(factory.create_event().id) for _ in range(EVENT_PAGE_SIZE + 2)}

    first_page = student_client.get("/events").json
    last_page = student_client.get(
        "/events", query_string={"cursor": first_page["nextCursor"]}
    ).json

    listed_ids = [event["id"] for event in first_page["items"] + last_page["items"]]
    assert sorted(listed_ids) == sorted(expected_ids)
    assert last_page["nextCursor"] is None


@pytest.mark.parametrize("cursor", ["???", "abc", "PnM6YX5zOmI=", "Pmk6MQ==", "é"])
def test_malformed_cursor_is_refused(student_client, cursor):
    response = student_client.get("/events", query_string={"cursor": cursor})

    assert get_error(response) == (422, "invalid_input")


def test_query_count_does_not_grow_with_the_list(factory, student_client):
    for _ in range(5):
        factory.create_event()

    with record_queries() as statements:
        student_client.get("/events")

    assert len(statements) == 2


def test_detail_has_sessions_in_time_order(factory, student_client):
    event = factory.create_event(
        [factory.build_session("14:00", "15:00", title="B"), factory.build_session(title="A")]
    )

    sessions = student_client.get(f"/events/{event.id}").json["sessions"]

    assert [session["title"] for session in sessions] == ["A", "B"]


@pytest.mark.parametrize("event_values", [{"status": "draft"}, {"audience_roles": ["parent"]}])
def test_detail_of_a_hidden_event_is_not_found(factory, student_client, event_values):
    event = factory.create_event(**event_values)

    assert get_error(student_client.get(f"/events/{event.id}")) == (404, "not_found")
