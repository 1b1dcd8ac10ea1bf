import socket as socket_module

import pytest
from sqlalchemy import update
from websocket import WebSocketConnectionClosedException

from belltower.models.channel import Channel
from belltower.models.chat_message import ChatMessage
from belltower.models.enums import NotificationKind, Role
from belltower.realtime.broadcasts import broadcast_ids
from tests.support.chat import create_message, create_registered_client


def test_each_viewer_gets_the_name_that_they_may_see(
    connect_socket, factory, registered_client, student_client, staff_client, event
):
    sockets = [connect_socket(client, event) for client in (student_client, staff_client)]

    create_message(factory, event, registered_client.user)

    names = [socket.receive_frame("message")["authorName"] for socket in sockets]
    assert names == ["Maya O.", "Maya Okafor"]


def test_follower_gets_unread_count_without_joining(
    connect_socket, factory, registered_client, staff_client, event
):
    socket = connect_socket(registered_client)

    create_message(factory, event, staff_client.user)

    expected_frame = {"type": "unread", "channelId": str(event.id), "unreadCount": 1}
    assert socket.receive_frame("unread") == expected_frame


def test_announcement_is_pushed_to_a_registrant(
    connect_socket, registered_client, staff_client, event
):
    socket = connect_socket(registered_client)

    connect_socket(staff_client, event).post_message("Doors open", isAnnouncement=True)

    assert socket.receive_frame("push", "refresh") == {"type": "push"}


def test_muted_notification_kind_refreshes_without_a_push(
    connect_socket, factory, staff_client, event
):
    client = create_registered_client(
        factory, event, muted_notification_kinds=[NotificationKind.ANNOUNCEMENT]
    )
    socket = connect_socket(client)

    create_message(factory, event, staff_client.user, is_announcement=True)

    assert socket.receive_frame("push", "refresh") == {"type": "refresh"}


def test_hidden_message_reaches_a_reader_without_its_text(
    connect_socket, factory, registered_client, student_client, staff_client, event
):
    message = create_message(factory, event, registered_client.user)
    socket = connect_socket(student_client, event)

    staff_client.post(f"/messages/{message.id}/hide")

    frame = socket.receive_frame("message")
    assert (frame["state"], frame["text"], frame["sequence"]) == ("hidden", "", 2)


def test_reader_removed_from_the_audience_gets_no_more_messages(
    connect_socket, factory, store, student_client, staff_client, event
):
    student_socket = connect_socket(student_client, event)
    staff_socket = connect_socket(staff_client, event)
    store.update(event, audience_roles=[Role.PARENT])

    create_message(factory, event, staff_client.user)

    staff_socket.receive_frame("message")
    assert student_socket.receive_pending_frames() == []


def test_slow_client_is_dropped_and_delays_nobody(
    connect_socket, factory, engine, student_client, staff_client, event
):
    small_buffer = [(socket_module.SOL_SOCKET, socket_module.SO_RCVBUF, 4096)]
    slow_socket = connect_socket(student_client, event, sockopt=small_buffer)
    fast_socket = connect_socket(staff_client, event)
    row = {"school_id": event.school_id, "channel_id": event.id, "text": "🎉" * 2000}

    for batch_index in range(5):
        sequences = range(batch_index * 500 + 1, (batch_index + 1) * 500 + 1)
        with engine.begin() as connection:
            rows = [row | {"sequence": sequence} for sequence in sequences]
            connection.execute(ChatMessage.__table__.insert(), rows)
            connection.execute(update(Channel).values(last_sequence=sequences[-1]))
        with factory.begin_transaction():
            broadcast_ids("changed_channels", [event.id])
        assert [fast_socket.receive_frame("message")["sequence"] for _ in sequences] == [*sequences]

    with pytest.raises((WebSocketConnectionClosedException, ConnectionError)):
        slow_socket.receive_pending_frames()
