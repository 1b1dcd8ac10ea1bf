"""A cover is uploaded first, and then saved as `coverImageId` with the event's other fields."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete
from werkzeug.datastructures import FileStorage

from belltower.clock import get_current_time
from belltower.database import db_session
from belltower.models.cover_upload import CoverUpload
from belltower.models.user import User
from belltower.services.images import delete_unused_image, store_image
from belltower.services.rate_limits import RateLimit, enforce_rate_limit

MAX_COVER_SIDE_PIXELS = 1600
UNUSED_COVER_LIFETIME = timedelta(days=30)
COVER_UPLOAD_LIMIT = RateLimit("cover_upload", max_attempt_count=60, window=timedelta(hours=1))


def upload_cover(user: User, upload: FileStorage) -> CoverUpload:
    enforce_rate_limit(COVER_UPLOAD_LIMIT, user.id)
    cover_upload = CoverUpload(image_id=store_image(upload, MAX_COVER_SIDE_PIXELS).id)
    db_session.add(cover_upload)
    _delete_expired_uploads()
    return cover_upload


def record_cover_change(previous_image_id: UUID | None, image_id: UUID | None) -> None:
    """Call this after an event's `cover_image_id` has changed."""
    if image_id != previous_image_id:
        db_session.execute(delete(CoverUpload).where(CoverUpload.image_id == image_id))
        delete_unused_image(previous_image_id)


def _delete_expired_uploads() -> None:
    image_ids = db_session.scalars(
        delete(CoverUpload)
        .where(CoverUpload.created_at < get_current_time() - UNUSED_COVER_LIFETIME)
        .returning(CoverUpload.image_id)
    ).all()
    for image_id in image_ids:
        delete_unused_image(image_id)
