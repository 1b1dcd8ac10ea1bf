import pytest

from belltower.services.registration.registrations import cancel_registration
from tests.support.assertions import assert_seat_invariants
from tests.support.scans import build_scan, build_undo, sync_outcomes, sync_scans


@pytest.fixture
def cancelled_registration(factory, event):
    user = factory.create_user()
    registration = factory.create_registration(event, user)
    with factory.begin_transaction():
        cancel_registration(user, registration.id)
    return registration


def list_conflicts(client, event):
    conflicts = client.get(f"/events/{event.id}/roster").json["conflicts"]
    return [(conflict["registrationId"], conflict["outcome"]) for conflict in conflicts]


def test_scan_of_cancelled_ticket_takes_no_seat(
    staff_client, factory, store, event, cancelled_registration
):
    store.update(event, capacity=1)
    seat_holder = factory.create_registration(event)

    assert sync_outcomes(staff_client, build_scan(event, cancelled_registration)) == [
        "not_registered"
    ]

    assert (store.reload(cancelled_registration).status, store.reload(seat_holder).status) == (
        "cancelled",
        "registered",
    )
    assert_seat_invariants(store, event.id)


def test_scans_of_cancelled_ticket_are_one_conflict(staff_client, event, cancelled_registration):
    sync_scans(
        staff_client,
        build_scan(event, cancelled_registration, 1),
        build_scan(event, cancelled_registration, 2),
    )

    assert list_conflicts(staff_client, event) == [
        (str(cancelled_registration.id), "not_registered")
    ]


def test_scan_outside_the_window_is_a_conflict(staff_client, event, registration):
    sync_scans(staff_client, build_scan(event, registration, -90))

    assert list_conflicts(staff_client, event) == [(str(registration.id), "outside_checkin_window")]


def test_dismissed_conflict_is_not_listed(staff_client, event, cancelled_registration):
    sync_scans(staff_client, build_scan(event, cancelled_registration))

    staff_client.delete(f"/registrations/{cancelled_registration.id}/conflicts")

    assert list_conflicts(staff_client, event) == []


def test_undo_resolves_the_conflict(staff_client, event, cancelled_registration):
    sync_scans(
        staff_client,
        build_scan(event, cancelled_registration, 1),
        build_undo(event, cancelled_registration, 2),
    )

    assert list_conflicts(staff_client, event) == []


def test_walk_in_resolves_the_conflict(staff_client, event, cancelled_registration):
    sync_scans(staff_client, build_scan(event, cancelled_registration))

    staff_client.post(
        f"/events/{event.id}/walk-ins", json={"userId": str(cancelled_registration.user_id)}
    )

    assert list_conflicts(staff_client, event) == []
