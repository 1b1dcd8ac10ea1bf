from concurrent.futures import ThreadPoolExecutor

from belltower.models.event import Event
from tests.support.assertions import assert_seat_invariants


def send_concurrently(*requests):
    with ThreadPoolExecutor(len(requests)) as executor:
        return [response.status_code for response in executor.map(lambda send: send(), requests)]


def build_post(client, path, body):
    return lambda: client.post(path, json=body)


def test_one_of_several_concurrent_saves_wins(factory):
    event = factory.create_event()

    def build_save(client):
        body = {"version": event.version, "title": client.user.name}
        return lambda: client.patch(f"/events/{event.id}", json=body)

    saves = [build_save(factory.create_client(role="staff")) for _ in range(4)]

    assert sorted(send_concurrently(*saves)) == [200, 409, 409, 409]


def test_concurrent_series_requests_create_each_date_once(factory, store):
    path = f"/events/{factory.create_event().id}/series"
    clients = [factory.create_client(role="staff") for _ in range(4)]

    send_concurrently(*(build_post(client, path, {"dates": ["2100-03-15"]}) for client in clients))

    assert store.count_rows(Event) == 2


def test_concurrent_cancellation_leaves_no_active_registration(factory, store, staff_client):
    event = factory.create_event()
    registrations = [
        build_post(factory.create_client(), "/registrations", {"eventId": event.id})
        for _ in range(6)
    ]
    cancellation = build_post(staff_client, f"/events/{event.id}/cancel", {})

    send_concurrently(*registrations[:3], cancellation, *registrations[3:])

    assert store.reload(event).taken_seat_count == 0
    assert_seat_invariants(store, event.id)
