from concurrent.futures import ThreadPoolExecutor
from itertools import cycle

import requests

from belltower.models.registration import Registration
from dev.processes import wait_until
from tests.support.assertions import assert_seat_invariants
from tests.support.concurrency import create_access_tokens, post_registration

CAPACITY = 60
USER_COUNT = 120
CLIENT_COUNT = 20
ACKNOWLEDGED_COUNT_BEFORE_FAULT = 20


class Rush:
    """Users register at once, and retry after a failure as the app does."""

    def __init__(self, factory, servers):
        self.store = factory.store
        self.servers = servers
        self.event = factory.create_event(capacity=CAPACITY)
        self.access_tokens = create_access_tokens(factory, USER_COUNT)
        self.acknowledged_ids = []
        self.status_codes = set()

    def run_with_fault(self, inject_fault):
        with ThreadPoolExecutor(CLIENT_COUNT) as executor:
            futures = [executor.submit(self.register_user, token) for token in self.access_tokens]
            wait_until(lambda: len(self.acknowledged_ids) >= ACKNOWLEDGED_COUNT_BEFORE_FAULT)
            inject_fault()
        for future in futures:
            future.result()

    def register_user(self, access_token):
        servers = cycle(self.servers)
        wait_until(lambda: self.attempt_registration(next(servers), access_token))

    def attempt_registration(self, server, access_token):
        try:
            response = post_registration(server, access_token, {"eventId": str(self.event.id)})
        except requests.RequestException:
            return False
        self.status_codes.add(response.status_code)
        if response.status_code == 201:
            self.acknowledged_ids.append(response.json()["id"])
        return response.status_code == 201 or response.json()["error"] == "already_registered"

    def assert_nothing_is_lost(self):
        registrations = self.store.list_rows(Registration, event_id=self.event.id)
        assert set(self.acknowledged_ids) <= {str(row.id) for row in registrations}
        assert len({row.user_id for row in registrations}) == len(registrations) == USER_COUNT
        assert_seat_invariants(self.store, self.event.id)
