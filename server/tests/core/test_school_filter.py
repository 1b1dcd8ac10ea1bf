import pytest
from sqlalchemy import delete, func, select, update
from sqlalchemy.exc import IntegrityError

from belltower.database import begin_transaction, db_session
from belltower.models import load_metadata
from belltower.models.base import Base, SchoolOwned
from belltower.models.venue import Venue


def test_count_excludes_another_school(factory, other_factory):
    factory.create_venue()
    other_factory.create_venue()

    with factory.begin_transaction():
        assert db_session.scalar(select(func.count(Venue.id))) == 1


@pytest.mark.parametrize("statement", [update(Venue).values(name="Changed"), delete(Venue)])
def test_write_does_not_reach_another_school(factory, other_factory, store, statement):
    venue = other_factory.create_venue(name="Gym")

    with factory.begin_transaction():
        db_session.execute(statement)

    assert store.reload(venue).name == "Gym"


def test_statement_without_a_school_is_refused(app):
    with app.app_context(), begin_transaction(), pytest.raises(RuntimeError, match="scope"):
        db_session.scalars(select(Venue))


def test_row_cannot_refer_to_another_school(factory, other_factory):
    with pytest.raises(IntegrityError):
        factory.create_event(venue_id=other_factory.create_venue().id)


def test_every_table_with_a_school_id_is_filtered():
    load_metadata()

    unfiltered_models = [
        mapper.class_
        for mapper in Base.registry.mappers
        if "school_id" in mapper.columns and not issubclass(mapper.class_, SchoolOwned)
    ]

    assert unfiltered_models == []
