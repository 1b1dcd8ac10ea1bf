import pytest

from belltower.services.events.event_changes import ScheduleChange
from tests.support.assertions import assert_seat_invariants, get_error, record_queries


@pytest.fixture
def event(factory):
    sessions = [factory.build_session("10:00", "10:30"), factory.build_session("11:00", "11:30")]
    return factory.create_event(sessions)


@pytest.fixture
def first_body(event, build_session_body):
    return build_session_body("10:00", "10:30", id=str(event.sessions[0].id))


@pytest.fixture
def build_second_body(event, build_session_body):
    def build_body(start="11:00", end="11:30", **values):
        return build_session_body(start, end, id=str(event.sessions[1].id), **values)

    return build_body


def list_pushes(push_sender):
    return [(push.user_id, push.body) for push in push_sender.pushes]


def test_edited_session_keeps_its_seats(factory, store, event, patch_event, first_body):
    factory.create_registration(event)

    response = patch_event(event, sessions=[first_body | {"title": "Welcome"}])

    assert [session["title"] for session in response.json["sessions"]] == ["Welcome"]
    assert_seat_invariants(store, event.id)


def test_session_of_another_event_is_not_found(factory, event, patch_event, build_session_body):
    session_body = build_session_body(id=str(factory.create_event().sessions[0].id))

    assert get_error(patch_event(event, sessions=[session_body])) == (404, "not_found")


def test_repeated_session_id_is_refused(event, patch_event, first_body):
    assert list(patch_event(event, sessions=[first_body] * 2).json["fields"]) == ["sessions.1.id"]


def test_session_capacity_cannot_go_below_its_taken_seats(factory, event, patch_event, first_body):
    for _ in range(2):
        factory.create_registration(event)

    response = patch_event(event, sessions=[first_body | {"capacity": 1}])

    assert get_error(response) == (409, "session_capacity_below_registered")


def test_removing_a_booked_session_needs_confirmation(
    factory, store, event, patch_event, first_body
):
    factory.create_registration(event, sessions=event.sessions)

    response = patch_event(event, sessions=[first_body])

    assert get_error(response) == (409, "session_removal_unconfirmed")
    assert response.json["details"] == {"registrationCount": 1}
    assert store.reload(event.sessions[1]) is not None


def test_confirmed_removal_keeps_the_seat_and_asks_for_a_new_choice(
    factory, store, event, patch_event, first_body, push_sender
):
    registration = factory.create_registration(event, sessions=event.sessions)

    patch_event(event, sessions=[first_body], confirmSessionRemoval=True)

    stored = store.reload(registration)
    assert (stored.session_ids, stored.needs_session_choice) == ([event.sessions[0].id], True)
    assert list_pushes(push_sender) == [(registration.user_id, ScheduleChange.SESSION_REMOVED)]
    assert_seat_invariants(store, event.id)


def test_moved_session_notifies_only_those_who_chose_it(
    factory, event, patch_event, first_body, build_second_body, push_sender
):
    factory.create_registration(event, sessions=event.sessions[:1])
    registration = factory.create_registration(event, sessions=event.sessions[1:])

    patch_event(event, sessions=[first_body, build_second_body("12:00", "12:30")])

    assert list_pushes(push_sender) == [(registration.user_id, ScheduleChange.TIME)]


def test_session_venue_change_notifies_those_who_chose_it(
    factory, event, patch_event, first_body, build_second_body, push_sender
):
    registration = factory.create_registration(event, sessions=event.sessions[1:])
    moved_body = build_second_body(venueId=str(factory.create_venue().id))

    patch_event(event, sessions=[first_body, moved_body])

    assert list_pushes(push_sender) == [(registration.user_id, ScheduleChange.VENUE)]


@pytest.mark.parametrize(("start", "expects_new_choice"), [("10:33", True), ("10:35", False)])
def test_move_into_the_buffer_asks_for_a_new_choice(
    factory, store, event, patch_event, first_body, build_second_body, start, expects_new_choice
):
    registration = factory.create_registration(event, sessions=event.sessions)

    patch_event(event, sessions=[first_body, build_second_body(start)])

    assert store.reload(registration).needs_session_choice is expects_new_choice


def test_query_count_does_not_grow_with_sessions_or_registrations(
    factory, patch_event, build_session_body
):
    def count_update_queries(session_count):
        event = factory.create_event([factory.build_session() for _ in range(session_count)])
        for session in event.sessions[:20]:
            factory.create_registration(event, sessions=[session])
        kept = [build_session_body("10:30", id=str(session.id)) for session in event.sessions[::2]]
        added = [build_session_body(capacity=1)] * len(kept)
        with record_queries() as queries:
            response = patch_event(event, sessions=kept + added, confirmSessionRemoval=True)
        assert response.status_code == 200
        return len(queries)

    assert count_update_queries(500) == count_update_queries(2)


def test_list_without_ids_moves_the_session_with_the_same_title(
    factory, event, patch_event, build_session_body, push_sender
):
    registration = factory.create_registration(event, sessions=event.sessions[1:])
    moved_body = build_session_body("12:00", "12:30", title=event.sessions[1].title)

    response = patch_event(event, sessions=[moved_body])

    assert [session["id"] for session in response.json["sessions"]] == [str(event.sessions[1].id)]
    assert list_pushes(push_sender) == [(registration.user_id, ScheduleChange.TIME)]


def test_list_without_ids_matches_a_shared_title_by_start_time(
    factory, patch_event, build_session_body
):
    slots = [factory.build_session(start, "12:00", title="Slot") for start in ("10:00", "11:00")]
    event = factory.create_event(slots)
    bodies = [build_session_body(start, "12:00", title="Slot") for start in ("09:00", "11:00")]

    added, kept = patch_event(event, sessions=bodies).json["sessions"]

    assert kept["id"] == str(slots[1].id)
    assert added["id"] != str(slots[0].id)


def test_list_without_ids_keeps_a_session_when_another_with_its_title_is_added(
    event, patch_event, build_session_body
):
    title = event.sessions[0].title
    bodies = [build_session_body(start, "10:30", title=title) for start in ("09:00", "10:00")]

    _, kept = patch_event(event, sessions=bodies).json["sessions"]

    assert kept["id"] == str(event.sessions[0].id)
