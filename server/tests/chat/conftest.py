import pytest

from tests.support.chat import create_registered_client


@pytest.fixture
def event(factory, staff_client):
    return factory.create_event(title="Robotics Final", created_by=staff_client.user.id)


@pytest.fixture
def registered_client(factory, event):
    return create_registered_client(factory, event, name="Maya Okafor")
