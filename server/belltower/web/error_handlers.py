"""Turns every failure into the API's JSON error body."""

from http import HTTPStatus

import structlog
from apiflask import APIFlask, HTTPError
from flask import Response, jsonify
from sqlalchemy import exc

from belltower.documents.errors import DocumentError
from belltower.errors import (
    ApiError,
    ConflictError,
    DatabaseUnavailableError,
    InvalidInputError,
    RateLimitedError,
    ServiceUnavailableError,
)

logger = structlog.get_logger()

UNAVAILABLE_RETRY_AFTER_SECONDS = 2
DATABASE_OUTAGE_ERRORS = (exc.OperationalError, exc.InterfaceError, exc.TimeoutError)


def register_error_handlers(app: APIFlask) -> None:
    app.error_processor(_handle_http_error)
    app.register_error_handler(ApiError, _handle_api_error)
    app.register_error_handler(DocumentError, _handle_document_error)
    app.register_error_handler(exc.IntegrityError, _handle_integrity_error)
    for error_class in DATABASE_OUTAGE_ERRORS:
        app.register_error_handler(error_class, _handle_database_outage)


def _build_error_response(error: ApiError, status: int) -> Response:
    response = jsonify(error.build_body())
    response.status_code = status
    return response


def _handle_api_error(error: ApiError) -> Response:
    response = _build_error_response(error, error.status)
    if error.status is HTTPStatus.UNAUTHORIZED:
        response.headers["WWW-Authenticate"] = "Bearer"
    if isinstance(error, RateLimitedError):
        response.headers["Retry-After"] = str(error.retry_after_seconds)
    if isinstance(error, ServiceUnavailableError):
        response.headers["Retry-After"] = str(UNAVAILABLE_RETRY_AFTER_SECONDS)
    return response


def _handle_document_error(error: DocumentError) -> Response:
    api_error = InvalidInputError({"file": error.user_message}, error.code)
    is_too_large = error.code == "file_too_large"
    status = HTTPStatus.REQUEST_ENTITY_TOO_LARGE if is_too_large else api_error.status
    return _build_error_response(api_error, status)


def _handle_http_error(error: HTTPError) -> Response:
    status = HTTPStatus(error.status_code)
    if status is HTTPStatus.UNPROCESSABLE_ENTITY:
        fields = {
            name: messages[0].removeprefix("Value error, ")
            for messages_by_name in error.detail.values()
            for name, messages in messages_by_name.items()
        }
        return _handle_api_error(InvalidInputError(fields))
    is_too_large = status is HTTPStatus.REQUEST_ENTITY_TOO_LARGE
    code = "payload_too_large" if is_too_large else status.name.lower()
    response = _build_error_response(ApiError(code, status.description or status.phrase), status)
    response.headers.update(error.headers)
    return response


def _handle_integrity_error(error: exc.IntegrityError) -> Response:
    """Services check their rules first, so a constraint fails only when two requests race."""
    logger.warning("constraint_violated", error_class=type(error.orig).__name__)
    return _handle_api_error(
        ConflictError("concurrent_change", "a concurrent request changed the same data; retry")
    )


def _handle_database_outage(error: exc.SQLAlchemyError) -> Response:
    logger.warning("database_unavailable", error_class=type(error.__cause__ or error).__name__)
    return _handle_api_error(DatabaseUnavailableError())
