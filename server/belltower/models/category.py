from enum import StrEnum

from sqlalchemy import Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped

from belltower.models.base import Base, SchoolOwned


class CategoryIcon(StrEnum):
    MEGAPHONE = "megaphone"
    TROPHY = "trophy"
    FLASK = "flask"
    CONFETTI = "confetti"
    USERS = "users"
    RUN = "run"
    PUZZLE = "puzzle"
    MUSIC = "music"
    PALETTE = "palette"
    THEATRE = "theatre"
    BOOK = "book"
    GLOBE = "globe"
    CODE = "code"
    HEART = "heart"
    LEAF = "leaf"
    GRADUATION = "graduation"


class Category(SchoolOwned, Base):
    __tablename__ = "category"
    __table_args__ = (
        UniqueConstraint("id", "school_id"),
        Index("uq_category_name", "school_id", text("lower(name)"), unique=True),
    )

    name: Mapped[str]
    color: Mapped[str]
    icon: Mapped[CategoryIcon]
