import pytest

from belltower.models.registration import Registration
from tests.support.assertions import get_error


@pytest.mark.parametrize(
    "body",
    [
        b'{"eventId": 5}',
        b'{"eventId": "not-a-uuid"}',
        b"[]",
        b"{",
        b"",
        b"\xff\xfe",
        b'{"eventId": "\\ud800"}',
        pytest.param(b"[" * 100_000, id="deep nesting"),
    ],
)
def test_malformed_body_is_refused(student_client, store, body):
    response = student_client.post("/registrations", data=body, content_type="application/json")

    assert get_error(response) == (422, "invalid_input")
    assert store.count_rows(Registration) == 0


def test_error_names_the_invalid_field(student_client):
    response = student_client.post("/registrations", json={"sessionIds": ["x"]})

    assert set(response.json["fields"]) == {"eventId", "sessionIds.0"}


@pytest.mark.parametrize("query", [{"q": "a\x00b"}, {"date": "0001-01-01"}, {"view": "all"}])
def test_invalid_query_is_refused(student_client, query):
    assert get_error(student_client.get("/events", query_string=query)) == (422, "invalid_input")


def test_oversized_body_is_refused(student_client):
    response = student_client.post("/registrations", json={"padding": "x" * 2_000_000})

    assert get_error(response) == (413, "payload_too_large")


def test_malformed_path_id_is_not_found(student_client):
    assert get_error(student_client.get("/events/123")) == (404, "not_found")


def test_unsupported_method_gets_a_json_error(student_client):
    assert get_error(student_client.put("/health")) == (405, "method_not_allowed")
