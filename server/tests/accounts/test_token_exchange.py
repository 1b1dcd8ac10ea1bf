from datetime import timedelta

import pytest

from belltower.clock import get_current_time
from belltower.models.auth_session import AuthSession
from belltower.models.authorization_code import AuthorizationCode
from belltower.services.accounts.credential_expiry import delete_expired_credentials
from tests.support.assertions import get_error


def test_token_response_has_the_oauth_fields(sign_in_flow):
    body = sign_in_flow.sign_in().json

    assert body == {
        "access_token": body["access_token"],
        "token_type": "Bearer",
        "expires_in": 2592000,
    }


def test_authorization_code_works_once(sign_in_flow):
    authorization_code = sign_in_flow.get_authorization_code()
    sign_in_flow.exchange_code(authorization_code)

    assert get_error(sign_in_flow.exchange_code(authorization_code)) == (400, "invalid_grant")


@pytest.mark.parametrize("form", [{"code_verifier": "w" * 43}, {"redirect_uri": "other://auth"}])
def test_exchange_must_match_the_authorization_request(sign_in_flow, form):
    response = sign_in_flow.exchange_code(sign_in_flow.get_authorization_code(), **form)

    assert get_error(response) == (400, "invalid_grant")


def test_refused_exchange_consumes_the_code(sign_in_flow):
    authorization_code = sign_in_flow.get_authorization_code()
    sign_in_flow.exchange_code(authorization_code, code_verifier="w" * 43)

    assert get_error(sign_in_flow.exchange_code(authorization_code)) == (400, "invalid_grant")


def test_authorization_code_expires_after_60_seconds(sign_in_flow, time_machine):
    authorization_code = sign_in_flow.get_authorization_code()
    time_machine.move_to(get_current_time() + timedelta(seconds=60))

    assert get_error(sign_in_flow.exchange_code(authorization_code)) == (400, "invalid_grant")


@pytest.mark.parametrize(("day_count", "expected_status"), [(29, 200), (31, 401)])
def test_school_session_lasts_30_days(sign_in_flow, time_machine, day_count, expected_status):
    token_response = sign_in_flow.sign_in()
    time_machine.move_to(get_current_time() + timedelta(days=day_count))

    assert sign_in_flow.get_me(token_response).status_code == expected_status


def test_sign_out_revokes_only_its_own_session(factory, student_client):
    other_device = factory.create_client(student_client.user)

    assert student_client.post("/auth/sign-out").status_code == 204
    assert student_client.get("/me").status_code == 401
    assert other_device.get("/me").status_code == 200


def test_cleanup_deletes_only_expired_credentials(app, sign_in_flow, store, time_machine):
    sign_in_flow.sign_in()
    sign_in_flow.get_authorization_code()
    time_machine.move_to(get_current_time() + timedelta(hours=1))

    with app.app_context():
        delete_expired_credentials()

    assert (store.count_rows(AuthorizationCode), store.count_rows(AuthSession)) == (0, 1)
