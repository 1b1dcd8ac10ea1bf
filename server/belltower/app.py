import structlog
from apiflask import APIFlask
from flask.typing import ResponseReturnValue
from werkzeug.middleware.proxy_fix import ProxyFix

from belltower.database import begin_transaction, init_database
from belltower.push import PushSender
from belltower.routes import register_routes
from belltower.settings import Settings
from belltower.web.cookie_session import LazyCookieSessionInterface
from belltower.web.error_handlers import register_error_handlers
from belltower.web.json_provider import JsonRequest, PydanticJsonProvider
from belltower.web.request_hooks import register_request_hooks

logger = structlog.get_logger()


class BelltowerApp(APIFlask):
    json_provider_class = PydanticJsonProvider
    request_class = JsonRequest
    session_interface = LazyCookieSessionInterface()

    def dispatch_request(self) -> ResponseReturnValue:
        """Run each request in one transaction, committed before the response is sent."""
        with begin_transaction():
            return super().dispatch_request()

    def log_exception(self, exc_info: object) -> None:
        """Flask's own message has the request's path, which can hold a verify code."""
        logger.error("request_failed", exc_info=exc_info)


def build_api() -> APIFlask:
    """Build the routes and error handling, which need no settings or database."""
    app = BelltowerApp(
        "belltower",
        title="Belltower API",
        version="1",
        spec_path=None,
        docs_path=None,
        static_folder=None,  # type: ignore[arg-type]  # APIFlask narrows Flask's annotation.
    )
    register_error_handlers(app)
    register_request_hooks(app)
    register_routes(app)
    return app


def create_app(settings: Settings, push_sender: PushSender) -> APIFlask:
    app = build_api()
    app.extensions.update(settings=settings, push_sender=push_sender)
    app.config.update(
        SECRET_KEY=settings.secret_key.get_secret_value(),
        SESSION_COOKIE_SECURE=settings.public_url.startswith("https://"),
        SESSION_COOKIE_SAMESITE="Lax",
    )
    app.wsgi_app = ProxyFix(  # type: ignore[method-assign]  # Flask's way to add middleware.
        app.wsgi_app, x_for=settings.trusted_proxy_count, x_proto=settings.trusted_proxy_count
    )
    init_database(app, settings.database_url)
    return app
