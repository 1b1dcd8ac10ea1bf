from contextlib import ExitStack
from uuid import uuid4

import pytest
from sqlalchemy import create_engine

from belltower.app import create_app
from belltower.database import get_engines
from belltower.models import load_metadata
from belltower.realtime.push_sender import SocketPushSender
from belltower.settings import Settings
from dev.databases import (
    use_temporary_database,
)
from dev.processes import run_server
from dev.push_sender import FakePushSender
from tests.support.factory import Factory
from tests.support.store import Store


@pytest.fixture(scope="session")
def settings():
    with use_temporary_database("belltower_test") as database_url:
        yield Settings(
            database_url=database_url,
            secret_key=uuid4().hex,
            public_url="https://api.school.example",
        )


@pytest.fixture(scope="session")
def engine(settings):
    engine = create_engine(settings.database_url)
    yield engine
    engine.dispose()


@pytest.fixture(scope="session")
def session_app(settings):
    app = create_app(settings, SocketPushSender())
    app.testing = True
    yield app
    with app.app_context():
        get_engines().transactional.dispose()
        get_engines().autocommit.dispose()


@pytest.fixture
def push_sender():
    return FakePushSender(SocketPushSender())


@pytest.fixture
def app(session_app, engine, push_sender):
    """The application, with an empty database and a recording push sender."""
    with engine.begin() as connection:
        for table in reversed(load_metadata().sorted_tables):
            connection.execute(table.delete())
    session_app.extensions["push_sender"] = push_sender
    return session_app


@pytest.fixture
def store(app, engine):
    return Store(engine)


@pytest.fixture
def factory(app, store):
    """Creates rows in the school under test."""
    return Factory(app, store, "Northfield Academy", "northfield.example")


@pytest.fixture
def other_factory(app, store):
    """Creates rows in a second school."""
    return Factory(app, store, "Riverside School", "riverside.example")


@pytest.fixture
def anonymous_client(app):
    return app.test_client()


@pytest.fixture
def student_client(factory):
    return factory.create_client()


@pytest.fixture
def staff_client(factory):
    return factory.create_client(role="staff")


@pytest.fixture
def admin_client(factory):
    return factory.create_client(role="staff", is_admin=True)


@pytest.fixture
def start_server(app, settings):
    """Starts production server processes on the test database, and stops them afterwards."""
    with ExitStack() as stack:
        yield lambda **options: stack.enter_context(run_server(settings, **options))
