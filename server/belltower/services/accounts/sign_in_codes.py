"""Codes that sign in parents and attendees who have no school account."""

import hmac
import secrets
from collections.abc import Collection, Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from textwrap import wrap
from uuid import UUID, uuid4

from sqlalchemy import delete, select

from belltower.clock import get_current_time
from belltower.database import db_session, scope_to_school
from belltower.errors import ConflictError, ForbiddenError
from belltower.models.sign_in_code import SignInCode
from belltower.models.user import User
from belltower.schemas.auth import SignInCodeRedemption, TokenResponse
from belltower.services.accounts.auth_sessions import SIGN_IN_CODE_SESSION_LIFETIME, start_session
from belltower.services.accounts.user_locks import lock_user
from belltower.services.keys import derive_key
from belltower.services.rate_limits import RateLimit, enforce_rate_limit, require_remaining_attempts

# Crockford's base 32: 5 bits a character, and no two characters that look alike.
CODE_ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ"
LOOKALIKE_TRANSLATION = str.maketrans("OIL", "011")
CODE_LENGTH = 12
CODE_GROUP_LENGTH = 4
SIGN_IN_CODE_LIFETIME = timedelta(days=14)
RETRY_PERIOD = timedelta(minutes=10)
# Only failures count, and the window is short, because a whole school may share one IP address.
FAILED_REDEMPTION_LIMIT = RateLimit("sign_in_code", 100, timedelta(minutes=1))


@dataclass(frozen=True)
class IssuedSignInCode:
    user: User
    sign_in_code: str
    expires_at: datetime


def issue_sign_in_codes(users: Sequence[User]) -> list[IssuedSignInCode]:
    """Replace each user's code. Only its hash is stored, so the result cannot be read again."""
    for user in users:
        if not user.can_use_sign_in_code:
            raise ConflictError(
                "sign_in_code_not_allowed",
                f"user_id={user.id} has role={user.role} and is_active={user.is_active}",
            )
    revoke_sign_in_codes([user.id for user in users])
    expires_at = get_current_time() + SIGN_IN_CODE_LIFETIME
    issued_codes = [IssuedSignInCode(user, _generate_code(), expires_at) for user in users]
    db_session.add_all(
        SignInCode(
            user_id=issued.user.id,
            code_hash=hash_sign_in_code(issued.sign_in_code),
            expires_at=expires_at,
        )
        for issued in issued_codes
    )
    return issued_codes


def revoke_sign_in_codes(user_ids: Collection[UUID]) -> None:
    db_session.execute(delete(SignInCode).where(SignInCode.user_id.in_(user_ids)))


def redeem_sign_in_code(redemption: SignInCodeRedemption, ip_address: str | None) -> TokenResponse:
    require_remaining_attempts(FAILED_REDEMPTION_LIMIT, ip_address)
    user = _consume_code(redemption)
    if user is None:
        enforce_rate_limit(FAILED_REDEMPTION_LIMIT, ip_address)
        raise ForbiddenError("invalid_sign_in_code", "sign_in_code is unknown, used or expired")
    return start_session(user, SIGN_IN_CODE_SESSION_LIFETIME)


def hash_sign_in_code(sign_in_code: str) -> bytes:
    """Ignore letter case and separators. The hash is keyed, so a backup reveals no code."""
    characters = "".join(filter(str.isalnum, sign_in_code.upper()))
    normalized_code = characters.translate(LOOKALIKE_TRANSLATION)
    return hmac.digest(derive_key("sign-in-code"), normalized_code.encode(), "sha256")


def _generate_code() -> str:
    characters = "".join(secrets.choice(CODE_ALPHABET) for _ in range(CODE_LENGTH))
    return "-".join(wrap(characters, CODE_GROUP_LENGTH))


def _consume_code(redemption: SignInCodeRedemption) -> User | None:
    now = get_current_time()
    idempotency_key = redemption.idempotency_key or uuid4()
    statement = select(SignInCode).where(
        SignInCode.code_hash == hash_sign_in_code(redemption.sign_in_code),
        SignInCode.expires_at > now,
        SignInCode.idempotency_key.is_(None) | (SignInCode.idempotency_key == idempotency_key),
    )
    stored_code = db_session.scalar(statement.execution_options(all_schools=True))
    if stored_code is None:
        return None
    scope_to_school(stored_code.school_id)
    user = lock_user(stored_code.user_id)
    # A concurrent request may have used or revoked the code before the lock was granted.
    if not user.can_use_sign_in_code or db_session.scalar(statement) is None:
        return None
    stored_code.idempotency_key = idempotency_key
    stored_code.expires_at = min(stored_code.expires_at, now + RETRY_PERIOD)
    return user
