import pytest

from tests.support.scans import get_event_time


@pytest.fixture
def event(factory, time_machine):
    """An event from 10:00 to 11:00. The clock is frozen at 10:50."""
    event = factory.create_event()
    time_machine.move_to(get_event_time(event, 50).timestamp(), tick=False)
    return event


@pytest.fixture
def registration(factory, event):
    return factory.create_registration(event)
