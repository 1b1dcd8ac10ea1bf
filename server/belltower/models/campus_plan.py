from uuid import UUID

from sqlalchemy import CheckConstraint, UniqueConstraint
from sqlalchemy.orm import Mapped, relationship

from belltower.models.base import Base, SchoolOwned, build_school_foreign_key
from belltower.models.image import StoredImage


class CampusPlan(SchoolOwned, Base):
    """A north-up image and its edges in degrees, which are NULL until an admin sets them."""

    __tablename__ = "campus_plan"
    __table_args__ = (
        UniqueConstraint("school_id"),
        build_school_foreign_key("image_id", "stored_image"),
        CheckConstraint("num_nulls(north, south, east, west) IN (0, 4)", "complete_bounds"),
        CheckConstraint("north > south AND east > west", "ordered_bounds"),
    )

    image_id: Mapped[UUID]
    north: Mapped[float | None]
    south: Mapped[float | None]
    east: Mapped[float | None]
    west: Mapped[float | None]

    image: Mapped[StoredImage] = relationship(foreign_keys="CampusPlan.image_id")
