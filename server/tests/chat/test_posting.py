import pytest

from belltower.errors import ApiError
from belltower.models.event import EventStatus
from tests.support.assertions import get_error
from tests.support.chat import create_message, get_texts, list_messages


def get_post_error_code(factory, event, user, **options):
    with pytest.raises(ApiError) as error_info:
        create_message(factory, event, user, **options)
    return error_info.value.code


@pytest.mark.parametrize("status", ["registered", "checked_in", "no_show"])
def test_seat_holder_can_post(factory, event, student_client, status):
    factory.create_registration(event, student_client.user, status=status)

    create_message(factory, event, student_client.user, "Hello")

    assert get_texts(list_messages(student_client, event)) == ["Hello"]


def test_unregistered_user_cannot_post(factory, event):
    assert get_post_error_code(factory, event, factory.create_user()) == "not_registered"


def test_waitlisted_user_cannot_post(factory):
    event, user = factory.create_event(capacity=1), factory.create_user()
    factory.create_registration(event)
    factory.create_registration(event, user)

    assert get_post_error_code(factory, event, user) == "waitlisted"


def test_cancelled_event_is_read_only_for_staff_too(factory, store, event, staff_client):
    store.update(event, status=EventStatus.CANCELLED)

    assert get_post_error_code(factory, event, staff_client.user) == "event_cancelled"


def test_event_outside_the_audience_has_no_channel(factory, student_client):
    event = factory.create_event(audience_roles=["parent"])

    assert get_error(student_client.get(f"/channels/{event.id}/messages")) == (404, "not_found")


def test_disabled_chat_refuses_a_message(factory, store, event, staff_client):
    store.update(factory.school, features=[])

    assert get_post_error_code(factory, event, staff_client.user) == "feature_disabled"


def test_two_users_can_use_one_client_message_id(factory, event, registered_client, staff_client):
    for client in (registered_client, staff_client):
        create_message(factory, event, client.user, client_message_id="c1")

    messages = list_messages(staff_client, event)

    assert [message["clientMessageId"] for message in messages] == ["c1", None]
