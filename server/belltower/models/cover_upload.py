from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from belltower.clock import get_current_time
from belltower.models.base import Base, SchoolOwned, build_school_foreign_key


class CoverUpload(SchoolOwned, Base):
    """A photo that was picked in the editor and that no saved event uses yet."""

    __tablename__ = "cover_upload"
    __table_args__ = (build_school_foreign_key("image_id", "stored_image"),)

    image_id: Mapped[UUID] = mapped_column(unique=True)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
