from unittest.mock import Mock

import pytest

from belltower.database import db_session, run_after_commit
from belltower.models.venue import Venue


def add_venue_then_fail(factory, callback):
    with factory.begin_transaction():
        db_session.add(Venue(name="Gym", lat=0, lng=0))
        run_after_commit(callback)
        raise ValueError("failure")


def test_failure_discards_writes_and_callbacks(factory, store):
    callback = Mock()

    with pytest.raises(ValueError, match="failure"):
        add_venue_then_fail(factory, callback)

    assert (store.count_rows(Venue), callback.call_count) == (0, 0)


def test_callback_sees_the_committed_row(factory, store):
    row_counts = []

    with factory.begin_transaction():
        db_session.add(Venue(name="Gym", lat=0, lng=0))
        run_after_commit(lambda: row_counts.append(store.count_rows(Venue)))

    assert row_counts == [1]


def test_failing_callback_does_not_fail_the_write(factory, store):
    with factory.begin_transaction():
        db_session.add(Venue(name="Gym", lat=0, lng=0))
        run_after_commit(Mock(side_effect=OSError))

    assert store.count_rows(Venue) == 1
