from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from belltower.models.base import Base


class RateLimitCounter(Base):
    __tablename__ = "rate_limit_counter"

    # A keyed hash of the limit's name and its subject, which may be an IP address.
    key: Mapped[bytes] = mapped_column(primary_key=True)
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]
