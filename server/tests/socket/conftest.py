import pytest

from dev.processes import run_server
from tests.support.chat import create_registered_client
from tests.support.socket_client import SocketClient


@pytest.fixture(scope="package")
def shared_server(settings):
    with run_server(settings) as server:
        yield server


@pytest.fixture
def event(factory, staff_client):
    return factory.create_event(created_by=staff_client.user.id)


@pytest.fixture
def registered_client(factory, event):
    return create_registered_client(factory, event, name="Maya Okafor")


@pytest.fixture
def connect_socket(shared_server):
    """Opens a socket for a test client, joined to `event` if given, and closes it afterwards."""
    sockets = []

    def connect(client, event=None, server=shared_server, **options):
        sockets.append(SocketClient(server, client.access_token, **options))
        if event is not None:
            assert sockets[-1].join_channel(event)["type"] == "joined"
        return sockets[-1]

    yield connect
    for socket in sockets:
        socket.websocket.shutdown()
