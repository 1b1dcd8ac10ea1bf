from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime, timedelta

import pytest

from belltower.clock import get_current_time
from belltower.models.audit_entry import AuditEntry
from belltower.models.notification import Notification
from belltower.services.accounts.deletion_reminders import remind_admins_of_deletion_requests
from tests.support.assertions import get_error


def create_requester(factory, days_ago=0, **values):
    requested_at = get_current_time() - timedelta(days=days_ago)
    return factory.create_user(deletion_requested_at=requested_at, **values)


def confirm_request(client, user):
    return client.post(f"/deletion-requests/{user.id}/confirm")


def run_reminder_job(app):
    with app.app_context():
        remind_admins_of_deletion_requests()


def test_requester_sees_the_request_and_its_due_time(student_client):
    request = student_client.post("/deletion-requests").json

    me = student_client.get("/me").json
    assert me["deletionRequestedAt"] == request["requestedAt"]
    assert me["deletionDueAt"] == request["dueAt"]


def test_repeated_request_changes_nothing(student_client, admin_client, store):
    first_request = student_client.post("/deletion-requests").json

    assert student_client.post("/deletion-requests").json == first_request
    assert store.count_rows(Notification, user_id=admin_client.user.id) == 1


def test_withdrawn_request_cannot_be_confirmed(student_client, staff_client):
    request_id = student_client.post("/deletion-requests").json["id"]

    assert student_client.delete(f"/deletion-requests/{request_id}").status_code == 204
    assert get_error(confirm_request(staff_client, student_client.user)) == (404, "not_found")


def test_only_the_requester_can_withdraw(factory, admin_client):
    response = admin_client.delete(f"/deletion-requests/{create_requester(factory).id}")

    assert get_error(response) == (404, "not_found")


def test_sixth_request_in_a_day_is_rate_limited(student_client):
    for _ in range(5):
        request_id = student_client.post("/deletion-requests").json["id"]
        student_client.delete(f"/deletion-requests/{request_id}")

    assert get_error(student_client.post("/deletion-requests")) == (429, "rate_limited")


def test_staff_list_shows_days_left_oldest_first(factory, other_factory, time_machine):
    time_machine.move_to(datetime(2027, 2, 10, 17, tzinfo=UTC))
    create_requester(factory, days_ago=10)
    create_requester(factory, days_ago=33)
    create_requester(other_factory)

    items = factory.create_client(role="staff").get("/deletion-requests").json["items"]

    assert [(item["status"], item["daysLeft"]) for item in items] == [
        ("overdue", -3),
        ("pending", 20),
    ]


def test_confirmed_request_leaves_the_list(factory, staff_client):
    assert confirm_request(staff_client, create_requester(factory)).json["status"] == "confirmed"
    assert staff_client.get("/deletion-requests").json["items"] == []


def test_repeated_confirmation_is_audited_once(factory, staff_client, store):
    requester = create_requester(factory)
    confirm_request(staff_client, requester)

    assert confirm_request(staff_client, requester).status_code == 200
    (entry,) = store.list_rows(AuditEntry, action="deletion_confirmed")
    assert (entry.actor_id, entry.subject_user_id) == (staff_client.user.id, requester.id)


def test_staff_cannot_confirm_their_own_request(staff_client):
    staff_client.post("/deletion-requests")

    response = confirm_request(staff_client, staff_client.user)

    assert get_error(response) == (403, "own_deletion_request")


def test_last_admin_cannot_request_deletion(admin_client):
    assert get_error(admin_client.post("/deletion-requests")) == (409, "last_admin")


def test_requester_who_became_the_last_admin_is_not_deleted(factory, staff_client):
    admin = create_requester(factory, role="staff", is_admin=True)

    assert get_error(confirm_request(staff_client, admin)) == (409, "last_admin")


def test_concurrent_confirmations_leave_one_admin(factory):
    admins = [create_requester(factory, role="staff", is_admin=True) for _ in range(2)]
    clients = [factory.create_client(role="staff") for _ in admins]

    with ThreadPoolExecutor(2) as executor:
        responses = list(executor.map(confirm_request, clients, admins))

    assert sorted(response.status_code for response in responses) == [200, 409]


@pytest.mark.parametrize(
    ("days_ago", "expected_titles"),
    [(6, []), (7, ["Data deletion reminder"]), (31, ["Data deletion is overdue"])],
)
def test_admins_get_one_reminder_when_it_is_due(
    app, factory, admin_client, store, days_ago, expected_titles
):
    create_requester(factory, days_ago)
    create_requester(factory, days_ago)

    run_reminder_job(app)
    run_reminder_job(app)

    notifications = store.list_rows(Notification, user_id=admin_client.user.id)
    assert [notification.title for notification in notifications] == expected_titles


def test_overdue_request_is_reminded_daily(app, factory, admin_client, store, time_machine):
    create_requester(factory, days_ago=31)
    run_reminder_job(app)
    time_machine.move_to(get_current_time() + timedelta(days=1))

    run_reminder_job(app)

    assert store.count_rows(Notification, user_id=admin_client.user.id) == 2


def test_reminder_counts_every_open_request(app, factory, admin_client, store):
    create_requester(factory, days_ago=7)
    create_requester(factory, days_ago=1)

    run_reminder_job(app)

    (notification,) = store.list_rows(Notification, user_id=admin_client.user.id)
    assert notification.body.startswith("2 requests are waiting")
