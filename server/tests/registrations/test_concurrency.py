from collections import Counter

import pytest

from belltower.models.registration import Registration
from tests.support.assertions import assert_seat_invariants
from tests.support.concurrency import create_access_tokens, register_concurrently


@pytest.fixture
def servers(start_server):
    return [start_server(), start_server()]


def count_results(responses):
    return Counter(
        response.json().get("status") or response.json()["error"] for response in responses
    )


@pytest.mark.parametrize(("capacity", "user_count"), [(2, 10), (50, 200)])
def test_rush_fills_exactly_the_capacity(factory, store, servers, capacity, user_count):
    event = factory.create_event(capacity=capacity)
    access_tokens = create_access_tokens(factory, user_count)

    responses = register_concurrently(servers, access_tokens, {"eventId": str(event.id)})

    assert count_results(responses) == {"registered": capacity, "waitlisted": user_count - capacity}
    assert_seat_invariants(store, event.id)


def test_same_registration_sent_twice_is_stored_once(factory, store, servers):
    event = factory.create_event()
    access_tokens = create_access_tokens(factory, 1) * 2

    responses = register_concurrently(servers, access_tokens, {"eventId": str(event.id)})

    assert count_results(responses) == {"registered": 1, "already_registered": 1}
    assert store.count_rows(Registration) == 1


def test_one_of_two_users_gets_the_last_slot(factory, servers):
    event = factory.create_event([factory.build_session(capacity=1)])
    access_tokens = create_access_tokens(factory, 2)

    responses = register_concurrently(servers, access_tokens, {"eventId": str(event.id)})

    assert count_results(responses) == {"registered": 1, "session_full": 1}
