from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from belltower.clock import get_current_time
from belltower.models.base import Base, SchoolOwned, build_school_foreign_key
from belltower.models.enums import CertificateType


class Certificate(SchoolOwned, Base):
    """An issued certificate. Its PDF is rendered on download; deleting the row revokes it."""

    __tablename__ = "certificate"
    __table_args__ = (build_school_foreign_key("registration_id", "registration"),)

    registration_id: Mapped[UUID] = mapped_column(unique=True)
    type: Mapped[CertificateType]
    issued_at: Mapped[datetime] = mapped_column(default=get_current_time)
    verify_code: Mapped[str] = mapped_column(unique=True)
