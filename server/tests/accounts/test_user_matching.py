from tests.support.assertions import get_error
from tests.support.sign_in import build_google_claims

EMAIL = "maya@northfield.example"


def test_imported_user_keeps_their_role_and_name(sign_in_flow, factory):
    teacher = factory.create_user("staff", email=EMAIL, name="Ms Okafor")

    me = sign_in_flow.get_me(sign_in_flow.sign_in()).json

    assert (me["id"], me["role"], me["name"]) == (str(teacher.id), "staff", "Ms Okafor")


def test_user_without_a_real_name_takes_the_providers(sign_in_flow, factory):
    factory.create_user("staff", email=EMAIL, name="maya")

    assert sign_in_flow.get_me(sign_in_flow.sign_in()).json["name"] == "Maya Okafor"


def test_linked_user_is_found_after_an_address_change(sign_in_flow, factory):
    user = factory.create_user(sso_subject="subject-1")

    me = sign_in_flow.get_me(sign_in_flow.sign_in(subject="subject-1")).json

    assert (me["id"], me["email"]) == (str(user.id), EMAIL)


def test_new_account_with_a_reassigned_address_does_not_inherit_the_old_user(sign_in_flow, factory):
    admin = factory.create_user("staff", email=EMAIL, is_admin=True, sso_subject="subject-1")

    me = sign_in_flow.get_me(sign_in_flow.sign_in(subject="subject-2")).json

    assert me["id"] != str(admin.id)
    assert (me["role"], me["isAdmin"]) == ("student", False)


def test_user_of_another_school_with_the_same_subject_is_not_matched(sign_in_flow, other_factory):
    other_factory.create_user("staff", email=EMAIL, sso_subject="subject-1")

    me = sign_in_flow.get_me(sign_in_flow.sign_in(subject="subject-1")).json

    assert (me["role"], me["school"]["id"]) == ("student", str(sign_in_flow.school.id))


def test_deactivated_user_is_refused(sign_in_flow, factory):
    factory.create_user(email=EMAIL, is_active=False)

    assert get_error(sign_in_flow.sign_in()) == (403, "account_deactivated")


def test_entra_school_signs_in_by_tenant_and_preferred_username(sign_in_flow, store):
    store.update(
        sign_in_flow.school, sso_org_claim="tid", sso_org_id="tenant-1", default_role="attendee"
    )
    claims = build_google_claims(
        "other@northfield.example", tid="tenant-1", preferred_username=EMAIL
    )

    me = sign_in_flow.get_me(sign_in_flow.sign_in(claims)).json

    assert (me["email"], me["role"]) == (EMAIL, "attendee")
