import pytest

from belltower.production import create_production_app
from belltower.settings import require_secure_url


@pytest.mark.parametrize("url", ["https://api.school.example", "http://127.0.0.1:8000"])
def test_https_and_loopback_urls_are_accepted(url):
    assert require_secure_url(url) == url


@pytest.mark.parametrize(
    "url", ["http://api.school.example", "http://localhost.school.example", "https://", "api"]
)
def test_other_urls_are_refused(url):
    with pytest.raises(ValueError, match="HTTPS"):
        require_secure_url(url)


@pytest.mark.parametrize("missing_name", ["DATABASE_URL", "SECRET_KEY", "PUBLIC_URL"])
def test_production_entry_names_a_missing_setting(monkeypatch, missing_name):
    monkeypatch.setenv("DATABASE_URL", "postgresql://localhost/belltower")
    monkeypatch.setenv("SECRET_KEY", "s" * 32)
    monkeypatch.setenv("PUBLIC_URL", "https://api.school.example")
    monkeypatch.delenv(missing_name)

    with pytest.raises(SystemExit, match=missing_name):
        create_production_app()
