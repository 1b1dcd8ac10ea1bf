import enum
from datetime import datetime
from typing import Any, ClassVar
from uuid import UUID, uuid4

from sqlalchemy import DateTime, Enum, ForeignKey, ForeignKeyConstraint, MetaData, Text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column


def _get_enum_values(enum_class: type[enum.Enum]) -> list[str]:
    return [member.value for member in enum_class]


def build_enum_type(enum_class: type[enum.Enum]) -> Enum:
    """Store enum values as text, so that a new member needs no migration."""
    return Enum(enum_class, native_enum=False, length=40, values_callable=_get_enum_values)


def build_enum_array_type(enum_class: type[enum.Enum]) -> ARRAY[Any]:
    return ARRAY(build_enum_type(enum_class))


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        datetime: DateTime(timezone=True),
        enum.Enum: build_enum_type(enum.Enum),
    }


class SchoolOwned:
    """Mixin for rows that belong to one school. `belltower.database` filters on it."""

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4, sort_order=-2)
    school_id: Mapped[UUID] = mapped_column(ForeignKey("school.id"), sort_order=-1)


def build_school_foreign_key(
    column_name: str, table_name: str, ondelete: str | None = None
) -> ForeignKeyConstraint:
    """Build a foreign key that cannot point into another school.

    The referenced table needs `UniqueConstraint("id", "school_id")`.
    """
    return ForeignKeyConstraint(
        [column_name, "school_id"],
        [f"{table_name}.id", f"{table_name}.school_id"],
        ondelete=ondelete,
    )
