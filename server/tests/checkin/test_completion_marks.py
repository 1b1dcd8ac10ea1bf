import pytest

from belltower.models.certificate import Certificate
from tests.support.assertions import get_error


def set_mark(client, registration, is_marked_complete):
    body = {"isMarkedComplete": is_marked_complete}
    return client.put(f"/registrations/{registration.id}/completion", json=body)


def test_checked_in_attendee_can_be_marked_complete(staff_client, factory, store, event):
    registration = factory.create_registration(event, status="checked_in")

    set_mark(staff_client, registration, True)

    assert store.reload(registration).is_marked_complete


def test_mark_needs_a_checkin(staff_client, registration):
    assert get_error(set_mark(staff_client, registration, True)) == (409, "not_checked_in")


@pytest.mark.parametrize(
    ("certificate_type", "expected_count"), [("completion", 0), ("participation", 1)]
)
def test_unmarking_revokes_only_a_completion_certificate(
    staff_client, factory, store, event, certificate_type, expected_count
):
    registration = factory.create_registration(event, status="checked_in", is_marked_complete=True)
    factory.create_certificate(registration, certificate_type)

    set_mark(staff_client, registration, False)

    assert store.count_rows(Certificate) == expected_count


def test_mark_all_skips_attendees_who_did_not_check_in(
    staff_client, factory, store, event, registration
):
    arrived = factory.create_registration(event, status="checked_in")

    response = staff_client.post(f"/events/{event.id}/completions")

    assert response.json == {"markedCount": 1}
    assert store.reload(arrived).is_marked_complete
    assert not store.reload(registration).is_marked_complete
