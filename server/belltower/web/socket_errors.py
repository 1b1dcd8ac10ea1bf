"""Turns the failure of a client frame into an error frame."""

import structlog
from pydantic import ValidationError
from pydantic.alias_generators import to_camel
from sqlalchemy import exc

from belltower.errors import ApiError, InvalidInputError, ServiceUnavailableError
from belltower.schemas.socket_frames import ErrorFrame, FrameReference

logger = structlog.get_logger()


def build_error_frame(cause: Exception, frame_text: str | bytes) -> ErrorFrame:
    error = _convert_to_api_error(cause)
    try:
        reference = FrameReference.model_validate_json(frame_text)
    except ValidationError:
        reference = FrameReference()
    return ErrorFrame(
        error=error.code,
        message=error.message,
        fields=error.fields,
        details={to_camel(name): value for name, value in error.details.items()},
        channel_id=reference.channel_id,
        client_message_id=reference.client_message_id,
    )


def _convert_to_api_error(cause: Exception) -> ApiError:
    if isinstance(cause, ApiError):
        return cause
    if isinstance(cause, ValidationError):
        # The first item of a location is the frame's type.
        return InvalidInputError(
            {".".join(map(str, item["loc"][1:])) or "frame": item["msg"] for item in cause.errors()}
        )
    if isinstance(cause, exc.OperationalError | exc.InterfaceError | exc.TimeoutError):
        return ServiceUnavailableError("service_unavailable", "the database is unavailable or busy")
    logger.error("socket_frame_failed", exc_info=cause)
    return ApiError("internal_server_error", "the frame could not be handled")
