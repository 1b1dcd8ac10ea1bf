from unittest.mock import patch
from uuid import uuid4

import pytest

from dev.stub_api import app
from tests.support.assertions import get_error


@pytest.mark.parametrize(
    ("method", "path", "body", "expected_status"),
    [
        ("GET", "/events", None, 200),
        ("GET", "/venues", None, 200),
        ("POST", "/registrations", {"eventId": str(uuid4())}, 201),
        ("DELETE", "/registrations/00000000-0000-0000-0000-000000000004", None, 204),
        ("POST", "/checkins/sync", {"scans": []}, 200),
        ("GET", "/certificates/00000000-0000-0000-0000-000000000006", None, 200),
        ("POST", "/deletion-requests", None, 201),
    ],
)
def test_route_answers_without_a_database(method, path, body, expected_status):
    assert app.test_client().open(path, method=method, json=body).status_code == expected_status


@pytest.mark.parametrize(("code", "status"), [("unauthorized", 401), ("sessions_overlap", 409)])
def test_requested_error_is_returned(code, status):
    response = app.test_client().get("/events", headers={"Stub-Error": code})

    assert get_error(response) == (status, code)


def test_requested_delay_is_applied():
    with patch("dev.stub_api.time.sleep") as sleep:
        app.test_client().get("/events", headers={"Stub-Delay-Seconds": "16"})

    sleep.assert_called_once_with(16)
