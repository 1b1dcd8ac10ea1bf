import pytest

from belltower.models.push_token import PushToken
from belltower.services.accounts.auth_sessions import revoke_user_sessions


def register_token(client, token):
    return client.put("/me/push-token", json={"token": token})


def list_tokens(store):
    return {(row.user_id, row.token) for row in store.list_rows(PushToken)}


def test_token_is_enrolled_with_push_sender(student_client, push_sender):
    register_token(student_client, "token-a")

    assert push_sender.tokens == ["token-a"]


@pytest.mark.parametrize("next_token", ["token-a", "token-b"])
def test_session_keeps_only_its_latest_token(store, student_client, next_token):
    register_token(student_client, "token-a")

    response = register_token(student_client, next_token)

    assert response.status_code == 204
    assert list_tokens(store) == {(student_client.user.id, next_token)}


def test_token_moves_to_next_user_of_device_across_schools(store, student_client, other_factory):
    next_client = other_factory.create_client()
    register_token(student_client, "token-a")

    register_token(next_client, "token-a")

    assert list_tokens(store) == {(next_client.user.id, "token-a")}


def test_sign_out_removes_only_that_devices_token(factory, store, student_client):
    register_token(student_client, "phone")
    register_token(factory.create_client(student_client.user), "tablet")

    student_client.post("/auth/sign-out")

    assert list_tokens(store) == {(student_client.user.id, "tablet")}


def test_revoking_all_sessions_removes_tokens(factory, store, student_client):
    register_token(student_client, "phone")

    with factory.begin_transaction():
        revoke_user_sessions([student_client.user.id])

    assert list_tokens(store) == set()


@pytest.mark.parametrize(
    "token", ["", "a b", "é", "a" * 1025], ids=["empty", "space", "non-ascii", "long"]
)
def test_malformed_token_is_refused(student_client, token):
    assert register_token(student_client, token).status_code == 422
