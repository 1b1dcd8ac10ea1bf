import pytest

from belltower.models.category import Category
from tests.support.assertions import assert_seat_invariants, get_error


def test_update_changes_only_the_given_fields(factory, patch_event):
    event = factory.create_event(description="Bring a laptop")

    updated = patch_event(event, title="Coding club").json

    assert (updated["title"], updated["description"]) == ("Coding club", "Bring a laptop")
    assert (len(updated["sessions"]), updated["version"]) == (1, event.version + 1)


def test_update_returns_the_new_category(factory, store, patch_event):
    category = store.list_rows(Category, name="Festival")[0]

    response = patch_event(factory.create_event(), categoryId=str(category.id))

    assert response.json["category"]["name"] == "Festival"


def test_second_save_of_one_version_conflicts(factory, store, patch_event):
    event = factory.create_event()
    patch_event(event, title="First save")

    response = patch_event(event, title="Second save")

    assert get_error(response) == (409, "version_conflict")
    assert store.reload(event).title == "First save"


@pytest.mark.parametrize("status", ["cancelled", "completed"])
def test_final_event_cannot_be_edited(factory, patch_event, status):
    response = patch_event(factory.create_event(status=status), title="New title")

    assert get_error(response) == (409, "event_final")


@pytest.mark.parametrize(
    ("field", "value"),
    [("categoryId", None), ("venueId", None), ("capacity", None), ("sessions", [])],
)
def test_published_event_stays_complete(factory, patch_event, field, value):
    response = patch_event(factory.create_event(), **{field: value})

    assert response.json["details"]["missingFields"] == [field]


def test_draft_field_can_be_cleared(factory, patch_event):
    assert patch_event(factory.create_event(status="draft"), venueId=None).json["venue"] is None


def test_title_cannot_be_cleared(factory, patch_event):
    assert patch_event(factory.create_event(status="draft"), title=None).status_code == 422


def test_registration_window_is_checked_against_the_stored_opening_time(factory, patch_event):
    event = factory.create_event(registration_opens_at=factory.build_time("09:00"))

    response = patch_event(event, registrationClosesAt=factory.build_time("08:00").isoformat())

    assert list(response.json["fields"]) == ["registrationClosesAt"]


def test_capacity_cannot_go_below_the_registered_count(factory, patch_event):
    event = factory.create_event()
    for _ in range(2):
        factory.create_registration(event)

    response = patch_event(event, capacity=1)

    assert get_error(response) == (409, "capacity_below_registered")
    assert response.json["details"] == {"registeredCount": 2}


def test_higher_capacity_promotes_the_oldest_waitlisted(factory, store, patch_event, push_sender):
    event = factory.create_event(capacity=1)
    _, *waitlist = [factory.create_registration(event) for _ in range(4)]

    patch_event(event, capacity=3)

    statuses = [store.reload(entry).status for entry in waitlist]
    pushed_user_ids = sorted(push.user_id for push in push_sender.pushes)
    assert statuses == ["registered", "registered", "waitlisted"]
    assert pushed_user_ids == sorted(entry.user_id for entry in waitlist[:2])
    assert_seat_invariants(store, event.id)


def test_role_with_a_registration_stays_in_the_audience(factory, patch_event):
    event = factory.create_event()
    factory.create_registration(event, factory.create_user("parent"))

    response = patch_event(event, audienceRoles=["student"])

    assert get_error(response) == (409, "audience_role_in_use")
    assert response.json["details"] == {"roles": ["parent"]}


def test_role_without_registrations_can_be_removed(factory, patch_event):
    event = factory.create_event()
    factory.create_registration(event)

    assert patch_event(event, audienceRoles=["student"]).json["audienceRoles"] == ["student"]


def test_venue_change_notifies_registered_and_waitlisted_users(factory, patch_event, push_sender):
    event = factory.create_event(capacity=1)
    expected_user_ids = {factory.create_registration(event).user_id for _ in range(2)}

    patch_event(event, venueId=str(factory.create_venue().id))

    assert {push.user_id for push in push_sender.pushes} == expected_user_ids


def test_title_change_notifies_nobody(factory, patch_event, push_sender):
    event = factory.create_event()
    factory.create_registration(event)

    patch_event(event, title="Coding club")

    assert push_sender.pushes == []
