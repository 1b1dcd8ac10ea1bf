from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from belltower.models.base import Base, SchoolOwned


class StoredImage(SchoolOwned, Base):
    """A campus plan or cover photo. Rows are immutable, so clients may cache them by ID."""

    __tablename__ = "stored_image"
    __table_args__ = (UniqueConstraint("id", "school_id"),)

    content: Mapped[bytes] = mapped_column(deferred=True)
    media_type: Mapped[str]
    width: Mapped[int]
    height: Mapped[int]
