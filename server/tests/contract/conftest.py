import pytest

from belltower.models.user import User
from belltower.services.lookup import get_by_id
from dev.sample_rows import create_sample_ids


def create_rows(factory, actor):
    with factory.begin_transaction():
        return create_sample_ids(get_by_id(User, actor.id))


@pytest.fixture
def own_ids(factory, admin_client):
    return create_rows(factory, admin_client.user)


@pytest.fixture
def other_school_ids(other_factory):
    return create_rows(other_factory, other_factory.create_user("staff", is_admin=True))
