from sqlalchemy import CheckConstraint, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from belltower.models.base import Base, SchoolOwned


class Venue(SchoolOwned, Base):
    __tablename__ = "venue"
    __table_args__ = (
        UniqueConstraint("id", "school_id"),
        CheckConstraint("lat BETWEEN -90 AND 90 AND lng BETWEEN -180 AND 180", "coordinate_range"),
        Index(None, "school_id", "name", "id"),
        Index(
            "uq_venue_name_building_floor",
            "school_id",
            text("lower(name)"),
            text("lower(building)"),
            text("lower(floor)"),
            unique=True,
        ),
    )

    name: Mapped[str]
    building: Mapped[str] = mapped_column(default="")
    floor: Mapped[str] = mapped_column(default="")
    lat: Mapped[float]
    lng: Mapped[float]
    notes: Mapped[str] = mapped_column(default="")
