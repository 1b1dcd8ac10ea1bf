"""Which accounts and addresses belong to a school."""

from collections.abc import Mapping
from dataclasses import dataclass

from belltower.models.enums import Role
from belltower.models.school import School
from belltower.schemas.users import MAX_NAME_LENGTH
from belltower.text import normalize_line

ENTRA_ORG_CLAIM = "tid"
SCHOOL_ACCOUNT_ROLES = (Role.STAFF, Role.STUDENT)

Claims = Mapping[str, object]


@dataclass(frozen=True)
class MemberIdentity:
    subject: str
    email: str
    name: str


def get_member_identity(school: School, claims: Claims) -> MemberIdentity | None:
    """Return None unless both the organization claim and the e-mail domain are the school's."""
    if _get_text(claims, school.sso_org_claim).lower() != school.sso_org_id.lower():
        return None
    is_entra = school.sso_org_claim == ENTRA_ORG_CLAIM
    email = _get_entra_address(claims) if is_entra else _get_verified_address(claims)
    local_part, _, domain = email.partition("@")
    # Some non-ASCII letters, such as the Kelvin sign, have an ASCII lower case.
    if not (local_part and email.isascii() and domain.lower() in school.allowed_domains):
        return None
    name = normalize_line(_get_text(claims, "name"))[:MAX_NAME_LENGTH]
    return MemberIdentity(str(claims["sub"]), email.lower(), name or local_part.lower())


def is_email_allowed(school: School, email: str, role: Role) -> bool:
    """Staff and students can sign in only with an address in the school's domains."""
    return role not in SCHOOL_ACCOUNT_ROLES or email.partition("@")[2] in school.allowed_domains


def _get_text(claims: Claims, claim_name: str) -> str:
    value = claims.get(claim_name)
    return value if isinstance(value, str) else ""


def _get_verified_address(claims: Claims) -> str:
    return _get_text(claims, "email") if claims.get("email_verified") is True else ""


def _get_entra_address(claims: Claims) -> str:
    """Entra does not verify `email`, and gives guests the host tenant's `tid`."""
    address = _get_text(claims, "preferred_username")
    is_guest = (
        claims.get("idp", claims["iss"]) != claims["iss"]
        or claims.get("acct") in (1, "1")
        or "#EXT#" in address.upper()
    )
    return "" if is_guest else address
