"""Each test holds one transaction open until the other waits for its row lock."""

from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import text

from belltower.clock import get_current_time
from belltower.errors import UnauthorizedError
from belltower.models.registration import Registration
from belltower.models.user import User
from belltower.services.chat_posting import post_message
from belltower.services.deletion_requests import confirm_deletion_request
from belltower.services.lookup import get_by_id
from belltower.services.registrations import register_user
from dev.processes import wait_until
from tests.support.table_search import find_text_in_tables

MESSAGE_TEXT = "Posted during the deletion"
COUNT_LOCK_WAITS = text(
    "SELECT count(*) FROM pg_stat_activity"
    " WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


@pytest.fixture
def event(factory):
    return factory.create_event()


@pytest.fixture
def requester(factory):
    return factory.create_user("staff", deletion_requested_at=get_current_time())


@pytest.fixture
def delete_requester(staff_client, requester):
    return lambda: confirm_deletion_request(staff_client.user, requester.id)


@pytest.fixture
def register_requester(requester, event):
    return lambda: register_user(get_by_id(User, requester.id), event.id, [event.sessions[0].id])


@pytest.fixture
def post_as_requester(requester, event):
    return lambda: post_message(get_by_id(User, requester.id), event.id, MESSAGE_TEXT)


@pytest.fixture
def run_overlapping(factory, engine):
    def count_lock_waits():
        with engine.connect() as connection:
            return connection.scalar(COUNT_LOCK_WAITS)

    def run_in_transaction(operation):
        with factory.begin_transaction():
            operation()

    def run_overlapping(first_operation, second_operation):
        with ThreadPoolExecutor(1) as pool, factory.begin_transaction():
            first_operation()
            future = pool.submit(run_in_transaction, second_operation)
            wait_until(count_lock_waits, timeout_seconds=10)
        future.result()

    return run_overlapping


def test_registration_in_flight_is_released(
    run_overlapping, register_requester, delete_requester, store, event
):
    run_overlapping(register_requester, delete_requester)

    assert store.reload(event).taken_seat_count == 0


def test_registration_during_the_deletion_is_refused(
    run_overlapping, register_requester, delete_requester, store
):
    with pytest.raises(UnauthorizedError):
        run_overlapping(delete_requester, register_requester)

    assert store.count_rows(Registration) == 0


def test_message_in_flight_is_removed(run_overlapping, post_as_requester, delete_requester, engine):
    run_overlapping(post_as_requester, delete_requester)

    assert find_text_in_tables(engine, MESSAGE_TEXT) == []


def test_message_during_the_deletion_is_refused(
    run_overlapping, post_as_requester, delete_requester, engine
):
    with pytest.raises(UnauthorizedError):
        run_overlapping(delete_requester, post_as_requester)

    assert find_text_in_tables(engine, MESSAGE_TEXT) == []
