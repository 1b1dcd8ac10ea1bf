import pytest
from websocket import WebSocketConnectionClosedException

from belltower.models.chat_message import ChatMessage
from belltower.realtime.guarded_socket import MAX_RECEIVED_BYTES_PER_WINDOW


def test_join_reports_why_the_user_cannot_post(connect_socket, student_client, event):
    assert connect_socket(student_client).join_channel(event) == {
        "type": "joined",
        "channelId": str(event.id),
        "lastSequence": 0,
        "readOnlyReason": "not_registered",
    }


def test_2000_emoji_are_delivered(connect_socket, registered_client, staff_client, event):
    reader = connect_socket(staff_client, event)

    connect_socket(registered_client, event).post_message("🎉" * 2000)

    assert reader.receive_frame("message")["text"] == "🎉" * 2000


@pytest.mark.parametrize("text", ["a" * 2001, " \n ", "a\x00b"], ids=["long", "blank", "nul"])
def test_invalid_text_is_refused(connect_socket, registered_client, event, store, text):
    frame = connect_socket(registered_client, event).post_message(text, clientMessageId="c1")

    assert (frame["error"], frame["clientMessageId"]) == ("invalid_input", "c1")
    assert store.count_rows(ChatMessage) == 0


@pytest.mark.parametrize(
    "frame_text",
    ["{", "[]", '{"type":"typing"}', '{"type":"message"}', '{"type":"message","text":"\\ud800"}'],
)
def test_malformed_frame_is_refused(connect_socket, registered_client, event, store, frame_text):
    socket = connect_socket(registered_client, event)

    socket.websocket.send(frame_text)

    assert [frame["error"] for frame in socket.receive_pending_frames()] == ["invalid_input"]
    assert store.count_rows(ChatMessage) == 0


def test_joining_another_schools_channel_is_not_found(connect_socket, staff_client, other_factory):
    frame = connect_socket(staff_client).join_channel(other_factory.create_event())

    assert frame["error"] == "not_found"


def test_posting_to_another_schools_channel_is_not_found(
    connect_socket, staff_client, other_factory, store
):
    channel_id = str(other_factory.create_event().id)

    frame = connect_socket(staff_client).post_message("Hello", channelId=channel_id)

    assert (frame["error"], store.count_rows(ChatMessage)) == ("not_found", 0)


def test_students_announcement_is_refused(connect_socket, registered_client, event, store):
    frame = connect_socket(registered_client, event).post_message("Hi", isAnnouncement=True)

    assert (frame["error"], store.count_rows(ChatMessage)) == ("forbidden", 0)


def test_message_after_refused_join_has_no_channel(
    connect_socket, registered_client, event, factory
):
    socket = connect_socket(registered_client, event)
    socket.join_channel(factory.create_event(status="draft"))

    assert socket.post_message("Hello")["error"] == "not_joined"


def test_message_with_channel_id_is_acknowledged_without_a_join(
    connect_socket, registered_client, event
):
    frame = connect_socket(registered_client).post_message(
        "Hello", channelId=str(event.id), clientMessageId="c1"
    )

    assert (frame["text"], frame["clientMessageId"]) == ("Hello", "c1")


def test_resent_message_is_acknowledged_and_stored_once(
    connect_socket, registered_client, event, store
):
    socket = connect_socket(registered_client, event)

    first_frame = socket.post_message("Hello", clientMessageId="c1")
    second_frame = socket.post_message("Hello", clientMessageId="c1")

    assert (second_frame, store.count_rows(ChatMessage)) == (first_frame, 1)


def test_oversized_frame_closes_the_socket(connect_socket, registered_client):
    socket = connect_socket(registered_client)

    socket.send_frame(type="message", text="a" * 66_000)

    assert socket.receive_close_code() == 1009


def test_input_beyond_the_byte_limit_ends_the_connection(connect_socket, registered_client):
    socket = connect_socket(registered_client)
    padding = "a" * 60_000
    for _ in range(MAX_RECEIVED_BYTES_PER_WINDOW // 60_100):
        socket.send_frame(type="ping", padding=padding)
        socket.receive_frame("pong")

    socket.send_frame(type="ping", padding=padding)

    with pytest.raises((WebSocketConnectionClosedException, ConnectionError)):
        socket.receive_frame("pong")
