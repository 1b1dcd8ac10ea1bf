"""Fixed-window rate limits that hold across processes."""

import hmac
import math
from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import case, delete
from sqlalchemy.dialects.postgresql import insert

from belltower.clock import get_current_time
from belltower.database import connect_autocommit
from belltower.errors import RateLimitedError
from belltower.models.rate_limit_counter import RateLimitCounter
from belltower.services.keys import derive_key


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_attempt_count: int
    window: timedelta


def enforce_rate_limit(limit: RateLimit, subject: object) -> None:
    """Count one attempt by `subject`, even if the request later fails. Raises RateLimitedError."""
    now = get_current_time()
    key = hmac.digest(derive_key("rate-limit"), f"{limit.name}:{subject}".encode(), "sha256")
    is_expired = RateLimitCounter.expires_at <= now
    statement = (
        insert(RateLimitCounter)
        .values(key=key, attempt_count=1, expires_at=now + limit.window)
        .on_conflict_do_update(
            index_elements=[RateLimitCounter.key],
            set_={
                "attempt_count": case((is_expired, 1), else_=RateLimitCounter.attempt_count + 1),
                "expires_at": case(
                    (is_expired, now + limit.window), else_=RateLimitCounter.expires_at
                ),
            },
        )
        .returning(RateLimitCounter.attempt_count, RateLimitCounter.expires_at)
    )
    with connect_autocommit() as connection:
        attempt_count, expires_at = connection.execute(statement).one()
    if attempt_count > limit.max_attempt_count:
        raise RateLimitedError(limit.name, math.ceil((expires_at - now).total_seconds()))


def delete_expired_counters() -> None:
    with connect_autocommit() as connection:
        connection.execute(
            delete(RateLimitCounter).where(RateLimitCounter.expires_at <= get_current_time())
        )
