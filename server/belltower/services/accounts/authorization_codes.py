"""The single-use code that carries a school sign-in from the browser to the app."""

import hashlib
import hmac
import secrets
from base64 import urlsafe_b64encode
from datetime import timedelta

from sqlalchemy import delete

from belltower.clock import get_current_time
from belltower.database import begin_transaction, db_session, scope_to_school
from belltower.errors import ApiError, ForbiddenError
from belltower.models.authorization_code import AuthorizationCode
from belltower.models.user import User
from belltower.schemas.auth import AuthorizationRequest, TokenRequest, TokenResponse
from belltower.services.accounts.auth_sessions import SCHOOL_SIGN_IN_LIFETIME, start_session
from belltower.services.accounts.user_locks import lock_user

AUTHORIZATION_CODE_LIFETIME = timedelta(seconds=60)


def issue_authorization_code(request: AuthorizationRequest, user: User | None) -> str:
    """Without `user`, the code is exchanged for a `school_mismatch` error."""
    authorization_code = secrets.token_urlsafe(32)
    db_session.add(
        AuthorizationCode(
            code_hash=_hash_authorization_code(authorization_code),
            user_id=user.id if user else None,
            code_challenge=request.code_challenge,
            redirect_uri=request.redirect_uri,
            expires_at=get_current_time() + AUTHORIZATION_CODE_LIFETIME,
        )
    )
    return authorization_code


def exchange_authorization_code(request: TokenRequest) -> TokenResponse:
    stored_code = _consume_authorization_code(request.code)
    if stored_code is None or not _is_valid_exchange(stored_code, request):
        raise ApiError(
            "invalid_grant", "code is unknown, used or expired, or belongs to another request"
        )
    if stored_code.user_id is None:
        raise ForbiddenError(
            "school_mismatch", f"the account is not a member of school_id={stored_code.school_id}"
        )
    scope_to_school(stored_code.school_id)
    user = lock_user(stored_code.user_id, shared=True)
    if not user.is_active:
        raise ForbiddenError("account_deactivated", f"user_id={user.id} is deactivated")
    return start_session(user, SCHOOL_SIGN_IN_LIFETIME)


def _hash_authorization_code(authorization_code: str) -> bytes:
    return hashlib.sha256(authorization_code.encode()).digest()


def _consume_authorization_code(authorization_code: str) -> AuthorizationCode | None:
    """Commit the deletion at once, so that a refused exchange also uses the code up."""
    with begin_transaction():
        return db_session.scalar(
            delete(AuthorizationCode)
            .where(AuthorizationCode.code_hash == _hash_authorization_code(authorization_code))
            .returning(AuthorizationCode)
            .execution_options(all_schools=True)
        )


def _is_valid_exchange(stored_code: AuthorizationCode, request: TokenRequest) -> bool:
    verifier_hash = hashlib.sha256(request.code_verifier.encode()).digest()
    code_challenge = urlsafe_b64encode(verifier_hash).decode().rstrip("=")
    return (
        get_current_time() < stored_code.expires_at
        and request.redirect_uri == stored_code.redirect_uri
        and hmac.compare_digest(code_challenge, stored_code.code_challenge)
    )
