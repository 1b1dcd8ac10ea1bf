import pytest

from belltower.errors import ConflictError
from belltower.models.audit_entry import AuditEntry
from tests.support.assertions import get_error
from tests.support.chat import create_message, get_texts, list_messages


@pytest.fixture
def message(factory, event, registered_client):
    return create_message(factory, event, registered_client.user, "Rude words")


def report_message(client, message):
    return client.post(f"/messages/{message.id}/reports", json={"reason": "bullying"})


def list_reports(client):
    return client.get("/message-reports").json["items"]


def test_hidden_text_is_visible_to_admins_only(event, message, staff_client, admin_client):
    staff_client.post(f"/messages/{message.id}/hide")

    assert list_messages(staff_client, event) == []
    assert get_texts(list_messages(staff_client, event, afterSequence=1)) == [""]
    assert get_texts(list_messages(admin_client, event)) == ["Rude words"]


def test_hiding_twice_writes_one_audit_entry(store, message, staff_client):
    for _ in range(2):
        staff_client.post(f"/messages/{message.id}/hide")

    (entry,) = store.list_rows(AuditEntry)
    assert (entry.action, entry.subject_user_id) == ("message_hidden", message.author_id)


def test_muted_user_cannot_post(factory, event, registered_client, staff_client):
    staff_client.put(f"/channels/{event.id}/mutes/{registered_client.user.id}")

    with pytest.raises(ConflictError, match="muted"):
        create_message(factory, event, registered_client.user)


def test_only_staff_see_who_is_muted(event, registered_client, student_client, staff_client):
    staff_client.put(f"/channels/{event.id}/mutes/{registered_client.user.id}")

    assert staff_client.get(f"/channels/{event.id}").json["mutedUsers"][0]["name"] == "Maya Okafor"
    assert student_client.get(f"/channels/{event.id}").json["mutedUsers"] == []


def test_unmuting_restores_posting(event, registered_client, staff_client):
    path = f"/channels/{event.id}/mutes/{registered_client.user.id}"
    staff_client.put(path)

    staff_client.delete(path)

    assert registered_client.get(f"/channels/{event.id}").json["readOnlyReason"] is None


def test_staff_cannot_be_muted(event, staff_client, admin_client):
    response = staff_client.put(f"/channels/{event.id}/mutes/{admin_client.user.id}")

    assert get_error(response) == (409, "cannot_mute_staff")


def test_repeated_report_is_listed_and_pushed_once(
    message, student_client, staff_client, push_sender
):
    for _ in range(2):
        report_message(student_client, message)

    assert [report["message"]["text"] for report in list_reports(staff_client)] == ["Rude words"]
    assert [push.user_id for push in push_sender.pushes] == [staff_client.user.id]


def test_report_about_staff_goes_only_to_other_admins(
    factory, event, student_client, staff_client, admin_client, push_sender
):
    author_client = factory.create_client(role="staff", is_admin=True)

    report_message(student_client, create_message(factory, event, author_client.user))

    clients = (author_client, staff_client, admin_client)
    assert [len(list_reports(client)) for client in clients] == [0, 0, 1]
    assert [push.user_id for push in push_sender.pushes] == [admin_client.user.id]


def test_author_cannot_close_a_report_about_themselves(
    factory, event, student_client, staff_client, admin_client
):
    message = create_message(factory, event, staff_client.user)
    report_message(student_client, message)
    (report,) = list_reports(admin_client)

    response = staff_client.post(f"/message-reports/{report['id']}/dismiss")
    staff_client.post(f"/messages/{message.id}/hide")

    assert (response.status_code, len(list_reports(admin_client))) == (404, 1)


def test_hiding_closes_the_reports(message, student_client, staff_client):
    report_message(student_client, message)

    staff_client.post(f"/messages/{message.id}/hide")

    assert list_reports(staff_client) == []


def test_dismissing_closes_every_report_of_the_message(factory, message, staff_client):
    for _ in range(2):
        report_message(factory.create_client(), message)

    staff_client.post(f"/message-reports/{list_reports(staff_client)[0]['id']}/dismiss")

    assert list_reports(staff_client) == []


def test_reporter_is_told_when_no_admin_can_review(factory, event, student_client, admin_client):
    factory.create_user("staff", is_admin=True, is_active=False)

    report_message(student_client, create_message(factory, event, admin_client.user))

    (notification,) = student_client.get("/notifications").json["items"]
    assert notification["title"] == "Please also tell an adult"


def test_report_about_the_only_admin_waits_for_a_second_admin(
    factory, event, student_client, admin_client
):
    report_message(student_client, create_message(factory, event, admin_client.user))

    assert len(list_reports(factory.create_client(role="staff", is_admin=True))) == 1
