"""Server settings, read from the environment."""

from typing import Annotated
from urllib.parse import urlsplit

from flask import current_app
from pydantic import AfterValidator, Field, SecretStr, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

LOOPBACK_HOSTS = frozenset({"localhost", "127.0.0.1", "::1"})
APP_REDIRECT_URI = "belltower://auth"


def require_secure_url(url: str) -> str:
    """Return `url`, or raise ValueError if it is neither HTTPS nor loopback HTTP."""
    parts = urlsplit(url)
    is_https = parts.scheme == "https" and bool(parts.hostname)
    is_loopback = parts.scheme == "http" and parts.hostname in LOOPBACK_HOSTS
    if not (is_https or is_loopback):
        raise ValueError(f"url={url!r} must use HTTPS or a loopback host")
    return url


def _normalize_public_url(public_url: str) -> str:
    return require_secure_url(public_url).rstrip("/")


class DatabaseSettings(BaseSettings):
    model_config = SettingsConfigDict(hide_input_in_errors=True)

    database_url: str = Field(repr=False)

    @field_validator("database_url")
    @classmethod
    def select_psycopg_driver(cls, database_url: str) -> str:
        scheme, _, location = database_url.partition("://")
        if scheme not in {"postgres", "postgresql", "postgresql+psycopg"}:
            raise ValueError("database_url must start with postgresql://")
        return f"postgresql+psycopg://{location}"


class Settings(DatabaseSettings):
    secret_key: SecretStr = Field(min_length=32)
    public_url: Annotated[str, AfterValidator(_normalize_public_url)]
    trusted_proxy_count: int = Field(default=1, ge=0)

    @property
    def redirect_uris(self) -> list[str]:
        """The exact addresses that may receive an authorization code."""
        return [APP_REDIRECT_URI]


def get_settings() -> Settings:
    settings: Settings = current_app.extensions["settings"]
    return settings
