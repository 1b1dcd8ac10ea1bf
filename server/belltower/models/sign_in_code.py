from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from belltower.models.base import Base, SchoolOwned, build_school_foreign_key


class SignInCode(SchoolOwned, Base):
    __tablename__ = "sign_in_code"
    __table_args__ = (build_school_foreign_key("user_id", "user_account"),)

    user_id: Mapped[UUID] = mapped_column(unique=True)
    code_hash: Mapped[bytes] = mapped_column(unique=True)
    expires_at: Mapped[datetime]
    # Set by the first redemption. Only a retry of that request may present the code again.
    idempotency_key: Mapped[UUID | None]
