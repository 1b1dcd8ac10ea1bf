from uuid import UUID, uuid4
from zoneinfo import ZoneInfo

from sqlalchemy import CheckConstraint, Text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from belltower.models.base import Base, build_enum_array_type
from belltower.models.enums import Feature, Role


class School(Base):
    __tablename__ = "school"
    __table_args__ = (CheckConstraint("default_role IN ('student', 'attendee')", "default_role"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    name: Mapped[str] = mapped_column(unique=True)
    timezone: Mapped[str]
    features: Mapped[list[Feature]] = mapped_column(
        build_enum_array_type(Feature), default=lambda: list(Feature)
    )
    default_role: Mapped[Role]
    allowed_domains: Mapped[list[str]] = mapped_column(ARRAY(Text))
    sso_org_claim: Mapped[str]
    sso_org_id: Mapped[str]
    oidc_issuer: Mapped[str]
    oidc_client_id: Mapped[str]
    encrypted_oidc_client_secret: Mapped[bytes]
    encrypted_ticket_private_key: Mapped[bytes]
    ticket_public_key: Mapped[str]

    @property
    def zone(self) -> ZoneInfo:
        return ZoneInfo(self.timezone)
