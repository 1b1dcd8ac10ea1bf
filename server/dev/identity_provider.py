"""An OpenID Connect provider for development, whose page lists the test logins."""

from pathlib import Path

import oidc_provider_mock  # type: ignore[import-untyped]
from flask import Flask
from jinja2 import ChoiceLoader, FileSystemLoader

from dev.logins import TEST_LOGINS

TEMPLATE_DIRECTORY = Path(__file__).parent / "templates"


def create_identity_provider_app() -> Flask:
    """Issue ID tokens shaped like Google Workspace's, with the e-mail address as `sub`."""
    users = [
        oidc_provider_mock.User(
            sub=login.email,
            claims={
                "name": login.name,
                "email": login.email,
                "email_verified": True,
                "hd": login.email.partition("@")[2],
            },
        )
        for login in TEST_LOGINS
    ]
    app: Flask = oidc_provider_mock.app(require_nonce=True, user_claims=users)
    loaders = [FileSystemLoader(TEMPLATE_DIRECTORY), app.create_global_jinja_loader()]
    app.jinja_env.loader = ChoiceLoader(loaders)
    app.jinja_env.globals["test_logins"] = TEST_LOGINS
    return app
