import socket
from threading import Thread

import pytest
from werkzeug.serving import make_server

from dev.identity_provider import create_identity_provider_app
from tests.support.personal_data import create_user_history
from tests.support.sign_in import SignInFlow


@pytest.fixture(scope="package")
def provider_url():
    server = make_server("127.0.0.1", 0, create_identity_provider_app(), threaded=True)
    Thread(target=server.serve_forever, daemon=True).start()
    yield f"http://127.0.0.1:{server.port}"
    server.shutdown()


@pytest.fixture
def unreachable_url():
    """The address of a reserved port that refuses connections."""
    with socket.socket() as reserved_socket:
        reserved_socket.bind(("127.0.0.1", 0))
        yield f"http://127.0.0.1:{reserved_socket.getsockname()[1]}"


@pytest.fixture
def sign_in_flow(app, factory, store, provider_url):
    store.update(factory.school, oidc_issuer=provider_url)
    return SignInFlow(app, factory.school, provider_url)


@pytest.fixture
def user_history(factory, staff_client, time_machine):
    return create_user_history(factory, staff_client, time_machine)
