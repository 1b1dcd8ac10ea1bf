import pytest

from belltower.models.school import School
from belltower.services.accounts.membership import get_member_identity
from tests.support.sign_in import build_google_claims

DOMAINS = ["northfield.example", "kids.example"]
GOOGLE_SCHOOL = School(allowed_domains=DOMAINS, sso_org_claim="hd", sso_org_id=DOMAINS[0])
ENTRA_SCHOOL = School(allowed_domains=DOMAINS, sso_org_claim="tid", sso_org_id="tenant-1")
ENTRA_CLAIMS = {
    "iss": "https://login.microsoftonline.com/tenant-1/v2.0",
    "sub": "1",
    "tid": "tenant-1",
    "preferred_username": "Maya@Northfield.example",
}


def get_google_identity(**claims):
    return get_member_identity(GOOGLE_SCHOOL, build_google_claims(sub="1", **claims))


def test_google_address_matches_in_any_letter_case():
    assert get_google_identity(email="Maya@NORTHFIELD.example").email == "maya@northfield.example"


@pytest.mark.parametrize(
    "claims",
    [
        {"hd": None},
        {"hd": "riverside.example"},
        {"email_verified": False},
        {"email_verified": "false"},
        {"email": None},
        {"email": "@northfield.example"},
        {"email": "maya@mail.northfield.example"},
        {"email": "maya@notnorthfield.example"},
        {"email": "maya@northfield.example@other.example"},
        {"email": "maya@\N{KELVIN SIGN}ids.example"},
    ],
)
def test_google_account_outside_the_school_is_no_member(claims):
    assert get_google_identity(**claims) is None


def test_missing_name_falls_back_to_the_local_part():
    assert get_google_identity(name=None).name == "maya"


def test_entra_address_is_the_preferred_username():
    claims = ENTRA_CLAIMS | {"email": "principal@northfield.example", "acct": 0}

    assert get_member_identity(ENTRA_SCHOOL, claims).email == "maya@northfield.example"


@pytest.mark.parametrize(
    "claims",
    [
        {"tid": "tenant-2"},
        {"preferred_username": None, "email": "maya@northfield.example", "email_verified": True},
        {"idp": "live.com"},
        {"acct": 1},
        {"preferred_username": "tom_other.example#EXT#@northfield.example"},
    ],
)
def test_entra_guest_or_outsider_is_no_member(claims):
    assert get_member_identity(ENTRA_SCHOOL, ENTRA_CLAIMS | claims) is None


def test_control_characters_are_removed_from_the_name():
    assert get_google_identity(name="Ma\x00ya\t\u202eOkafor").name == "Maya Okafor"
