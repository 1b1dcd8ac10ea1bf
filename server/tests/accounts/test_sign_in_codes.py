import re
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from uuid import uuid4

import pytest

from belltower.clock import get_current_time
from belltower.errors import ConflictError
from belltower.services.accounts.sign_in_codes import (
    FAILED_REDEMPTION_LIMIT,
    hash_sign_in_code,
    issue_sign_in_codes,
)
from tests.support.assertions import get_error
from tests.support.table_search import find_text_in_tables

INVALID_CODE_ERROR = (403, "invalid_sign_in_code")


@pytest.fixture
def parent(factory):
    return factory.create_user("parent")


@pytest.fixture
def issue_code(factory):
    def issue_code(user):
        with factory.begin_transaction():
            return issue_sign_in_codes([user])[0].sign_in_code

    return issue_code


@pytest.fixture
def redeem_code(app):
    return lambda code, **body: app.test_client().post(
        "/auth/sign-in-code", json={"signInCode": code, **body}
    )


@pytest.fixture
def exhaust_failure_limit(redeem_code, time_machine):
    def exhaust_failure_limit():
        time_machine.move_to(get_current_time(), tick=False)
        for _ in range(FAILED_REDEMPTION_LIMIT.max_attempt_count):
            redeem_code("0000-0000-0000")

    return exhaust_failure_limit


def test_code_signs_its_parent_in_for_365_days(anonymous_client, parent, issue_code, redeem_code):
    token = redeem_code(issue_code(parent)).json

    me = anonymous_client.get("/me", headers={"Authorization": f"Bearer {token['access_token']}"})
    assert me.json["id"] == str(parent.id)
    assert token["expires_in"] == timedelta(days=365).total_seconds()


def test_code_has_twelve_base32_characters(parent, issue_code):
    assert re.fullmatch(r"([0-9A-HJKMNP-TV-Z]{4}-){2}[0-9A-HJKMNP-TV-Z]{4}", issue_code(parent))


@pytest.mark.parametrize("typed_code", ["ab01cd23ef45", " AB01 CD23 EF45 ", "abOl–cd23.ef45"])
def test_letter_case_separators_and_lookalikes_are_ignored(app, typed_code):
    with app.app_context():
        assert hash_sign_in_code(typed_code) == hash_sign_in_code("AB01-CD23-EF45")


def test_code_is_not_stored(engine, parent, issue_code):
    code = issue_code(parent)

    assert find_text_in_tables(engine, code, code.replace("-", "")) == []


def test_code_works_once(parent, issue_code, redeem_code):
    code = issue_code(parent)
    redeem_code(code)

    assert get_error(redeem_code(code)) == INVALID_CODE_ERROR


def test_concurrent_redemptions_sign_in_once(parent, issue_code, redeem_code):
    with ThreadPoolExecutor(4) as executor:
        responses = list(executor.map(redeem_code, [issue_code(parent)] * 4))

    assert sorted(response.status_code for response in responses) == [200, 403, 403, 403]


@pytest.mark.parametrize(("minute_count", "expected_status"), [(9, 200), (11, 403)])
def test_same_client_can_retry_for_ten_minutes(
    parent, issue_code, redeem_code, time_machine, minute_count, expected_status
):
    code, idempotency_key = issue_code(parent), str(uuid4())
    redeem_code(code, idempotencyKey=idempotency_key)
    time_machine.move_to(get_current_time() + timedelta(minutes=minute_count))

    assert redeem_code(code, idempotencyKey=idempotency_key).status_code == expected_status


def test_code_expires_after_14_days(parent, issue_code, redeem_code, time_machine):
    code = issue_code(parent)
    time_machine.move_to(get_current_time() + timedelta(days=14))

    assert get_error(redeem_code(code)) == INVALID_CODE_ERROR


def test_new_code_replaces_the_earlier_one(parent, issue_code, redeem_code):
    earlier_code = issue_code(parent)
    issue_code(parent)

    assert get_error(redeem_code(earlier_code)) == INVALID_CODE_ERROR


@pytest.mark.parametrize("role", ["student", "staff"])
def test_code_is_not_issued_to_a_student_or_staff(factory, issue_code, role):
    with pytest.raises(ConflictError, match=f"role={role}"):
        issue_code(factory.create_user(role))


@pytest.mark.parametrize("change", [{"role": "staff"}, {"role": "student"}, {"is_active": False}])
def test_code_stops_working_when_its_user_is_no_longer_eligible(
    store, parent, issue_code, redeem_code, change
):
    code = issue_code(parent)
    store.update(parent, **change)

    assert get_error(redeem_code(code)) == INVALID_CODE_ERROR


def test_repeated_failures_block_even_a_valid_code(
    parent, issue_code, redeem_code, exhaust_failure_limit
):
    exhaust_failure_limit()

    assert get_error(redeem_code(issue_code(parent))) == (429, "rate_limited")


def test_block_ends_after_a_minute(
    parent, issue_code, redeem_code, exhaust_failure_limit, time_machine
):
    exhaust_failure_limit()
    time_machine.shift(timedelta(minutes=1))

    assert redeem_code(issue_code(parent)).status_code == 200


def test_successes_from_one_ip_address_are_not_limited(factory, redeem_code, time_machine):
    time_machine.move_to(get_current_time(), tick=False)
    user_count = FAILED_REDEMPTION_LIMIT.max_attempt_count + 1
    parents = [factory.create_user("parent") for _ in range(user_count)]
    with factory.begin_transaction():
        issued_codes = issue_sign_in_codes(parents)

    assert {redeem_code(issued.sign_in_code).status_code for issued in issued_codes} == {200}
