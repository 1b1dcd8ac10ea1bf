import pytest


@pytest.fixture
def disabled_map(factory, store):
    store.update(factory.school, features=[])
