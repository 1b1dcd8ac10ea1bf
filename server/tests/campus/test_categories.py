import pytest

from belltower.models.category import Category
from belltower.services.campus.categories import MAX_CATEGORY_COUNT
from tests.support.assertions import get_error

CONCERT_BODY = {"name": "Concert", "color": "#A03AB4", "icon": "music"}


def test_created_category_is_listed_for_members(admin_client, student_client):
    category_id = admin_client.post("/categories", json=CONCERT_BODY).json["id"]

    assert CONCERT_BODY | {"id": category_id} in student_client.get("/categories").json["items"]


def test_staff_without_the_admin_flag_cannot_create_a_category(staff_client):
    assert staff_client.post("/categories", json=CONCERT_BODY).status_code == 403


@pytest.mark.parametrize("invalid_values", [{"name": ""}, {"color": "red"}, {"icon": "rocket"}])
def test_invalid_value_is_reported_by_field(admin_client, invalid_values):
    response = admin_client.post("/categories", json=CONCERT_BODY | invalid_values)

    assert (response.status_code, list(response.json["fields"])) == (422, list(invalid_values))


def test_duplicate_name_in_another_letter_case_is_refused(admin_client):
    response = admin_client.post("/categories", json=CONCERT_BODY | {"name": "WORKSHOP"})

    assert get_error(response) == (409, "duplicate_category")


def test_category_over_the_limit_is_refused(store, admin_client):
    for index in range(MAX_CATEGORY_COUNT - store.count_rows(Category)):
        admin_client.post("/categories", json=CONCERT_BODY | {"name": f"Category {index}"})

    response = admin_client.post("/categories", json=CONCERT_BODY)

    assert get_error(response) == (409, "too_many_categories")
    assert store.count_rows(Category) == MAX_CATEGORY_COUNT


def test_edit_shows_on_existing_events(factory, admin_client):
    event = factory.create_event()

    admin_client.put(f"/categories/{event.category_id}", json=CONCERT_BODY)

    category = admin_client.get(f"/events/{event.id}").json["category"]
    assert category == CONCERT_BODY | {"id": str(event.category_id)}


def test_unused_category_is_deleted(factory, store, admin_client):
    admin_client.delete(f"/categories/{factory.get_category('Workshop').id}")

    assert store.count_rows(Category, name="Workshop") == 0


def test_category_in_use_reports_its_event_count(factory, admin_client):
    events = [factory.create_event(), factory.create_event(status="draft")]

    response = admin_client.delete(f"/categories/{events[0].category_id}")

    assert get_error(response) == (409, "category_in_use")
    assert response.json["details"] == {"eventCount": 2}
