from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from belltower.models.base import Base, SchoolOwned, build_school_foreign_key


class AuthorizationCode(SchoolOwned, Base):
    """The outcome of a school sign-in, which the app exchanges for an access token."""

    __tablename__ = "authorization_code"
    __table_args__ = (build_school_foreign_key("user_id", "user_account"),)

    code_hash: Mapped[bytes] = mapped_column(unique=True)
    # NULL when the account is not a member of the school.
    user_id: Mapped[UUID | None]
    code_challenge: Mapped[str]
    redirect_uri: Mapped[str]
    expires_at: Mapped[datetime]
