from contextlib import contextmanager

from sqlalchemy import Engine, event

from belltower.models.event import Event
from belltower.models.event_session import EventSession
from belltower.models.registration import Registration


def get_error(response):
    """Return the status and the error code, to compare as one tuple."""
    return response.status_code, response.json.get("error")


@contextmanager
def record_queries():
    statements = []

    def record_statement(_connection, _cursor, statement, *_arguments):
        statements.append(statement)

    event.listen(Engine, "before_cursor_execute", record_statement)
    try:
        yield statements
    finally:
        event.remove(Engine, "before_cursor_execute", record_statement)


def assert_seat_invariants(store, event_id):
    """The stored counts equal the counted rows, and no seat is free while someone waits."""
    stored_event = store.get(Event, event_id)
    registrations = store.list_rows(Registration, event_id=event_id)
    seat_holders = [registration for registration in registrations if registration.holds_seat]
    waitlisted_count = sum(registration.status == "waitlisted" for registration in registrations)
    assert stored_event.taken_seat_count == len(seat_holders) <= stored_event.capacity
    assert stored_event.waitlisted_count == waitlisted_count
    if stored_event.status == "published":
        assert stored_event.seats_left == 0 or waitlisted_count == 0
    for session in store.list_rows(EventSession, event_id=event_id):
        holder_count = sum(session.id in holder.session_ids for holder in seat_holders)
        assert session.taken_seat_count == holder_count
