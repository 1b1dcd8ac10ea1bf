from datetime import timedelta

from belltower.clock import get_current_time
from belltower.models.audit_entry import AuditEntry
from tests.support.assertions import get_error
from tests.support.chat import create_message, create_registered_client
from tests.support.personal_data import EMAIL, MESSAGE_TEXT, NAME, PUSH_TOKEN


def test_export_has_the_account_and_its_devices(user_history):
    export = user_history.client.get("/me/export").json

    assert (export["account"]["name"], export["account"]["email"]) == (NAME, EMAIL)
    assert [device["pushToken"] for device in export["devices"]] == [PUSH_TOKEN]


def test_export_has_registrations_scans_and_certificates(user_history):
    export = user_history.client.get("/me/export").json

    (registration,) = export["registrations"]
    assert (registration["event"], registration["sessions"]) == (
        "Spring Concert",
        ["Session at 10:00"],
    )
    assert [scan["outcome"] for scan in export["ticketScans"]] == ["checked_in"]
    assert [item["verifyCode"] for item in export["certificates"]] == ["VERIFYCODE"]


def test_export_has_chat_messages_and_reports(user_history):
    export = user_history.client.get("/me/export").json

    assert [message["text"] for message in export["chatMessages"]] == [MESSAGE_TEXT]
    assert [report["reason"] for report in export["reportsMade"]] == ["spam"]


def test_staff_export_has_their_scans_but_no_attendee(user_history, staff_client):
    response = staff_client.get("/me/export")

    assert len(response.json["scansMade"]) == 1
    assert [text for text in (NAME, EMAIL, MESSAGE_TEXT) if text in response.text] == []


def test_export_of_a_new_user_has_no_rows_of_others(user_history, student_client):
    export = student_client.get("/me/export").json

    filled_sections = {name for name, value in export.items() if value}
    assert filled_sections == {"exportedAt", "account", "devices", "auditEntries"}


def test_export_is_an_audited_download(student_client, store):
    response = student_client.get("/me/export")

    assert response.headers["Content-Disposition"] == "attachment; filename=my-belltower-data.json"
    assert store.count_rows(AuditEntry, action="personal_data_exported") == 1


def test_sixth_export_in_an_hour_is_rate_limited(student_client, time_machine):
    time_machine.move_to(get_current_time())
    for _ in range(5):
        student_client.get("/me/export")
        time_machine.shift(timedelta(minutes=10))

    assert get_error(student_client.get("/me/export")) == (429, "rate_limited")


def test_export_does_not_reveal_a_dismissed_report(factory, student_client, staff_client):
    event = factory.create_event()
    author_client = create_registered_client(factory, event)
    message = create_message(factory, event, author_client.user)
    student_client.post(f"/messages/{message.id}/reports", json={"reason": "bullying"})
    (report,) = staff_client.get("/message-reports").json["items"]
    staff_client.post(f"/message-reports/{report['id']}/dismiss")

    entries = author_client.get("/me/export").json["auditEntries"]

    assert [entry["action"] for entry in entries] == ["personal_data_exported"]
