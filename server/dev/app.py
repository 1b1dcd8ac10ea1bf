"""The development entry point."""

from apiflask import APIFlask
from flask_cors import CORS

from belltower.app import create_app
from belltower.logs import configure_logging
from belltower.realtime.push_sender import SocketPushSender
from dev.fixture_routes import create_fixture_blueprint
from dev.push_sender import FakePushSender
from dev.settings import DevelopmentSettings

PREFLIGHT_MAX_AGE_SECONDS = 3600


def create_development_app() -> APIFlask:
    settings = DevelopmentSettings()
    configure_logging()
    push_sender = FakePushSender(SocketPushSender())
    app = create_app(settings, push_sender)
    app.register_blueprint(create_fixture_blueprint(settings.issuer, push_sender))
    CORS(
        app,
        origins=settings.preview_origins,
        expose_headers=["Content-Disposition", "Date", "Retry-After"],
        max_age=PREFLIGHT_MAX_AGE_SECONDS,
    )
    return app
