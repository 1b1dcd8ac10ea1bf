import pytest

from belltower.models.venue import Venue
from tests.support.assertions import get_error

GREAT_HALL_BODY = {
    "name": "Great Hall",
    "building": "Main Building",
    "floor": "Ground floor",
    "lat": 42.3411,
    "lng": -71.2112,
    "notes": "Straight ahead from reception.",
}


def test_created_venue_is_listed_for_members(admin_client, student_client):
    response = admin_client.post("/venues", json=GREAT_HALL_BODY)

    assert response.status_code == 201
    assert student_client.get("/venues").json["items"] == [
        GREAT_HALL_BODY | {"id": response.json["id"]}
    ]


def test_staff_without_the_admin_flag_cannot_create_a_venue(staff_client):
    assert staff_client.post("/venues", json=GREAT_HALL_BODY).status_code == 403


@pytest.mark.parametrize(
    "invalid_values",
    [{"name": "  "}, {"name": "a" * 121}, {"lat": 90.1}, {"lng": -181}, {"lat": True}],
)
def test_invalid_value_is_reported_by_field(admin_client, invalid_values):
    response = admin_client.post("/venues", json=GREAT_HALL_BODY | invalid_values)

    assert (response.status_code, list(response.json["fields"])) == (422, list(invalid_values))


def test_whole_degrees_are_accepted(admin_client):
    assert admin_client.post("/venues", json=GREAT_HALL_BODY | {"lat": 42}).status_code == 201


def test_duplicate_in_another_letter_case_is_refused(factory, admin_client):
    factory.create_venue(**GREAT_HALL_BODY)

    response = admin_client.post("/venues", json=GREAT_HALL_BODY | {"name": " GREAT hall"})

    assert get_error(response) == (409, "duplicate_venue")
    assert response.json["details"] == {"isIdentical": False}


def test_repeated_request_is_reported_as_identical(admin_client):
    admin_client.post("/venues", json=GREAT_HALL_BODY)

    assert admin_client.post("/venues", json=GREAT_HALL_BODY).json["details"] == {
        "isIdentical": True
    }


def test_same_name_on_another_floor_is_accepted(factory, admin_client):
    factory.create_venue(**GREAT_HALL_BODY)

    assert admin_client.post("/venues", json=GREAT_HALL_BODY | {"floor": "1"}).status_code == 201


def test_another_school_may_use_the_same_name(other_factory, admin_client):
    other_factory.create_venue(**GREAT_HALL_BODY)

    assert admin_client.post("/venues", json=GREAT_HALL_BODY).status_code == 201


def test_edit_may_keep_the_name(factory, store, admin_client):
    venue = factory.create_venue(**GREAT_HALL_BODY)

    admin_client.put(f"/venues/{venue.id}", json=GREAT_HALL_BODY | {"notes": "Turn left."})

    assert store.get(Venue, venue.id).notes == "Turn left."


def test_edit_cannot_duplicate_another_venue(factory, admin_client):
    factory.create_venue(**GREAT_HALL_BODY)

    response = admin_client.put(f"/venues/{factory.create_venue().id}", json=GREAT_HALL_BODY)

    assert get_error(response) == (409, "duplicate_venue")


def test_unused_venue_is_deleted(factory, store, admin_client):
    response = admin_client.delete(f"/venues/{factory.create_venue().id}")

    assert (response.status_code, store.count_rows(Venue)) == (204, 0)


def test_venue_in_use_counts_each_event_once(factory, admin_client):
    venue = factory.create_venue()
    factory.create_event([factory.build_session(venue_id=venue.id)], venue_id=venue.id)
    factory.create_event([factory.build_session(venue_id=venue.id)], status="draft")

    response = admin_client.delete(f"/venues/{venue.id}")

    assert get_error(response) == (409, "venue_in_use")
    assert response.json["details"] == {"eventCount": 2}


@pytest.mark.usefixtures("disabled_map")
def test_venues_are_listed_when_the_map_is_off(factory, student_client):
    factory.create_venue()

    assert len(student_client.get("/venues").json["items"]) == 1
