from structlog.testing import capture_logs


def test_response_has_security_headers(anonymous_client):
    headers = anonymous_client.get("/health").headers

    assert headers["Strict-Transport-Security"].startswith("max-age=")
    assert headers["X-Content-Type-Options"] == "nosniff"
    assert headers["Cache-Control"] == "no-store"


def test_each_response_has_its_own_request_id(anonymous_client):
    request_ids = {anonymous_client.get("/health").headers["X-Request-Id"] for _ in range(2)}

    assert len(request_ids) == 2


def test_access_log_omits_the_token_and_the_query(student_client):
    with capture_logs() as entries:
        student_client.get("/events?q=Okafor")

    assert entries[0]["route"] == "/events"
    assert "Okafor" not in str(entries)
    assert student_client.access_token not in str(entries)
