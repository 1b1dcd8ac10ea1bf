import re
from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, StrictBool

from belltower.models.enums import Role
from belltower.schemas.base import Page, PageQuery, RequestModel, ResponseModel, SearchQuery
from belltower.text import normalize_line

MAX_NAME_LENGTH = 120
MAX_EMAIL_LENGTH = 254
# ASCII only, as in a school sign-in, which an imported address has to match.
EMAIL_PATTERN = re.compile(
    r"[A-Za-z0-9_'+%&=-]+(\.[A-Za-z0-9_'+%&=-]+)*@([A-Za-z0-9-]+\.)+[A-Za-z][A-Za-z0-9-]+"
)


def is_email_address(text: str) -> bool:
    return len(text) <= MAX_EMAIL_LENGTH and EMAIL_PATTERN.fullmatch(text) is not None


def _normalize_email(email: str) -> str:
    if not is_email_address(email):
        raise ValueError("email is not a valid ASCII e-mail address")
    return email.lower()


def _normalize_name(name: str) -> str:
    if not (normalized_name := normalize_line(name)):
        raise ValueError("name has only control characters")
    return normalized_name


UserName = Annotated[
    str, Field(min_length=1, max_length=MAX_NAME_LENGTH), AfterValidator(_normalize_name)
]
EmailAddress = Annotated[str, Field(max_length=MAX_EMAIL_LENGTH), AfterValidator(_normalize_email)]


class AccountState(StrEnum):
    SIGNED_IN = "signed_in"
    NOT_SIGNED_IN = "not_signed_in"
    DEACTIVATED = "deactivated"


class UserListQuery(PageQuery):
    q: SearchQuery = ""
    role: Role | None = None
    state: AccountState | None = None
    is_admin: bool | None = None


class UserCreate(RequestModel):
    name: UserName
    email: EmailAddress
    role: Role


class UserUpdate(RequestModel):
    """An absent or null field keeps its value."""

    name: UserName | None = None
    email: EmailAddress | None = None
    role: Role | None = None
    is_admin: StrictBool | None = None
    is_active: StrictBool | None = None


class UserDetail(ResponseModel):
    id: UUID
    name: str
    email: str | None
    role: Role
    is_admin: bool
    state: AccountState
    has_school_account: bool
    sign_in_code_expires_at: datetime | None


class UserPage(Page[UserDetail]):
    total_count: int
