import re

import pytest

from belltower.services.administration import sign_in_code_issuing
from tests.documents.pdf_inspection import extract_page_texts
from tests.support.assertions import get_error


@pytest.fixture
def print_slips(admin_client):
    def get_slip_text(**body):
        return " ".join(extract_page_texts(admin_client.post("/sign-in-slips", json=body).data))

    return get_slip_text


def find_codes(text):
    return re.findall(r"\b\w{4}-\w{4}-\w{4}\b", text)


def test_issued_code_signs_in(factory, issue_code, redeem_code):
    code = issue_code(factory.create_user("parent")).json["signInCode"]

    assert redeem_code(code).status_code == 200


def test_new_code_replaces_earlier_code(factory, issue_code, redeem_code):
    user = factory.create_user("parent")
    earlier_code = issue_code(user).json["signInCode"]

    issue_code(user)

    assert redeem_code(earlier_code).status_code == 403


@pytest.mark.parametrize("role", ["staff", "student"])
def test_school_roles_get_no_code(factory, issue_code, role):
    assert get_error(issue_code(factory.create_user(role))) == (409, "sign_in_code_not_allowed")


def test_user_shows_expiry_of_unused_code(factory, admin_client, issue_code):
    user = factory.create_user("parent")

    expires_at = issue_code(user).json["expiresAt"]

    assert admin_client.get(f"/users/{user.id}").json["signInCodeExpiresAt"] == expires_at


def test_reactivation_does_not_restore_code(factory, issue_code, update_user, redeem_code):
    user = factory.create_user("parent")
    code = issue_code(user).json["signInCode"]

    update_user(user, isActive=False)
    update_user(user, isActive=True)

    assert redeem_code(code).status_code == 403


def test_slips_cover_only_users_who_need_a_code(factory, other_factory, issue_code, print_slips):
    factory.create_user("parent", name="Parent Alpha")
    factory.create_user("attendee", name="Parent Beta")
    issue_code(factory.create_user("parent", name="Parent Coded"))
    factory.create_client(role="parent", name="Parent Signed")
    factory.create_user("parent", name="Parent Inactive", is_active=False)
    factory.create_user("student", name="Parent Student")
    other_factory.create_user("parent", name="Parent Foreign")

    assert re.findall(r"Parent (\w+)", print_slips()) == ["Alpha", "Beta"]


def test_printed_code_signs_in(factory, print_slips, redeem_code):
    factory.create_user("parent")

    [code] = find_codes(print_slips())

    assert redeem_code(code).status_code == 200


def test_lost_slips_can_be_replaced(factory, print_slips, redeem_code):
    factory.create_user("parent")
    [lost_code] = find_codes(print_slips())

    [new_code] = find_codes(print_slips(replaceExistingCodes=True))

    assert [redeem_code(code).status_code for code in (lost_code, new_code)] == [403, 200]


def test_second_printing_continues_past_the_limit(factory, print_slips, monkeypatch):
    monkeypatch.setattr(sign_in_code_issuing, "MAX_SLIP_COUNT", 2)
    for name in ("Alpha", "Beta", "Gamma"):
        factory.create_user("parent", name=f"Parent {name}")

    print_slips()

    assert re.findall(r"Parent (\w+)", print_slips()) == ["Gamma"]


def test_printing_without_recipients_is_refused(admin_client):
    assert get_error(admin_client.post("/sign-in-slips", json={})) == (409, "no_recipients")


def test_counts_separate_users_with_a_code(factory, admin_client, issue_code):
    users = [factory.create_user("parent") for _ in range(3)]
    issue_code(users[0])

    counts = admin_client.get("/sign-in-slips/counts").json

    assert (counts["withoutCodeCount"], counts["withCodeCount"]) == (2, 1)
