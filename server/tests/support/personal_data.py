from types import SimpleNamespace

from belltower.services.accounts.sign_in_codes import issue_sign_in_codes
from tests.support.chat import create_message
from tests.support.scans import build_scan, get_event_time, sync_scans

NAME = "Zuzanna Wojcik"
EMAIL = "zuzanna.wojcik@northfield.example"
SSO_SUBJECT = "subject-of-the-requester"
PUSH_TOKEN = "push-token-of-the-requester"
MESSAGE_TEXT = "Can my sister come too?"


def create_user_history(factory, staff_client, time_machine):
    """Create a parent who has used every feature that stores personal data."""
    client = factory.create_client(role="parent", name=NAME, email=EMAIL, sso_subject=SSO_SUBJECT)
    event = factory.create_event(title="Spring Concert")
    registration = factory.create_registration(event, client.user)
    assert client.put("/me/push-token", json={"token": PUSH_TOKEN}).status_code == 204
    create_message(factory, event, client.user, MESSAGE_TEXT)
    announcement = create_message(factory, event, staff_client.user, is_announcement=True)
    assert (
        client.post(f"/messages/{announcement.id}/reports", json={"reason": "spam"}).status_code
        < 300
    )
    time_machine.move_to(get_event_time(event, 1))
    sync_scans(staff_client, build_scan(event, registration))
    factory.create_certificate(registration, verify_code="VERIFYCODE")
    with factory.begin_transaction():
        issue_sign_in_codes([client.user])
    return SimpleNamespace(client=client, user=client.user, event=event, registration=registration)
