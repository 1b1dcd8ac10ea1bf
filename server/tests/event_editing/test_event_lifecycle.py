import pytest

from belltower.models.certificate import Certificate
from belltower.models.event_session import EventSession
from tests.support.assertions import assert_seat_invariants, get_error


def test_publish_shows_the_event_to_its_audience(staff_client, student_client, event_body):
    event_id = staff_client.post("/events", json=event_body).json["id"]

    staff_client.post(f"/events/{event_id}/publish")

    assert student_client.get(f"/events/{event_id}").json["status"] == "published"


def test_publish_lists_what_is_missing(staff_client):
    event_id = staff_client.post("/events", json={"title": "Fair", "capacity": 5}).json["id"]

    response = staff_client.post(f"/events/{event_id}/publish")

    expected_fields = ["categoryId", "venueId", "audienceRoles", "sessions"]
    assert get_error(response) == (409, "event_incomplete")
    assert response.json["details"]["missingFields"] == expected_fields


def test_publish_again_changes_nothing(factory, staff_client):
    event = factory.create_event()

    assert staff_client.post(f"/events/{event.id}/publish").json["version"] == event.version


@pytest.mark.parametrize("status", ["cancelled", "completed"])
def test_final_event_cannot_be_published(factory, staff_client, status):
    event = factory.create_event(status=status)

    assert get_error(staff_client.post(f"/events/{event.id}/publish")) == (409, "event_final")


def test_publish_several_events_together(factory, staff_client):
    event_ids = [str(factory.create_event(status="draft").id) for _ in range(2)]

    response = staff_client.post("/events/publish", json={"eventIds": event_ids})

    assert [event["status"] for event in response.json["items"]] == ["published", "published"]


def test_one_incomplete_draft_keeps_the_others_unpublished(factory, store, staff_client):
    complete = factory.create_event(status="draft")
    incomplete = factory.create_event(status="draft", sessions=[])

    response = staff_client.post("/events/publish", json={"eventIds": [complete.id, incomplete.id]})

    assert response.json["details"]["eventId"] == str(incomplete.id)
    assert store.reload(complete).status == "draft"


def test_cancel_event_cancels_every_registration(factory, store, staff_client):
    event = factory.create_event(capacity=2)
    statuses = ("checked_in", "registered", "waitlisted")
    registrations = [factory.create_registration(event, status=status) for status in statuses]

    staff_client.post(f"/events/{event.id}/cancel", json={"reason": "Snow"})

    assert {store.reload(registration).status for registration in registrations} == {"cancelled"}
    assert_seat_invariants(store, event.id)


def test_cancel_event_twice_sends_the_reason_once(factory, staff_client, push_sender):
    event = factory.create_event()
    registration = factory.create_registration(event)

    for _ in range(2):
        staff_client.post(f"/events/{event.id}/cancel", json={"reason": "Snow"})

    pushes = [(push.user_id, push.body) for push in push_sender.pushes]
    assert pushes == [(registration.user_id, "Snow")]


def test_cancel_event_revokes_its_certificates(factory, store, staff_client):
    event = factory.create_event(certificate_type="participation")
    factory.create_registration(event, status="checked_in")
    assert staff_client.post(f"/events/{event.id}/certificates").json["issuedCount"] == 1

    staff_client.post(f"/events/{event.id}/cancel")

    assert store.count_rows(Certificate) == 0


def test_cancel_event_needs_no_body(factory, staff_client):
    response = staff_client.post(f"/events/{factory.create_event().id}/cancel")

    assert (response.json["status"], response.json["cancellationReason"]) == ("cancelled", None)


@pytest.mark.parametrize(
    ("status", "expected_code"), [("draft", "event_not_published"), ("completed", "event_final")]
)
def test_only_a_published_event_can_be_cancelled(factory, staff_client, status, expected_code):
    event = factory.create_event(status=status)

    assert get_error(staff_client.post(f"/events/{event.id}/cancel")) == (409, expected_code)


def test_delete_draft_removes_it_with_its_sessions(factory, store, staff_client):
    draft = factory.create_event(status="draft")

    response = staff_client.delete(f"/events/{draft.id}")

    assert response.status_code == 204
    assert (store.reload(draft), store.count_rows(EventSession)) == (None, 0)


def test_published_event_cannot_be_deleted(factory, staff_client):
    response = staff_client.delete(f"/events/{factory.create_event().id}")

    assert get_error(response) == (409, "event_not_draft")


def test_counts_cover_only_the_own_school(factory, other_factory, staff_client):
    for status in ("published", "draft", "draft", "cancelled"):
        factory.create_event(status=status)
    other_factory.create_event()

    assert staff_client.get("/events/counts").json == {"upcoming": 1, "drafts": 2, "past": 1}
