"""Fixed-window rate limits that hold across processes."""

import hmac
import math
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import case, delete, select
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
    is_expired = RateLimitCounter.expires_at <= now
    statement = (
        insert(RateLimitCounter)
        .values(key=_build_key(limit, subject), attempt_count=1, expires_at=now + limit.window)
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
        raise _build_error(limit, expires_at)


def require_remaining_attempts(limit: RateLimit, subject: object) -> None:
    """Raise RateLimitedError if `subject` has reached the limit. Counts no attempt."""
    statement = select(RateLimitCounter.expires_at).where(
        RateLimitCounter.key == _build_key(limit, subject),
        RateLimitCounter.attempt_count >= limit.max_attempt_count,
        RateLimitCounter.expires_at > get_current_time(),
    )
    with connect_autocommit() as connection:
        expires_at = connection.scalar(statement)
    if expires_at is not None:
        raise _build_error(limit, expires_at)


def delete_expired_counters() -> None:
    with connect_autocommit() as connection:
        connection.execute(
            delete(RateLimitCounter).where(RateLimitCounter.expires_at <= get_current_time())
        )


def _build_key(limit: RateLimit, subject: object) -> bytes:
    return hmac.digest(derive_key("rate-limit"), f"{limit.name}:{subject}".encode(), "sha256")


def _build_error(limit: RateLimit, expires_at: datetime) -> RateLimitedError:
    remaining_seconds = (expires_at - get_current_time()).total_seconds()
    return RateLimitedError(limit.name, max(1, math.ceil(remaining_seconds)))
