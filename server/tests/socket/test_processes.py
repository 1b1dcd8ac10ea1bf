from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import text

from belltower.models.auth_session import AuthSession
from belltower.realtime.listener import LISTENER_APPLICATION_NAME
from belltower.services.chat.chat_posting import POST_RATE_LIMIT
from dev.processes import run_server
from tests.support.chat import create_message, get_texts, list_messages


@pytest.fixture(scope="module")
def second_server(settings):
    with run_server(settings) as server:
        yield server


def terminate_listener_connections(engine):
    statement = text(
        "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity"
        " WHERE datname = current_database() AND application_name = :name"
    )
    with engine.connect() as connection:
        assert any(connection.scalars(statement, {"name": LISTENER_APPLICATION_NAME}).all())


def test_message_reaches_a_client_of_another_process(
    connect_socket, second_server, registered_client, staff_client, event
):
    reader = connect_socket(staff_client, event, second_server)

    connect_socket(registered_client, event).post_message("Hello")

    assert reader.receive_frame("message")["text"] == "Hello"


def test_concurrent_posts_arrive_once_and_in_sequence_order(
    connect_socket, shared_server, second_server, factory, student_client, event
):
    reader = connect_socket(student_client, event)
    senders = [
        connect_socket(factory.create_client(role="staff"), server=server)
        for server in (shared_server, second_server) * 2
    ]

    def post_messages(sender):
        return [sender.post_message("Hello", channelId=str(event.id)) for _ in range(10)]

    with ThreadPoolExecutor(len(senders)) as executor:
        list(executor.map(post_messages, senders))

    assert [reader.receive_frame("message")["sequence"] for _ in range(40)] == [*range(1, 41)]
    assert reader.receive_pending_frames() == []


def test_rate_limit_holds_across_processes(connect_socket, second_server, registered_client, event):
    first_socket = connect_socket(registered_client, event)
    for _ in range(POST_RATE_LIMIT.max_attempt_count):
        first_socket.post_message("Hello")

    frame = connect_socket(registered_client, event, second_server).post_message("Hello")

    assert frame["error"] == "rate_limited"
    assert 0 < frame["details"]["retryAfterSeconds"] <= 60


def test_listener_restart_loses_and_duplicates_nothing(
    connect_socket, factory, engine, student_client, staff_client, event
):
    reader = connect_socket(student_client, event)
    create_message(factory, event, staff_client.user, "Before")
    frames = [reader.receive_frame("message")]

    terminate_listener_connections(engine)
    create_message(factory, event, staff_client.user, "During")
    frames.append(reader.receive_frame("message"))
    create_message(factory, event, staff_client.user, "After")
    frames.append(reader.receive_frame("message"))

    assert get_texts(frames) == ["Before", "During", "After"]
    assert "message" not in [frame["type"] for frame in reader.receive_pending_frames()]


def test_listener_restart_closes_a_session_whose_revocation_it_missed(
    connect_socket, engine, student_client
):
    socket = connect_socket(student_client)
    with engine.begin() as connection:
        connection.execute(AuthSession.__table__.delete())

    terminate_listener_connections(engine)

    assert socket.receive_close_code() == 4401


def test_process_restart_loses_and_duplicates_nothing(
    connect_socket, start_server, factory, registered_client, staff_client, event
):
    server = start_server()
    socket = connect_socket(registered_client, event, server)
    last_sequence = socket.post_message("Before")["sequence"]
    socket.send_frame(type="message", text="Unacknowledged", clientMessageId="c1")

    server.kill_processes()
    create_message(factory, event, staff_client.user, "During")
    socket = connect_socket(registered_client, event, start_server(port=server.port))
    socket.post_message("Unacknowledged", clientMessageId="c1")

    missed_messages = list_messages(registered_client, event, afterSequence=last_sequence)
    assert sorted(get_texts(missed_messages)) == ["During", "Unacknowledged"]
