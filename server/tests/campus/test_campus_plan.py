from io import BytesIO

import pytest
from PIL import Image

from belltower.documents.images import MAX_IMAGE_BYTES
from belltower.models.image import StoredImage
from tests.support.assertions import get_error

BOUNDS = {"north": 42.343, "south": 42.336, "east": -71.207, "west": -71.213}


def upload_file(client, content):
    return client.put("/campus-plan/image", data={"file": (BytesIO(content), "plan.jpg")})


def upload_plan(client, size=(400, 200), **save_options):
    content = BytesIO()
    Image.new("RGB", size).save(content, "JPEG", **save_options)
    return upload_file(client, content.getvalue())


def test_new_school_has_no_plan(student_client):
    assert student_client.get("/campus-plan").json == {"image": None, "bounds": None}


def test_members_get_the_image_and_its_bounds(admin_client, student_client):
    image = upload_plan(admin_client).json["image"]

    admin_client.put("/campus-plan/bounds", json=BOUNDS)

    assert student_client.get("/campus-plan").json == {"image": image, "bounds": BOUNDS}


def test_large_plan_is_resized(admin_client):
    image = upload_plan(admin_client, size=(5120, 200)).json["image"]

    assert (image["width"], image["height"]) == (2560, 100)


def test_metadata_is_removed(admin_client):
    image = upload_plan(admin_client, comment="Drawn by Helen").json["image"]

    assert b"Helen" not in admin_client.get(f"/images/{image['id']}").data


def test_another_school_cannot_see_the_plan(admin_client, other_factory):
    image = upload_plan(admin_client).json["image"]
    other_client = other_factory.create_client()

    assert other_client.get("/campus-plan").json["image"] is None
    assert other_client.get(f"/images/{image['id']}").status_code == 404


def test_new_image_keeps_the_bounds_and_deletes_the_old_image(store, admin_client):
    upload_plan(admin_client)
    admin_client.put("/campus-plan/bounds", json=BOUNDS)

    plan = upload_plan(admin_client, size=(300, 200)).json

    assert (plan["image"]["width"], plan["bounds"]) == (300, BOUNDS)
    assert store.count_rows(StoredImage) == 1


def test_file_that_is_not_an_image_is_refused(admin_client):
    assert get_error(upload_file(admin_client, b"%PDF-1.7")) == (422, "unreadable_image")


def test_file_over_the_size_limit_is_refused(admin_client):
    assert upload_file(admin_client, bytes(MAX_IMAGE_BYTES + 1)).status_code == 413


def test_staff_without_the_admin_flag_cannot_upload(staff_client):
    assert upload_plan(staff_client).status_code == 403


def test_bounds_need_an_image(admin_client):
    response = admin_client.put("/campus-plan/bounds", json=BOUNDS)

    assert get_error(response) == (409, "plan_image_missing")


@pytest.mark.parametrize("invalid_values", [{"south": 42.35}, {"east": -71.213}, {"east": 71.207}])
def test_reversed_empty_or_oversized_bounds_are_refused(admin_client, invalid_values):
    response = admin_client.put("/campus-plan/bounds", json=BOUNDS | invalid_values)

    assert (response.status_code, list(response.json["fields"])) == (422, list(invalid_values))


def test_removing_the_plan_deletes_its_image(store, admin_client):
    upload_plan(admin_client)

    response = admin_client.delete("/campus-plan")

    assert (response.status_code, store.count_rows(StoredImage)) == (204, 0)


@pytest.mark.usefixtures("disabled_map")
def test_plan_is_refused_when_the_map_is_off(student_client):
    assert get_error(student_client.get("/campus-plan")) == (403, "feature_disabled")
