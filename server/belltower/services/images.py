from contextlib import suppress
from dataclasses import asdict
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.exc import IntegrityError
from werkzeug.datastructures import FileStorage

from belltower.database import db_session, release_connection
from belltower.documents.images import process_image
from belltower.models.image import StoredImage


def store_image(upload: FileStorage, max_side_pixels: int) -> StoredImage:
    """Convert and store an upload. Call it before the request's first write or row lock."""
    release_connection()
    image = StoredImage(**asdict(process_image(upload.read(), max_side_pixels)))
    db_session.add(image)
    db_session.flush()
    return image


def delete_unused_image(image_id: UUID | None) -> None:
    """Delete the image unless a row still refers to it, as the events of a series do."""
    if image_id is None:
        return
    db_session.flush()
    with suppress(IntegrityError), db_session.begin_nested():
        db_session.execute(delete(StoredImage).where(StoredImage.id == image_id))
