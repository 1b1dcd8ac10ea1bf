import pytest
from sqlalchemy import update

from belltower.models.school import School


@pytest.fixture
def disabled_map(factory, engine):
    with engine.begin() as connection:
        connection.execute(update(School).where(School.id == factory.school.id).values(features=[]))
