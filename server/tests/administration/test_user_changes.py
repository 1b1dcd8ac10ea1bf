from concurrent.futures import ThreadPoolExecutor

import pytest

from belltower.clock import get_current_time
from belltower.models.audit_entry import AuditEntry
from belltower.models.user import User
from tests.support.assertions import assert_seat_invariants, get_error

PARENT_BODY = {"name": "Dana Okafor", "email": "Dana@Mail.example", "role": "parent"}


def test_create_parent_with_personal_address(admin_client):
    response = admin_client.post("/users", json=PARENT_BODY)

    assert response.status_code == 201
    assert (response.json["email"], response.json["state"]) == (
        "dana@mail.example",
        "not_signed_in",
    )


def test_repeated_create_names_the_existing_user(admin_client):
    user_id = admin_client.post("/users", json=PARENT_BODY).json["id"]

    response = admin_client.post("/users", json=PARENT_BODY)

    assert get_error(response) == (409, "duplicate_email")
    assert response.json["details"] == {"existingId": user_id}


@pytest.mark.parametrize("role", ["staff", "student"])
def test_create_school_role_needs_school_address(admin_client, role):
    response = admin_client.post("/users", json=PARENT_BODY | {"role": role})

    assert get_error(response) == (409, "email_outside_school")


@pytest.mark.parametrize("email", ["dana", "a@b", "a b@mail.example", "\u212aim@mail.example"])
def test_create_rejects_invalid_email(admin_client, email):
    assert admin_client.post("/users", json=PARENT_BODY | {"email": email}).status_code == 422


def test_edit_corrects_name_and_email(factory, update_user):
    user = update_user(factory.create_user("parent"), name="Dana O", email="d@mail.example").json

    assert (user["name"], user["email"]) == ("Dana O", "d@mail.example")


def test_email_of_linked_school_account_is_fixed(factory, update_user):
    response = update_user(factory.create_user(sso_subject="s"), email="new@northfield.example")

    assert get_error(response) == (409, "email_managed_by_school")


def test_admin_flag_needs_staff_role(factory, update_user):
    response = update_user(factory.create_user(), isAdmin=True)

    assert get_error(response) == (409, "admin_must_be_staff")


def test_granted_admin_flag_applies_to_open_session(staff_client, update_user):
    update_user(staff_client.user, isAdmin=True)

    assert staff_client.get("/users").status_code == 200


@pytest.mark.parametrize("values", [{"isAdmin": False}, {"role": "parent"}, {"isActive": False}])
def test_loss_of_privilege_revokes_sessions(factory, update_user, values):
    client = factory.create_client(role="staff", is_admin=True)

    assert update_user(client.user, **values).status_code == 200
    assert client.get("/me").status_code == 401


@pytest.mark.parametrize("values", [{"isAdmin": False}, {"role": "parent"}, {"isActive": False}])
def test_last_active_admin_is_protected(factory, admin_client, update_user, values):
    factory.create_user("staff", is_admin=True, is_active=False)

    assert get_error(update_user(admin_client.user, **values)) == (409, "last_admin")


def test_admins_demoting_each_other_concurrently_leave_one(factory, store):
    first, second = (factory.create_client(role="staff", is_admin=True) for _ in range(2))

    with ThreadPoolExecutor() as executor:
        for client, target in ((first, second), (second, first)):
            executor.submit(client.patch, f"/users/{target.user.id}", json={"isAdmin": False})

    assert store.count_rows(User, is_admin=True) == 1


def test_deactivation_gives_seat_to_waitlist(factory, store, update_user):
    event, user = factory.create_event(capacity=1), factory.create_user()
    factory.create_registration(event, user)
    waitlisted = factory.create_registration(event)

    update_user(user, isActive=False)

    assert store.reload(waitlisted).status == "registered"
    assert_seat_invariants(store, event.id)


def test_reactivation_does_not_restore_sessions(student_client, update_user):
    update_user(student_client.user, isActive=False)

    assert update_user(student_client.user, isActive=True).json["state"] == "not_signed_in"
    assert student_client.get("/me").status_code == 401


def test_deleted_user_cannot_be_reactivated(factory, update_user):
    user = factory.create_user(is_active=False, deleted_at=get_current_time())

    assert get_error(update_user(user, isActive=True)) == (404, "not_found")


def test_update_without_change_has_no_effect(store, student_client, update_user):
    update_user(student_client.user, role="student", isActive=True, isAdmin=False)

    assert student_client.get("/me").status_code == 200
    assert store.count_rows(AuditEntry) == 0


def test_user_of_another_school_is_not_found(other_factory, update_user):
    assert get_error(update_user(other_factory.create_user(), role="staff")) == (404, "not_found")


def test_control_characters_are_removed_from_a_name(admin_client):
    response = admin_client.post("/users", json=PARENT_BODY | {"name": "Da\x1bna \u202eOkafor"})

    assert response.json["name"] == "Dana Okafor"


def test_name_of_only_control_characters_is_refused(admin_client):
    assert admin_client.post("/users", json=PARENT_BODY | {"name": "\x1b"}).status_code == 422
