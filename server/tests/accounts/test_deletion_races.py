"""Each test holds one transaction open until the other waits for its row lock."""

import pytest

from belltower.clock import get_current_time
from belltower.errors import UnauthorizedError
from belltower.models.enums import NotificationKind
from belltower.models.notification import Notification
from belltower.models.registration import Registration
from belltower.models.user import User
from belltower.services.accounts.deletion_requests import confirm_deletion_request
from belltower.services.chat.chat_posting import post_message
from belltower.services.lookup import get_by_id
from belltower.services.notification.notifications import notify_users
from belltower.services.registration.registrations import register_user
from tests.support.table_search import find_text_in_tables
from tests.support.transactions import overlap_transactions

MESSAGE_TEXT = "Posted during the deletion"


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


def test_registration_in_flight_is_released(
    factory, register_requester, delete_requester, store, event
):
    overlap_transactions(factory, register_requester, delete_requester)

    assert store.reload(event).taken_seat_count == 0


def test_registration_during_the_deletion_is_refused(
    factory, register_requester, delete_requester, store
):
    with pytest.raises(UnauthorizedError):
        overlap_transactions(factory, delete_requester, register_requester)

    assert store.count_rows(Registration) == 0


def test_message_in_flight_is_removed(factory, post_as_requester, delete_requester, engine):
    overlap_transactions(factory, post_as_requester, delete_requester)

    assert find_text_in_tables(engine, MESSAGE_TEXT) == []


def test_message_during_the_deletion_is_refused(
    factory, post_as_requester, delete_requester, engine
):
    with pytest.raises(UnauthorizedError):
        overlap_transactions(factory, delete_requester, post_as_requester)

    assert find_text_in_tables(engine, MESSAGE_TEXT) == []


def test_notification_during_the_deletion_is_not_stored(
    factory, requester, delete_requester, store
):
    def notify_requester():
        notify_users([requester.id], NotificationKind.ANNOUNCEMENT, "Concert", "Doors are open")

    overlap_transactions(factory, delete_requester, notify_requester)

    assert store.count_rows(Notification) == 0
