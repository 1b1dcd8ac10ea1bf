from datetime import UTC, date, datetime

import pytest
import time_machine

from tests.support.assertions import record_queries

TODAY = date(2027, 3, 8)


@pytest.fixture(autouse=True)
def frozen_clock():
    """21:00 on TODAY at the school, when the UTC date is already the next one."""
    with time_machine.travel(datetime(2027, 3, 9, 2, tzinfo=UTC), tick=False):
        yield


def create_event(factory, day=TODAY, **values):
    return factory.create_event([factory.build_session(day=day)], **values)


def list_entries(client):
    return client.get("/venue-schedule").json["items"]


def test_schedule_covers_today_and_tomorrow_in_the_school_zone(factory, student_client):
    for day_number in (7, 8, 9, 10):
        create_event(factory, TODAY.replace(day=day_number), title=f"March {day_number}")

    titles = [entry["event"]["title"] for entry in list_entries(student_client)]

    assert titles == ["March 8", "March 9"]


def test_session_in_another_room_is_listed_there_with_its_own_times(factory, student_client):
    room = factory.create_venue()
    talk = factory.build_session("11:00", "11:30", TODAY, title="Talk", venue_id=room.id)
    event = factory.create_event([factory.build_session("10:00", "12:00", TODAY), talk])

    entries = {
        entry["venueId"]: (entry["startAt"], entry["endAt"], entry["sessionTitles"])
        for entry in list_entries(student_client)
    }

    assert entries == {
        str(event.venue_id): ("2027-03-08T15:00:00Z", "2027-03-08T17:00:00Z", []),
        str(room.id): ("2027-03-08T16:00:00Z", "2027-03-08T16:30:00Z", ["Talk"]),
    }


@pytest.mark.parametrize("status", ["draft", "cancelled"])
def test_event_that_does_not_take_place_is_not_listed(factory, staff_client, status):
    create_event(factory, status=status)

    assert list_entries(staff_client) == []


def test_event_for_another_audience_is_not_listed(factory, student_client):
    create_event(factory, audience_roles=["parent"])

    assert list_entries(student_client) == []


def test_query_count_does_not_grow_with_the_events(factory, student_client):
    create_event(factory)
    with record_queries() as single_event_queries:
        list_entries(student_client)
    for _ in range(3):
        create_event(factory)

    with record_queries() as queries:
        list_entries(student_client)

    assert len(queries) == len(single_event_queries)
