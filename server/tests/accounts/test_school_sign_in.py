from dataclasses import replace
from uuid import uuid4

import pytest
import requests

from belltower.database import get_engines
from belltower.models.authorization_code import AuthorizationCode
from belltower.models.user import User
from belltower.services import school_sign_in
from belltower.services.oidc_client import list_issuer_spellings
from dev.logins import STUDENT_LOGIN, TEST_LOGINS
from tests.support.assertions import get_error
from tests.support.sign_in import APP_STATE, build_google_claims, get_query


def test_member_signs_in_with_the_default_role(flow):
    me = flow.get_me(flow.sign_in()).json

    assert (me["name"], me["email"]) == ("Maya Okafor", "maya@northfield.example")
    assert (me["role"], me["isAdmin"]) == ("student", False)


def test_account_of_another_school_is_refused_and_not_stored(flow, store):
    response = flow.sign_in(build_google_claims("tom@riverside.example", hd="riverside.example"))

    assert get_error(response) == (403, "school_mismatch")
    assert store.count_rows(User) == 0


def test_provider_request_has_its_own_state_nonce_and_pkce_and_asks_for_an_account(flow):
    query = get_query(flow.authorize().location)

    assert query["prompt"] == "select_account"
    assert query["scope"] == "openid email profile"
    assert query["redirect_uri"] == "https://api.school.example/auth/callback"
    assert query["code_challenge_method"] == "S256"
    assert query["nonce"]
    assert query["state"] != APP_STATE


def test_app_redirect_has_only_the_code_and_the_app_state(flow):
    query = flow.call_back(flow.choose_account())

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
def test_invalid_authorization_request_is_refused_without_a_redirect(flow, parameters):
    assert get_error(flow.authorize(**parameters)) == (422, "invalid_input")


def test_unknown_school_returns_to_the_app_with_an_error(flow):
    response = flow.authorize(school_id=str(uuid4()))

    assert response.location == f"belltower://auth?error=not_found&state={APP_STATE}"


def test_unreachable_provider_returns_to_the_app_with_a_retryable_error(
    flow, store, unreachable_url
):
    store.update(flow.school, oidc_issuer=unreachable_url)

    query = get_query(flow.authorize().location)

    assert query == {"error": "temporarily_unavailable", "state": APP_STATE}


def test_provider_outage_during_the_callback_is_retryable(flow, store, unreachable_url):
    callback_query = flow.choose_account()
    store.update(flow.school, oidc_issuer=unreachable_url)

    assert flow.call_back(callback_query)["error"] == "temporarily_unavailable"


def test_refusal_at_the_provider_returns_access_denied(flow):
    callback_query = flow.submit_provider_form({"action": "deny"})

    assert flow.call_back(callback_query) == {"error": "access_denied", "state": APP_STATE}


def test_callback_in_another_browser_issues_no_code(flow, store):
    callback_query = flow.choose_account()
    flow.browser.delete_cookie("session")

    assert flow.call_back(callback_query) == {"error": "sign_in_failed"}
    assert store.count_rows(AuthorizationCode) == 0


def test_callback_with_another_state_issues_no_code(flow):
    query = flow.call_back(flow.choose_account() | {"state": "other"})

    assert query == {"error": "sign_in_failed", "state": APP_STATE}


@pytest.mark.parametrize(
    ("parameter", "value"), [("nonce", "other-nonce"), ("client_id", "other-client")]
)
def test_provider_code_for_another_request_issues_no_code(flow, parameter, value):
    page_url = flow.authorize().location
    original_parameter = f"{parameter}={get_query(page_url)[parameter]}"
    altered_url = page_url.replace(original_parameter, f"{parameter}={value}")

    query = flow.call_back(flow.choose_account(provider_page_url=altered_url))

    assert query["error"] == "sign_in_failed"


@pytest.mark.parametrize(
    "claims", [{"iss": "https://other.example"}, {"aud": "other-client"}, {"exp": 1}]
)
def test_invalid_id_token_issues_no_code(flow, claims):
    query = flow.call_back(flow.choose_account(build_google_claims(**claims)))

    assert query["error"] == "sign_in_failed"


def test_rate_limited_sign_in_returns_to_the_app(flow, monkeypatch):
    limit = replace(school_sign_in.PROVIDER_CALL_LIMIT, max_attempt_count=1)
    monkeypatch.setattr(school_sign_in, "PROVIDER_CALL_LIMIT", limit)
    flow.authorize()

    assert get_query(flow.authorize().location) == {"error": "rate_limited", "state": APP_STATE}


def test_abandoned_attempts_do_not_grow_the_cookie(flow):
    for _ in range(12):
        flow.authorize()

    assert len(flow.browser.get_cookie("session").value) < 1500


def test_no_database_connection_is_held_while_the_provider_answers(flow, monkeypatch):
    connection_counts = []
    send_request = requests.Session.send

    def record_connection_count(session, request, **options):
        if session.headers["User-Agent"].startswith("Authlib"):
            connection_counts.append(get_engines().transactional.pool.checkedout())
        return send_request(session, request, **options)

    monkeypatch.setattr(requests.Session, "send", record_connection_count)

    flow.sign_in()

    assert set(connection_counts) == {0}


def test_only_google_may_omit_the_issuer_scheme():
    assert "accounts.google.com" in list_issuer_spellings("https://accounts.google.com")
    assert "sso.example" not in list_issuer_spellings("https://sso.example")


def test_development_provider_lists_every_test_login(flow):
    page = requests.get(flow.authorize().location).text

    assert [login.name for login in TEST_LOGINS if login.name not in page] == []


def test_development_login_signs_in(flow):
    query = flow.call_back(flow.submit_provider_form({"sub": STUDENT_LOGIN.email}))

    assert flow.get_me(flow.exchange_code(query["code"])).json["name"] == STUDENT_LOGIN.name
