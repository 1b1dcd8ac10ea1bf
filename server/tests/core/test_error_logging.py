from unittest.mock import Mock

from structlog.testing import capture_logs

from belltower.routes import certificate_verification

VERIFY_CODE = "ABCD-EFGH-IJKL-MNOP"


def test_log_of_an_unexpected_error_omits_the_path(app, anonymous_client, monkeypatch, caplog):
    monkeypatch.setitem(app.config, "PROPAGATE_EXCEPTIONS", False)
    monkeypatch.setattr(certificate_verification, "verify_certificate", Mock(side_effect=KeyError))

    with capture_logs() as entries:
        anonymous_client.get(f"/verify/{VERIFY_CODE}")

    assert VERIFY_CODE not in caplog.text + str(entries)
    assert [entry["event"] for entry in entries] == ["request_failed", "request"]
