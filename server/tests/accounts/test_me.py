from tests.support.assertions import get_error


def test_muted_kinds_are_stored_once_each(student_client):
    student_client.patch("/me", json={"mutedNotificationKinds": ["certificate", "certificate"]})

    assert student_client.get("/me").json["mutedNotificationKinds"] == ["certificate"]


def test_unknown_kind_is_refused(student_client):
    response = student_client.patch("/me", json={"mutedNotificationKinds": ["weather"]})

    assert get_error(response) == (422, "invalid_input")


def test_user_cannot_change_their_own_role(student_client):
    body = {"mutedNotificationKinds": [], "role": "staff", "isAdmin": True}

    me = student_client.patch("/me", json=body).json

    assert (me["role"], me["isAdmin"]) == ("student", False)
