"""The access rule that every route declares."""

from collections.abc import Callable
from enum import StrEnum
from functools import wraps
from typing import ParamSpec, TypeVar
from uuid import UUID

from flask import g, request

from belltower.errors import ForbiddenError, UnauthorizedError
from belltower.models.enums import Feature
from belltower.models.user import User
from belltower.services.accounts.auth_sessions import authenticate_session, decode_access_token
from belltower.services.administration.schools import require_feature

DEFAULT_MAX_BODY_BYTES = 1024 * 1024

ParametersT = ParamSpec("ParametersT")
ResultT = TypeVar("ResultT")


class Access(StrEnum):
    PUBLIC = "public"
    MEMBER = "member"
    STAFF = "staff"
    ADMIN = "admin"


def require_access(
    access: Access, feature: Feature | None = None, max_body_bytes: int = DEFAULT_MAX_BODY_BYTES
) -> Callable[[Callable[ParametersT, ResultT]], Callable[ParametersT, ResultT]]:
    """Put this directly under the route decorator. The app refuses a route without it."""

    def decorate_view(view: Callable[ParametersT, ResultT]) -> Callable[ParametersT, ResultT]:
        @wraps(view)
        def guard_view(*args: ParametersT.args, **kwargs: ParametersT.kwargs) -> ResultT:
            if access is Access.PUBLIC:
                _read_body(max_body_bytes)
                return view(*args, **kwargs)
            g.auth_session_id = decode_access_token(get_bearer_token())
            # Reading first keeps a slow upload from holding a database connection.
            _read_body(max_body_bytes)
            g.user = authenticate_session(g.auth_session_id)
            _authorize_user(g.user, access, feature)
            return view(*args, **kwargs)

        vars(guard_view).update(access=access, feature=feature)
        return guard_view

    return decorate_view


def get_current_user() -> User:
    user: User = g.user
    return user


def get_current_auth_session_id() -> UUID:
    auth_session_id: UUID = g.auth_session_id
    return auth_session_id


def get_bearer_token() -> str:
    authorization = request.authorization
    if authorization is None or authorization.type != "bearer" or not authorization.token:
        raise UnauthorizedError("Authorization header has no bearer token")
    return authorization.token


def _read_body(max_body_bytes: int) -> None:
    request.max_content_length = max_body_bytes
    request.get_data(parse_form_data=request.mimetype == "multipart/form-data")


def _authorize_user(user: User, access: Access, feature: Feature | None) -> None:
    is_allowed = {Access.MEMBER: True, Access.STAFF: user.is_staff, Access.ADMIN: user.is_admin}
    if not is_allowed[access]:
        raise ForbiddenError("forbidden", f"route needs access={access}; role={user.role}")
    if feature is not None:
        require_feature(user.school, feature)
