import pytest


@pytest.fixture
def find_clashing_titles(staff_client, build_session_body):
    def find_titles(venue_id, start="10:30", end="11:30", **values):
        bookings = [build_session_body(start, end, venueId=str(venue_id))]
        response = staff_client.post("/venue-clashes/search", json={"bookings": bookings} | values)
        return [clash["eventTitle"] for clash in response.json["items"]]

    return find_titles


def test_event_with_two_overlapping_sessions_is_listed_once(factory, find_clashing_titles):
    sessions = [factory.build_session(), factory.build_session("11:00", "12:00")]
    event = factory.create_event(sessions)

    assert find_clashing_titles(event.venue_id) == [event.title]


def test_booking_that_starts_at_the_others_end_is_free(factory, find_clashing_titles):
    assert find_clashing_titles(factory.create_event().venue_id, "11:00") == []


def test_session_books_its_own_venue_instead_of_the_events(factory, find_clashing_titles):
    venue = factory.create_venue()
    event = factory.create_event([factory.build_session(venue_id=venue.id)])

    assert find_clashing_titles(venue.id) == [event.title]
    assert find_clashing_titles(event.venue_id) == []


@pytest.mark.parametrize("status", ["draft", "cancelled"])
def test_unpublished_event_books_no_venue(factory, find_clashing_titles, status):
    assert find_clashing_titles(factory.create_event(status=status).venue_id) == []


def test_event_does_not_clash_with_itself(factory, find_clashing_titles):
    event = factory.create_event()

    assert find_clashing_titles(event.venue_id, excludedEventId=str(event.id)) == []
