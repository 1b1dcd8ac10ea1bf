"""Turns the failure of a client frame into an error frame."""

import structlog
from pydantic import ValidationError

from belltower.errors import (
    ApiError,
    DatabaseUnavailableError,
    InvalidInputError,
)
from belltower.schemas.socket_frames import ErrorFrame, FrameReference
from belltower.web.error_handlers import DATABASE_OUTAGE_ERRORS

logger = structlog.get_logger()


def build_error_frame(cause: Exception, frame_text: str | bytes) -> ErrorFrame:
    error = _convert_to_api_error(cause)
    try:
        reference = FrameReference.model_validate_json(frame_text)
    except ValidationError:
        reference = FrameReference()
    return ErrorFrame.model_validate(error.build_body() | reference.model_dump())


def _convert_to_api_error(cause: Exception) -> ApiError:
    if isinstance(cause, ApiError):
        return cause
    if isinstance(cause, ValidationError):
        # The first item of a location is the frame's type.
        return InvalidInputError(
            {".".join(map(str, item["loc"][1:])) or "frame": item["msg"] for item in cause.errors()}
        )
    if isinstance(cause, DATABASE_OUTAGE_ERRORS):
        return DatabaseUnavailableError()
    logger.error("socket_frame_failed", exc_info=cause)
    return ApiError("internal_server_error", "the frame could not be handled")
