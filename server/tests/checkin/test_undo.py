from belltower.models.certificate import Certificate
from tests.support.scans import build_scan, build_undo, get_event_time, sync_outcomes, sync_scans


def test_undo_restores_registered(staff_client, store, event, registration):
    sync_scans(staff_client, build_scan(event, registration, 1))

    assert sync_outcomes(staff_client, build_undo(event, registration, 2)) == ["undone"]

    stored = store.reload(registration)
    assert (stored.status, stored.checked_in_at) == ("registered", None)


def test_undo_voids_an_earlier_scan_that_syncs_later(staff_client, store, event, registration):
    sync_scans(staff_client, build_undo(event, registration, 2))

    assert sync_outcomes(staff_client, build_scan(event, registration, 1)) == ["voided"]
    assert store.reload(registration).status == "registered"


def test_undo_keeps_a_later_scan(staff_client, store, event, registration):
    sync_scans(staff_client, build_scan(event, registration, 1), build_scan(event, registration, 3))

    sync_scans(staff_client, build_undo(event, registration, 2))

    assert store.reload(registration).checked_in_at == get_event_time(event, 3)


def test_undo_from_a_fast_clock_still_follows_its_scan(staff_client, store, event, registration):
    scans = build_scan(event, registration, 55), build_undo(event, registration, 56)

    sync_scans(staff_client, *scans)

    assert store.reload(registration).status == "registered"


def test_undo_after_completion_makes_a_no_show(staff_client, factory, store, event):
    registration = factory.create_registration(event, status="checked_in")
    store.update(event, status="completed")

    sync_scans(staff_client, build_undo(event, registration, 40))

    assert store.reload(registration).status == "no_show"


def test_undo_clears_the_completion_mark(staff_client, factory, store, event):
    registration = factory.create_registration(event, status="checked_in", is_marked_complete=True)

    sync_scans(staff_client, build_undo(event, registration, 40))

    assert not store.reload(registration).is_marked_complete


def test_undo_revokes_only_that_certificate(staff_client, factory, store, event):
    undone, kept = (factory.create_registration(event, status="checked_in") for _ in range(2))
    factory.create_certificate(undone, "participation")
    factory.create_certificate(kept, "participation")

    sync_scans(staff_client, build_undo(event, undone, 40), build_scan(event, kept, 41))

    assert [row.registration_id for row in store.list_rows(Certificate)] == [kept.id]
