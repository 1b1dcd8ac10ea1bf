from concurrent.futures import ThreadPoolExecutor

import pytest

from belltower.clock import get_current_time
from belltower.models.certificate import Certificate
from belltower.models.enums import CertificateType
from belltower.models.notification import Notification
from tests.support.assertions import get_error, record_queries
from tests.support.scans import build_undo, get_event_time, sync_scans


def issue_certificates(client, event):
    return client.post(f"/events/{event.id}/certificates")


def summarize_result(response):
    reasons = [entry["reason"] for entry in response.json["skippedRegistrations"]]
    return response.json["issuedCount"], reasons


@pytest.mark.parametrize(
    ("certificate_type", "status", "is_marked_complete", "expected"),
    [
        ("participation", "checked_in", False, (1, [])),
        ("participation", "registered", False, (0, ["not_checked_in"])),
        ("participation", "no_show", False, (0, ["not_checked_in"])),
        ("participation", "cancelled", False, (0, [])),
        ("completion", "checked_in", True, (1, [])),
        ("completion", "checked_in", False, (0, ["not_marked_complete"])),
        ("completion", "no_show", True, (0, ["not_checked_in"])),
    ],
)
def test_certificate_needs_a_checkin_and_its_types_mark(
    factory, staff_client, certificate_type, status, is_marked_complete, expected
):
    event = factory.create_event(certificate_type=CertificateType(certificate_type))
    factory.create_registration(event, status=status, is_marked_complete=is_marked_complete)

    assert summarize_result(issue_certificates(staff_client, event)) == expected


def test_repeat_issues_only_missing_certificates(factory, staff_client, event, certificate):
    factory.create_registration(event, status="checked_in")

    assert summarize_result(issue_certificates(staff_client, event)) == (1, ["already_issued"])


def test_unprintable_name_is_reported(factory, staff_client, event):
    user = factory.create_user(name="សុខា")
    registration = factory.create_registration(event, user, status="checked_in")

    assert issue_certificates(staff_client, event).json["skippedRegistrations"] == [
        {"registrationId": str(registration.id), "name": "សុខា", "reason": "unprintable_name"}
    ]


def test_deleted_account_is_skipped(store, staff_client, holder_client, event, registration):
    store.update(holder_client.user, deleted_at=get_current_time(), is_active=False)

    assert summarize_result(issue_certificates(staff_client, event)) == (0, ["account_deleted"])


def test_only_new_holders_get_a_push(factory, staff_client, event, registration, push_sender):
    factory.create_registration(event)

    issue_certificates(staff_client, event)
    issue_certificates(staff_client, event)

    assert [(push.user_id, push.title) for push in push_sender.pushes] == [
        (registration.user_id, "Your certificate is ready")
    ]


@pytest.mark.parametrize(
    ("values", "expected_code"),
    [
        ({"certificate_type": "none"}, "no_certificate_type"),
        ({"status": "draft"}, "event_not_published"),
        ({"status": "cancelled"}, "event_not_published"),
    ],
)
def test_event_without_certificates_is_refused(store, staff_client, event, values, expected_code):
    store.update(event, **values)

    assert get_error(issue_certificates(staff_client, event)) == (409, expected_code)


def test_student_cannot_issue(student_client, event):
    assert get_error(issue_certificates(student_client, event)) == (403, "forbidden")


def test_disabled_feature_refuses_issuing(factory, store, staff_client, event):
    store.update(factory.school, features=[])

    assert get_error(issue_certificates(staff_client, event)) == (403, "feature_disabled")


def test_query_count_does_not_grow_with_attendees(factory, staff_client, event, registration):
    with record_queries() as one_attendee_queries:
        issue_certificates(staff_client, event)
    for _ in range(12):
        factory.create_registration(event, status="checked_in")

    with record_queries() as queries:
        issue_certificates(staff_client, event)

    assert len(queries) == len(one_attendee_queries)


def test_concurrent_staff_issue_each_certificate_once(factory, store, event):
    for _ in range(10):
        factory.create_registration(event, status="checked_in")
    clients = [factory.create_client(role="staff") for _ in range(4)]

    with ThreadPoolExecutor() as executor:
        responses = list(executor.map(lambda client: issue_certificates(client, event), clients))

    assert sorted(response.json["issuedCount"] for response in responses) == [0, 0, 0, 10]
    assert (store.count_rows(Certificate), store.count_rows(Notification)) == (10, 10)


def test_concurrent_undo_leaves_no_certificate(factory, store, event, staff_client, time_machine):
    time_machine.move_to(get_event_time(event, 50).timestamp(), tick=False)
    scanning_client = factory.create_client(role="staff")

    with ThreadPoolExecutor() as executor:
        for _ in range(8):
            registration = factory.create_registration(event, status="checked_in")
            undo = build_undo(event, registration, 40)
            undo_future = executor.submit(sync_scans, scanning_client, undo)
            assert issue_certificates(staff_client, event).status_code == 200
            undo_future.result()

    assert store.count_rows(Certificate) == 0


def test_cancelling_the_event_revokes_certificates(store, staff_client, event, certificate):
    response = staff_client.post(f"/events/{event.id}/cancel", json={"reason": "Snow"})

    assert (response.status_code, store.count_rows(Certificate)) == (200, 0)
