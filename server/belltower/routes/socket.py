"""`GET /socket`. OpenAPI cannot describe a WebSocket, so it lists only the frame schemas."""

from functools import cache

from apiflask import APIBlueprint
from flask import Flask, current_app, g, request
from flask.blueprints import BlueprintSetupState
from flask_sock import Sock
from simple_websocket import Server

from belltower.errors import ApiError, UnauthorizedError
from belltower.realtime.connection import CloseCode, Connection
from belltower.realtime.guarded_socket import GuardedSocket
from belltower.realtime.hub import hub
from belltower.realtime.listener import BroadcastListener
from belltower.schemas.socket_frames import ClientFrame, serialize_frame
from belltower.services.sockets.socket_broadcasts import create_listener
from belltower.services.sockets.socket_requests import (
    accept_connection,
    authenticate_socket,
    handle_frame,
)
from belltower.settings import get_settings
from belltower.web.access import Access, get_bearer_token, require_access
from belltower.web.socket_errors import build_error_frame

BEARER_SUBPROTOCOL = "bearer"
PING_INTERVAL_SECONDS = 25
# A message of 2,000 escaped emoji takes 24,000 characters of JSON.
MAX_FRAME_CHARACTERS = 64 * 1024

blueprint = APIBlueprint("socket", __name__, enable_openapi=False)


@blueprint.record_once
def configure_websockets(state: BlueprintSetupState) -> None:
    state.app.config["SOCK_SERVER_OPTIONS"] = {
        "subprotocols": [BEARER_SUBPROTOCOL],
        "ping_interval": PING_INTERVAL_SECONDS,
        "max_message_size": MAX_FRAME_CHARACTERS,
        # No cookie authenticates a socket, so a page of another origin gains nothing.
        "cors_allowed_origins": "*",
    }


@blueprint.before_request
def prepare_handshake() -> None:
    """Refuse a bad token with 401. flask-sock completes the handshake before it calls the view."""
    g.socket_identity = authenticate_socket(_get_access_token())
    environ = request.environ
    if "HTTP_SEC_WEBSOCKET_KEY" not in environ or environ.get("HTTP_SEC_WEBSOCKET_VERSION") != "13":
        raise ApiError("bad_request", "request is not a version 13 WebSocket handshake")
    _get_listener(current_app._get_current_object()).ensure_started()  # type: ignore[attr-defined]
    # Compression would triple a socket's memory, and compress a broadcast once per socket.
    environ.pop("HTTP_SEC_WEBSOCKET_EXTENSIONS", None)
    environ["gunicorn.socket"] = GuardedSocket(environ["gunicorn.socket"])


@Sock().route("/socket", bp=blueprint)  # type: ignore[untyped-decorator]
@require_access(Access.PUBLIC)  # `prepare_handshake` has authenticated the request.
def serve_socket(websocket: Server) -> None:
    connection = Connection(websocket, request.environ["gunicorn.socket"], g.socket_identity)
    accept_connection(connection)
    try:
        for frame_text in connection.receive_frames():
            _serve_frame(connection, frame_text)
    finally:
        hub.remove_connection(connection)
        connection.close(CloseCode.NORMAL)
        connection.wait_until_closed()


def _serve_frame(connection: Connection, frame_text: str | bytes) -> None:
    try:
        handle_frame(connection, ClientFrame.model_validate_json(frame_text))
    except UnauthorizedError:
        connection.close(CloseCode.UNAUTHORIZED)
    except Exception as error:
        connection.send_frame(serialize_frame(build_error_frame(error, frame_text)))


@cache
def _get_listener(app: Flask) -> BroadcastListener:
    return create_listener(app, get_settings().database_url)


def _get_access_token() -> str:
    """Browsers cannot set a header on a WebSocket, so they offer `bearer, TOKEN` as protocols."""
    protocol, _, access_token = request.headers.get("Sec-WebSocket-Protocol", "").partition(",")
    if protocol.strip() == BEARER_SUBPROTOCOL and access_token:
        return access_token.strip()
    return get_bearer_token()
