from datetime import timedelta
from types import SimpleNamespace

import pytest
from websocket import WebSocketBadStatusException

from belltower.services.accounts.auth_sessions import issue_access_token, revoke_user_sessions
from belltower.services.sockets.socket_requests import MAX_SOCKET_COUNT_PER_USER
from tests.support.socket_client import SocketClient


@pytest.mark.parametrize("access_token", [None, "not-a-token"])
def test_handshake_without_valid_token_gets_401(shared_server, access_token):
    with pytest.raises(WebSocketBadStatusException) as refusal:
        SocketClient(shared_server, access_token)

    assert refusal.value.status_code == 401


def test_browser_authenticates_with_subprotocol(shared_server, student_client):
    socket = SocketClient(shared_server, None, subprotocols=["bearer", student_client.access_token])

    assert socket.websocket.getsubprotocol() == "bearer"
    assert socket.receive_pending_frames() == []


def test_revoked_session_loses_its_socket(factory, connect_socket, student_client):
    socket = connect_socket(student_client)

    with factory.begin_transaction():
        revoke_user_sessions([student_client.user.id])

    assert socket.receive_close_code() == 4401


def test_expired_session_loses_its_socket(factory, connect_socket):
    user = factory.create_user()
    with factory.begin_transaction():
        access_token = issue_access_token(user, timedelta(seconds=4))

    socket = connect_socket(SimpleNamespace(access_token=access_token))

    assert socket.receive_close_code() == 4401


def test_sigterm_closes_sockets_as_going_away(start_server, connect_socket, student_client):
    server = start_server()
    socket = connect_socket(student_client, server=server)

    server.process.terminate()

    assert socket.receive_close_code() == 1001


def test_idle_sockets_hold_no_database_connection(connect_socket, student_client, event):
    sockets = [connect_socket(student_client, event) for _ in range(20)]

    assert sockets[0].join_channel(event)["type"] == "joined"


def test_socket_over_the_users_limit_is_closed(connect_socket, student_client, event):
    for _ in range(MAX_SOCKET_COUNT_PER_USER):
        connect_socket(student_client, event)

    assert connect_socket(student_client).receive_close_code() == 1008
