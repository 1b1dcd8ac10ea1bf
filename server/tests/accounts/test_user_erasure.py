import pytest

from belltower.models.certificate import Certificate
from belltower.models.registration import Registration
from tests.support.assertions import assert_seat_invariants, get_error
from tests.support.chat import create_message
from tests.support.personal_data import EMAIL, MESSAGE_TEXT, NAME, PUSH_TOKEN, SSO_SUBJECT
from tests.support.sign_in import build_google_claims
from tests.support.table_search import find_text_in_tables


@pytest.fixture
def delete_user(staff_client):
    def delete_user(client):
        request_id = client.post("/deletion-requests").json["id"]
        assert staff_client.post(f"/deletion-requests/{request_id}/confirm").status_code == 200

    return delete_user


@pytest.mark.parametrize("text", [*NAME.split(), EMAIL, SSO_SUBJECT, PUSH_TOKEN, MESSAGE_TEXT])
def test_personal_data_is_in_no_column_of_any_table(user_history, delete_user, engine, text):
    assert find_text_in_tables(engine, text) != []

    delete_user(user_history.client)

    assert find_text_in_tables(engine, text) == []


def test_only_attendance_and_the_audit_log_refer_to_the_anonymous_user(
    user_history, delete_user, engine
):
    delete_user(user_history.client)

    assert find_text_in_tables(engine, str(user_history.user.id)) == [
        "audit_entry.subject_user_id",
        "registration.user_id",
        "user_account.id",
    ]


def test_certificates_are_revoked(user_history, delete_user, store):
    delete_user(user_history.client)

    assert store.count_rows(Certificate) == 0


def test_access_token_gets_401(student_client, delete_user):
    delete_user(student_client)

    assert student_client.get("/me").status_code == 401


def test_attendance_counts_are_unchanged(user_history, delete_user, store):
    delete_user(user_history.client)

    assert store.count_rows(Registration, status="checked_in") == 1
    assert store.reload(user_history.event).taken_seat_count == 1


def test_future_seat_goes_to_the_waitlist(factory, student_client, delete_user, store):
    event = factory.create_event(capacity=1)
    factory.create_registration(event, student_client.user)
    waitlisted_registration = factory.create_registration(event)

    delete_user(student_client)

    assert store.reload(waitlisted_registration).status == "registered"
    assert_seat_invariants(store, event.id)


def test_teachers_name_is_removed_from_slots_and_announcements(factory, delete_user, engine):
    teacher_client = factory.create_client(role="staff", name=NAME)
    slot = factory.build_session(host_name=NAME)
    event = factory.create_event([slot], created_by=teacher_client.user.id)
    factory.create_registration(event)
    create_message(factory, event, teacher_client.user, f"Ask for {NAME}", is_announcement=True)

    delete_user(teacher_client)

    assert find_text_in_tables(engine, NAME) == []


def test_namesake_host_in_another_school_is_kept(factory, other_factory, delete_user, store):
    event = other_factory.create_event([other_factory.build_session(host_name=NAME)])

    delete_user(factory.create_client(role="staff", name=NAME))

    assert store.reload(event.sessions[0]).host_name == NAME


def test_deleted_member_who_signs_in_again_is_a_new_user(factory, sign_in_flow, delete_user):
    client = factory.create_client(role="staff", email=EMAIL, sso_subject=SSO_SUBJECT)
    delete_user(client)

    me = sign_in_flow.get_me(sign_in_flow.sign_in(build_google_claims(EMAIL), SSO_SUBJECT)).json

    assert me["id"] != str(client.user.id)
    assert me["role"] == "student"


@pytest.mark.parametrize(("role", "host_name"), [("student", NAME), ("staff", NAME.upper())])
def test_host_name_is_replaced_for_any_role_and_letter_case(
    factory, delete_user, engine, role, host_name
):
    factory.create_event([factory.build_session(host_name=host_name)])

    delete_user(factory.create_client(role=role, name=NAME))

    assert find_text_in_tables(engine, NAME) == []


def test_host_name_of_a_remaining_teacher_is_kept(factory, delete_user, store):
    factory.create_user("staff", name=NAME)
    event = factory.create_event([factory.build_session(host_name=NAME)])

    delete_user(factory.create_client(role="staff", name=NAME))

    assert store.reload(event.sessions[0]).host_name == NAME


def test_editor_opened_before_the_deletion_cannot_restore_the_host_name(
    factory, delete_user, staff_client
):
    event = factory.create_event([factory.build_session(host_name=NAME)])
    opened_event = staff_client.get(f"/events/{event.id}").json
    delete_user(factory.create_client(role="staff", name=NAME))

    response = staff_client.patch(f"/events/{event.id}", json=opened_event)

    assert get_error(response) == (409, "version_conflict")
