from io import BytesIO

from PIL import Image
from werkzeug.datastructures import FileStorage

from belltower.models.image import StoredImage
from belltower.services.images import delete_unused_image, store_image


def create_image(factory):
    content = BytesIO()
    Image.new("RGB", (400, 200)).save(content, "PNG")
    content.seek(0)
    with factory.begin_transaction():
        return store_image(FileStorage(content), max_side_pixels=100)


def test_member_downloads_the_resized_image(factory, student_client):
    response = student_client.get(f"/images/{create_image(factory).id}")

    assert Image.open(BytesIO(response.data)).size == (100, 50)


def test_unused_image_is_deleted(factory, store):
    image = create_image(factory)

    with factory.begin_transaction():
        delete_unused_image(image.id)

    assert store.count_rows(StoredImage) == 0


def test_image_in_use_is_kept(factory, store):
    image = create_image(factory)
    factory.create_event(cover_image_id=image.id)

    with factory.begin_transaction():
        delete_unused_image(image.id)

    assert store.count_rows(StoredImage) == 1
