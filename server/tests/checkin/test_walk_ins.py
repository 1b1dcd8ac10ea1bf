from belltower.models.registration import Registration
from tests.support.assertions import assert_seat_invariants, get_error


def add_walk_in(client, event, user):
    return client.post(f"/events/{event.id}/walk-ins", json={"userId": str(user.id)})


def test_walk_in_takes_a_seat_and_is_checked_in(staff_client, factory, store, event):
    response = add_walk_in(staff_client, event, factory.create_user())

    assert (response.status_code, response.json["status"]) == (201, "checked_in")
    assert store.reload(event).taken_seat_count == 1
    assert_seat_invariants(store, event.id)


def test_retried_walk_in_takes_no_second_seat(staff_client, factory, store, event):
    store.update(event, capacity=1)
    user = factory.create_user()
    first_response = add_walk_in(staff_client, event, user)

    assert add_walk_in(staff_client, event, user).json == first_response.json
    assert store.count_rows(Registration) == 1


def test_walk_in_is_refused_when_the_event_is_full(staff_client, factory, store, event):
    store.update(event, capacity=1)
    factory.create_registration(event)

    response = add_walk_in(staff_client, event, factory.create_user())

    assert get_error(response) == (409, "event_full")


def test_walk_in_is_refused_before_checkin_opens(staff_client, factory):
    response = add_walk_in(staff_client, factory.create_event(), factory.create_user())

    assert get_error(response) == (409, "outside_checkin_window")


def test_walk_in_can_be_added_after_completion(staff_client, factory, store, time_machine, event):
    store.update(event, status="completed")
    time_machine.shift(24 * 3600)

    assert add_walk_in(staff_client, event, factory.create_user()).json["status"] == "checked_in"


def test_walk_in_outside_the_audience_is_refused(staff_client, factory, store, event):
    store.update(event, audience_roles=["parent"])

    response = add_walk_in(staff_client, event, factory.create_user("student"))

    assert get_error(response) == (409, "outside_audience")


def test_walk_in_from_another_school_is_not_found(staff_client, other_factory, event):
    response = add_walk_in(staff_client, event, other_factory.create_user())

    assert get_error(response) == (404, "not_found")


def test_candidates_are_active_members_of_the_audience(
    staff_client, factory, other_factory, store, event
):
    store.update(event, audience_roles=["student"])
    factory.create_user(name="Ana Núñez")
    factory.create_registration(event, factory.create_user(name="Bea Núñez"))
    factory.create_user("parent", name="Cleo Núñez")
    factory.create_user(name="Dev Núñez", is_active=False)
    other_factory.create_user(name="Eva Núñez")

    items = staff_client.get(f"/events/{event.id}/walk-in-candidates?q=nunez").json["items"]

    assert [(item["name"], item["registrationStatus"]) for item in items] == [
        ("Ana Núñez", None),
        ("Bea Núñez", "registered"),
    ]
