from datetime import timedelta
from io import BytesIO

import pytest
from PIL import ExifTags, Image

from belltower.clock import get_current_time
from belltower.models.cover_upload import CoverUpload
from belltower.models.image import StoredImage
from tests.support.assertions import get_error


@pytest.fixture
def upload_cover(staff_client):
    def send_photo(client=staff_client):
        """Upload a 40x20 JPEG that a phone took upright, with its location."""
        exif = Image.Exif()
        exif[ExifTags.Base.Orientation] = 6
        exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitudeRef: "N"}
        photo = BytesIO()
        Image.new("RGB", (40, 20)).save(photo, "JPEG", exif=exif)
        photo.seek(0)
        return client.post("/event-covers", data={"file": (photo, "photo.jpg")}).json["imageId"]

    return send_photo


def test_cover_is_upright_and_has_no_location(
    staff_client, student_client, event_body, upload_cover
):
    event = staff_client.post("/events", json=event_body | {"coverImageId": upload_cover()}).json

    cover = Image.open(BytesIO(student_client.get(f"/images/{event['coverImageId']}").data))

    assert (cover.size, dict(cover.getexif())) == ((20, 40), {})


def test_file_that_is_not_an_image_is_refused(staff_client, store):
    response = staff_client.post("/event-covers", data={"file": (BytesIO(b"text"), "photo.jpg")})

    assert (response.status_code, store.count_rows(StoredImage)) == (422, 0)


def test_removed_cover_is_deleted(factory, store, patch_event, upload_cover):
    event = factory.create_event()
    patch_event(event, coverImageId=upload_cover())

    patch_event(store.reload(event), coverImageId=None)

    assert store.count_rows(StoredImage) == 0


def test_shared_cover_is_kept_when_a_copy_is_deleted(
    factory, store, staff_client, patch_event, upload_cover
):
    event = factory.create_event()
    patch_event(event, coverImageId=upload_cover())
    copy = staff_client.post(f"/events/{event.id}/duplicate", json={}).json

    response = staff_client.delete(f"/events/{copy['id']}")

    assert (response.status_code, store.count_rows(StoredImage)) == (204, 1)


def test_deleting_a_draft_deletes_its_cover(store, staff_client, upload_cover):
    draft = staff_client.post("/events", json={"title": "Fair", "coverImageId": upload_cover()})

    staff_client.delete(f"/events/{draft.json['id']}")

    assert store.count_rows(StoredImage) == 0


def test_unused_upload_expires(store, upload_cover):
    upload_cover()
    store.update(store.list_rows(CoverUpload)[0], created_at=get_current_time() - timedelta(31))

    image_id = upload_cover()

    assert [str(image.id) for image in store.list_rows(StoredImage)] == [image_id]


def test_cover_of_another_school_is_not_found(factory, other_factory, patch_event, upload_cover):
    image_id = upload_cover(other_factory.create_client(role="staff"))

    response = patch_event(factory.create_event(), coverImageId=image_id)

    assert get_error(response) == (404, "not_found")
