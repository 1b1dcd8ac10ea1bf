import re

import pytest

from belltower.clock import get_current_time
from belltower.services.certification.certificate_revocation import revoke_ineligible_certificates
from belltower.services.certification.certificate_verification import VERIFICATION_LIMIT
from belltower.services.certification.verify_codes import parse_verify_code
from belltower.services.rate_limits import enforce_rate_limit

UNKNOWN_CODE = "AAAA-AAAA-AAAA-AAAA"


@pytest.fixture
def page_path(certificate):
    return f"/verify/{certificate['verifyCode']}"


@pytest.mark.parametrize(
    "text", ["Northfield Academy", "Robotics Final", "March 8, 2027", "participation", "Maya O."]
)
def test_page_shows_public_facts(anonymous_client, page_path, text):
    assert text in anonymous_client.get(page_path).text


def test_page_omits_last_name(anonymous_client, page_path):
    assert "Okafor" not in anonymous_client.get(page_path).text


def test_code_matches_in_lower_case_without_separators(anonymous_client, page_path):
    assert anonymous_client.get(page_path.lower().replace("-", "")).status_code == 200


def test_digits_typed_for_similar_letters_are_corrected():
    assert parse_verify_code("018A-AAAA-AAAA-AAAA") == "OIBA-AAAA-AAAA-AAAA"


def test_markup_in_title_is_escaped(store, event, anonymous_client, page_path):
    store.update(event, title="<b>Q&A</b>")

    assert "&lt;b&gt;Q&amp;A&lt;/b&gt;" in anonymous_client.get(page_path).text


def test_content_policy_allows_only_the_pages_style(anonymous_client, page_path):
    response = anonymous_client.get(page_path)

    [nonce] = re.findall(r'<style nonce="(.+?)">', response.text)
    expected_prefix = f"default-src 'none'; style-src 'nonce-{nonce}';"
    assert response.headers["Content-Security-Policy"].startswith(expected_prefix)


@pytest.mark.parametrize("code", [UNKNOWN_CODE, "hello", "%00", "%20"])
def test_unknown_code_gets_an_html_page(anonymous_client, certificate, code):
    response = anonymous_client.get(f"/verify/{code}")

    assert (response.status_code, response.mimetype) == (404, "text/html")


def test_revoked_certificate_is_not_valid(
    factory, store, registration, anonymous_client, page_path
):
    store.update(registration, status="registered")
    with factory.begin_transaction():
        revoke_ineligible_certificates([registration.id])

    assert "No valid certificate" in anonymous_client.get(page_path).text


def test_disabled_feature_hides_the_details(factory, store, anonymous_client, page_path):
    store.update(factory.school, features=[])

    response = anonymous_client.get(page_path)

    assert (response.status_code, "Maya" in response.text) == (403, False)


def test_request_over_rate_limit_gets_an_html_page(app, anonymous_client, time_machine):
    time_machine.move_to(get_current_time(), tick=False)
    with app.app_context():
        for _ in range(VERIFICATION_LIMIT.max_attempt_count):
            enforce_rate_limit(VERIFICATION_LIMIT, "127.0.0.1")

    response = anonymous_client.get(f"/verify/{UNKNOWN_CODE}")

    assert (response.status_code, response.headers["Retry-After"]) == (429, "60")
    assert "Too many checks" in response.text
