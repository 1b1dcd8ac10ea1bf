from hypothesis import settings
from hypothesis import strategies as st
from hypothesis.stateful import RuleBasedStateMachine, invariant, rule, run_state_machine_as_test

from belltower.clock import get_current_time
from belltower.models.event import Event
from belltower.models.registration import Registration
from tests.support.assertions import assert_seat_invariants
from tests.support.scans import build_name_scan, sync_scans

USER_COUNT = 5
user_indexes = st.integers(0, USER_COUNT - 1)
session_indexes = st.sets(st.integers(0, 2), min_size=1)


class SeatMachine(RuleBasedStateMachine):
    """Any mix of accepted and refused requests must keep the seat invariants."""

    def __init__(self, factory, staff_client):
        super().__init__()
        self.factory, self.store, self.staff_client = factory, factory.store, staff_client
        sessions = [
            factory.build_session("10:00", "10:30", capacity=1),
            factory.build_session("10:33", "11:00", capacity=2),
            factory.build_session("12:00", "13:00"),
        ]
        self.event = factory.create_event(sessions, capacity=2, start_at=get_current_time())
        self.clients = [factory.create_client() for _ in range(USER_COUNT)]

    def get_session_ids(self, indexes):
        return [self.event.sessions[index].id for index in indexes]

    def list_registrations(self, user_index):
        user_id = self.clients[user_index].user.id
        return self.store.list_rows(Registration, user_id=user_id, event_id=self.event.id)

    @rule(user_index=user_indexes, indexes=session_indexes)
    def register_user(self, user_index, indexes):
        body = {"eventId": self.event.id, "sessionIds": self.get_session_ids(indexes)}
        assert self.clients[user_index].post("/registrations", json=body).status_code in {201, 409}

    @rule(user_index=user_indexes)
    def cancel_registration(self, user_index):
        for registration in self.list_registrations(user_index):
            response = self.clients[user_index].delete(f"/registrations/{registration.id}")
            assert response.status_code in {204, 409}

    @rule(user_index=user_indexes, indexes=session_indexes)
    def change_sessions(self, user_index, indexes):
        body = {"sessionIds": self.get_session_ids(indexes)}
        for registration in self.list_registrations(user_index):
            response = self.clients[user_index].patch(
                f"/registrations/{registration.id}", json=body
            )
            assert response.status_code in {200, 409}

    @rule(capacity=st.integers(1, USER_COUNT))
    def change_capacity(self, capacity):
        body = {"capacity": capacity, "version": self.store.get(Event, self.event.id).version}
        response = self.staff_client.patch(f"/events/{self.event.id}", json=body)
        assert response.status_code in {200, 409}

    @rule(user_index=user_indexes, is_undo=st.booleans())
    def scan_ticket(self, user_index, is_undo):
        for registration in self.list_registrations(user_index):
            values = {"isUndo": is_undo, "scannedAt": get_current_time().isoformat()}
            sync_scans(self.staff_client, build_name_scan(self.event, registration, **values))

    @rule(user_index=user_indexes)
    def delete_user(self, user_index):
        client = self.clients[user_index]
        client.post("/deletion-requests")
        response = self.staff_client.post(f"/deletion-requests/{client.user.id}/confirm")
        assert response.status_code == 200
        self.clients[user_index] = self.factory.create_client()

    @invariant()
    def assert_counts_match_rows(self):
        assert_seat_invariants(self.store, self.event.id)


def test_stored_seat_counts_always_equal_the_counted_rows(factory, staff_client):
    run_state_machine_as_test(
        lambda: SeatMachine(factory, staff_client),
        settings=settings(max_examples=25, stateful_step_count=40, deadline=None, derandomize=True),
    )
