import pytest

from belltower.models.enums import NotificationKind
from belltower.models.notification import Notification
from belltower.services.notification.notifications import notify_users
from tests.support.assertions import assert_seat_invariants, get_error


@pytest.fixture(params=["patch", "import"])
def change_role(request, update_user, upload_file):
    """Both ways to change a role must have the same consequences."""
    if request.param == "patch":
        return lambda user, role: update_user(user, role=role)
    return lambda user, role: upload_file(
        "/users/import", f"name,email,role\n{user.name},{user.email},{role}"
    )


def test_role_change_revokes_sessions(student_client, change_role):
    change_role(student_client.user, "staff")

    assert student_client.get("/me").status_code == 401


def test_role_change_revokes_sign_in_code(factory, change_role, issue_code, redeem_code):
    user = factory.create_user("parent")
    code = issue_code(user).json["signInCode"]

    change_role(user, "attendee")

    assert get_error(redeem_code(code)) == (403, "invalid_sign_in_code")


def test_role_change_releases_seat_at_hidden_event(factory, store, change_role):
    event = factory.create_event(capacity=1, audience_roles=["student"])
    user = factory.create_user()
    registrations = [factory.create_registration(event, user), factory.create_registration(event)]

    change_role(user, "parent")

    assert [store.reload(row).status for row in registrations] == ["cancelled", "registered"]
    assert store.count_rows(Notification, user_id=user.id, kind="cancellation") == 1
    assert_seat_invariants(store, event.id)


@pytest.mark.parametrize("role", ["parent", "staff"])
def test_role_change_keeps_seat_at_visible_event(factory, store, change_role, role):
    user = factory.create_user()
    event = factory.create_event(audience_roles=["student", "parent"])
    registration = factory.create_registration(event, user)

    change_role(user, role)

    assert store.reload(registration).status == "registered"


def test_former_staff_lose_staff_notifications(factory, store, change_role):
    user = factory.create_user("staff")
    with factory.begin_transaction():
        notify_users([user.id], NotificationKind.MESSAGE_REPORT, "Reported", "Text", None)

    change_role(user, "student")

    assert store.count_rows(Notification, user_id=user.id) == 0


def test_personal_address_cannot_become_staff(factory, store, change_role):
    user = factory.create_user("parent", email="dana@mail.example")

    change_role(user, "staff")

    assert store.reload(user).role == "parent"


def test_role_change_is_audited(factory, admin_client, change_role, read_audit_log):
    change_role(factory.create_user(name="Maya Okafor"), "staff")

    expected = f"{admin_client.user.name} changed the role of Maya Okafor from student to staff."
    assert expected in read_audit_log()


def test_import_does_not_promote_user_whose_role_also_changes(factory, store, upload_file):
    event = factory.create_event(capacity=1, audience_roles=["student"])
    users = [factory.create_user(), factory.create_user()]
    for user in users:
        factory.create_registration(event, user)

    upload_file(
        "/users/import", "name,email,role\n" + "".join(f"A,{u.email},parent\n" for u in users)
    )

    assert store.count_rows(Notification, kind="promotion") == 0
    assert store.reload(event).taken_seat_count == 0
