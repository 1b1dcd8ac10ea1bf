from concurrent.futures import ThreadPoolExecutor

from hypothesis import HealthCheck, given, seed, settings
from hypothesis import strategies as st

from tests.support.scans import build_scan, build_undo, get_event_time, sync_outcomes, sync_scans

ATTENDEE_COUNT = 2
SCANNER_COUNT = 3
WINDOW_OPENING_MINUTE = -60

# A narrow range of minutes makes ties and scans before the window likely.
operation_lists = st.lists(
    st.tuples(st.integers(0, ATTENDEE_COUNT - 1), st.integers(-62, -54), st.booleans()),
    min_size=1,
    max_size=10,
)


def compute_checkin_minute(operations, attendee_index):
    attendee_operations = [
        (minute, is_undo) for index, minute, is_undo in operations if index == attendee_index
    ]
    cutoff = max(
        [WINDOW_OPENING_MINUTE, *(minute for minute, is_undo in attendee_operations if is_undo)]
    )
    return min(
        (minute for minute, is_undo in attendee_operations if not is_undo and minute >= cutoff),
        default=None,
    )


def test_any_order_duplication_and_batching_gives_the_same_state(factory, store, event):
    scanner_clients = [factory.create_client(role="staff") for _ in range(SCANNER_COUNT)]
    store.update(event, capacity=5000)

    @seed(20270111)
    @settings(
        max_examples=60, deadline=None, database=None, suppress_health_check=list(HealthCheck)
    )
    @given(operations=operation_lists, data=st.data())
    def check_delivery(operations, data):
        registrations = [factory.create_registration(event) for _ in range(ATTENDEE_COUNT)]
        scans = [
            (build_undo if is_undo else build_scan)(event, registrations[index], minute)
            for index, minute, is_undo in operations
        ]
        duplicates = data.draw(st.lists(st.sampled_from(scans), max_size=4))
        pending = data.draw(st.permutations(scans + duplicates))

        while pending:
            batch_size = data.draw(st.integers(1, 4))
            sync_scans(
                scanner_clients[data.draw(st.integers(0, SCANNER_COUNT - 1))], *pending[:batch_size]
            )
            pending = pending[batch_size:]

        for index, registration in enumerate(registrations):
            minute = compute_checkin_minute(operations, index)
            expected_state = (
                ("registered", None)
                if minute is None
                else ("checked_in", get_event_time(event, minute))
            )
            stored = store.reload(registration)
            assert (stored.status, stored.checked_in_at) == expected_state

    check_delivery()


def test_concurrent_gates_admit_a_ticket_once(factory, event, registration):
    scanner_clients = [factory.create_client(role="staff") for _ in range(SCANNER_COUNT)]

    with ThreadPoolExecutor(SCANNER_COUNT) as executor:
        outcomes = executor.map(
            lambda client: sync_outcomes(client, build_scan(event, registration))[0],
            scanner_clients,
        )

    assert sorted(outcomes) == ["already_checked_in", "already_checked_in", "checked_in"]
