from dataclasses import replace
from uuid import uuid4

import pytest
import requests

from belltower.database import get_engines
from belltower.models.authorization_code import AuthorizationCode
from belltower.models.user import User
from belltower.services.accounts import school_sign_in
from belltower.services.accounts.oidc_client import list_issuer_spellings
from dev.logins import STUDENT_LOGIN, TEST_LOGINS
from tests.support.assertions import get_error
from tests.support.sign_in import APP_STATE, build_google_claims, get_query


def test_member_signs_in_with_the_default_role(sign_in_flow):
    me = sign_in_flow.get_me(sign_in_flow.sign_in()).json

    assert (me["name"], me["email"]) == ("Maya Okafor", "maya@northfield.example")
    assert (me["role"], me["isAdmin"]) == ("student", False)


def test_account_of_another_school_is_refused_and_not_stored(sign_in_flow, store):
    response = sign_in_flow.sign_in(
        build_google_claims("tom@riverside.example", hd="riverside.example")
    )

    assert get_error(response) == (403, "school_mismatch")
    assert store.count_rows(User) == 0


def test_provider_request_has_its_own_state_nonce_and_pkce_and_asks_for_an_account(sign_in_flow):
    query = get_query(sign_in_flow.authorize().location)

    assert query["prompt"] == "select_account"
    assert query["scope"] == "openid email profile"
    assert query["redirect_uri"] == "https://api.school.example/auth/callback"
    assert query["code_challenge_method"] == "S256"
    assert query["nonce"]
    assert query["state"] != APP_STATE


def test_app_redirect_has_only_the_code_and_the_app_state(sign_in_flow):
    query = sign_in_flow.call_back(sign_in_flow.choose_account())

    assert query == {"code": query["code"], "state": APP_STATE}


@pytest.mark.parametrize(
    "parameters",
    [
        {"redirect_uri": "belltower://auth/other"},
        {"client_id": "other"},
        {"response_type": "token"},
        {"code_challenge_method": "plain"},
        {"code_challenge": "short"},
        {"state": ""},
    ],
)
def test_invalid_authorization_request_is_refused_without_a_redirect(sign_in_flow, parameters):
    assert get_error(sign_in_flow.authorize(**parameters)) == (422, "invalid_input")


def test_unknown_school_returns_to_the_app_with_an_error(sign_in_flow):
    response = sign_in_flow.authorize(school_id=str(uuid4()))

    assert response.location == f"belltower://auth?error=not_found&state={APP_STATE}"


def test_unreachable_provider_returns_to_the_app_with_a_retryable_error(
    sign_in_flow, store, unreachable_url
):
    store.update(sign_in_flow.school, oidc_issuer=unreachable_url)

    query = get_query(sign_in_flow.authorize().location)

    assert query == {"error": "temporarily_unavailable", "state": APP_STATE}


def test_provider_outage_during_the_callback_is_retryable(sign_in_flow, store, unreachable_url):
    callback_query = sign_in_flow.choose_account()
    store.update(sign_in_flow.school, oidc_issuer=unreachable_url)

    assert sign_in_flow.call_back(callback_query)["error"] == "temporarily_unavailable"


def test_refusal_at_the_provider_returns_access_denied(sign_in_flow):
    callback_query = sign_in_flow.submit_provider_form({"action": "deny"})

    assert sign_in_flow.call_back(callback_query) == {"error": "access_denied", "state": APP_STATE}


def test_callback_in_another_browser_issues_no_code(sign_in_flow, store):
    callback_query = sign_in_flow.choose_account()
    sign_in_flow.browser.delete_cookie("session")

    assert sign_in_flow.call_back(callback_query) == {"error": "sign_in_failed"}
    assert store.count_rows(AuthorizationCode) == 0


def test_callback_with_another_state_issues_no_code(sign_in_flow):
    query = sign_in_flow.call_back(sign_in_flow.choose_account() | {"state": "other"})

    assert query == {"error": "sign_in_failed", "state": APP_STATE}


@pytest.mark.parametrize(
    ("parameter", "value"), [("nonce", "other-nonce"), ("client_id", "other-client")]
)
def test_provider_code_for_another_request_issues_no_code(sign_in_flow, parameter, value):
    page_url = sign_in_flow.authorize().location
    original_parameter = f"{parameter}={get_query(page_url)[parameter]}"
    altered_url = page_url.replace(original_parameter, f"{parameter}={value}")

    query = sign_in_flow.call_back(sign_in_flow.choose_account(provider_page_url=altered_url))

    assert query["error"] == "sign_in_failed"


@pytest.mark.parametrize(
    "claims", [{"iss": "https://other.example"}, {"aud": "other-client"}, {"exp": 1}]
)
def test_invalid_id_token_issues_no_code(sign_in_flow, claims):
    query = sign_in_flow.call_back(sign_in_flow.choose_account(build_google_claims(**claims)))

    assert query["error"] == "sign_in_failed"


def test_rate_limited_sign_in_returns_to_the_app(sign_in_flow, monkeypatch):
    limit = replace(school_sign_in.PROVIDER_CALL_LIMIT, max_attempt_count=1)
    monkeypatch.setattr(school_sign_in, "PROVIDER_CALL_LIMIT", limit)
    sign_in_flow.authorize()

    assert get_query(sign_in_flow.authorize().location) == {
        "error": "rate_limited",
        "state": APP_STATE,
    }


def test_abandoned_attempts_do_not_grow_the_cookie(sign_in_flow):
    for _ in range(12):
        sign_in_flow.authorize()

    assert len(sign_in_flow.browser.get_cookie("session").value) < 1500


def test_no_database_connection_is_held_while_the_provider_answers(sign_in_flow, monkeypatch):
    connection_counts = []
    send_request = requests.Session.send

    def record_connection_count(session, request, **options):
        if session.headers["User-Agent"].startswith("Authlib"):
            connection_counts.append(get_engines().transactional.pool.checkedout())
        return send_request(session, request, **options)

    monkeypatch.setattr(requests.Session, "send", record_connection_count)

    sign_in_flow.sign_in()

    assert set(connection_counts) == {0}


def test_only_google_may_omit_the_issuer_scheme():
    assert "accounts.google.com" in list_issuer_spellings("https://accounts.google.com")
    assert "sso.example" not in list_issuer_spellings("https://sso.example")


def test_development_provider_lists_every_test_login(sign_in_flow):
    page = requests.get(sign_in_flow.authorize().location).text

    assert [login.name for login in TEST_LOGINS if login.name not in page] == []


def test_development_login_signs_in(sign_in_flow):
    query = sign_in_flow.call_back(sign_in_flow.submit_provider_form({"sub": STUDENT_LOGIN.email}))

    assert (
        sign_in_flow.get_me(sign_in_flow.exchange_code(query["code"])).json["name"]
        == STUDENT_LOGIN.name
    )
