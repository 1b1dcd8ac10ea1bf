from typing import Self

from pydantic import SecretStr, model_validator

from belltower.settings import APP_REDIRECT_URI, Settings
from dev.databases import DEFAULT_DATABASE_URL


class DevelopmentSettings(Settings):
    """Serves plain HTTP on `dev_host`, the address at which a phone reaches this machine."""

    database_url: str = DEFAULT_DATABASE_URL
    secret_key: SecretStr = SecretStr("development-secret-key-not-for-production")
    dev_host: str = "localhost"
    api_port: int = 8000
    identity_port: int = 9400
    preview_port: int = 8081
    trusted_proxy_count: int = 0
    public_url: str = ""

    @model_validator(mode="after")
    def derive_public_url(self) -> Self:
        self.public_url = f"http://{self.dev_host}:{self.api_port}"
        return self

    @property
    def issuer(self) -> str:
        return f"http://{self.dev_host}:{self.identity_port}"

    @property
    def preview_origins(self) -> list[str]:
        hosts = {"localhost", "127.0.0.1", self.dev_host}
        return [f"http://{host}:{self.preview_port}" for host in sorted(hosts)]

    @property
    def redirect_uris(self) -> list[str]:
        expo_go_uri = f"exp://{self.dev_host}:{self.preview_port}/--/auth"
        preview_uris = [f"{origin}/auth" for origin in self.preview_origins]
        return [APP_REDIRECT_URI, expo_go_uri, *preview_uris]
