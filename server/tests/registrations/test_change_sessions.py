import pytest

from tests.support.assertions import assert_seat_invariants, get_error


@pytest.fixture
def event(factory):
    times = [("10:00", "10:10"), ("10:15", "10:25"), ("10:20", "10:30")]
    return factory.create_event([factory.build_session(*pair, capacity=1) for pair in times])


def patch_sessions(client, registration, sessions):
    body = {"sessionIds": [session.id for session in sessions]}
    return client.patch(f"/registrations/{registration.id}", json=body)


def test_moving_one_slot_keeps_the_other(factory, store, student_client, event):
    first, second, third = event.sessions
    registration = factory.create_registration(event, student_client.user, [first, second])

    patch_sessions(student_client, registration, [first, third])

    assert store.reload(registration).session_ids == [first.id, third.id]
    assert_seat_invariants(store, event.id)


def test_full_slot_leaves_the_registration_unchanged(factory, store, student_client, event):
    first, second, _ = event.sessions
    factory.create_registration(event, sessions=[second])
    registration = factory.create_registration(event, student_client.user, [first])

    response = patch_sessions(student_client, registration, [second])

    assert response.json["details"] == {"sessionIds": [str(second.id)]}
    assert store.reload(registration).session_ids == [first.id]


def test_overlapping_change_is_refused(factory, student_client, event):
    registration = factory.create_registration(event, student_client.user)

    response = patch_sessions(student_client, registration, event.sessions[1:])

    assert get_error(response) == (409, "sessions_overlap")


def test_waitlisted_change_takes_no_session_seat(factory, store, student_client, event):
    store.update(event, capacity=1)
    factory.create_registration(event)
    registration = factory.create_registration(event, student_client.user)

    response = patch_sessions(student_client, registration, event.sessions[1:2])

    assert response.json["waitlistPosition"] == 1
    assert_seat_invariants(store, event.id)
