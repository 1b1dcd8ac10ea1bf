import logging
import sys
import traceback

import structlog
from structlog.typing import EventDict, WrappedLogger


def _describe_exception(_logger: WrappedLogger, _level: str, entry: EventDict) -> EventDict:
    """Log an exception's class and frames. Its message may quote a name or an address."""
    exc_info = entry.pop("exc_info", None)
    if exc_info:
        error = exc_info[1] if isinstance(exc_info, tuple) else sys.exception()
        entry["error_class"] = type(error).__name__
        entry["traceback"] = traceback.format_tb(error.__traceback__) if error else []
    return entry


def configure_logging() -> None:
    """Write one JSON object a line to standard output, for libraries' logs too."""
    processors: list[structlog.typing.Processor] = [
        structlog.contextvars.merge_contextvars,
        structlog.processors.add_log_level,
        structlog.processors.TimeStamper(fmt="iso"),
        _describe_exception,
    ]
    renderer = structlog.processors.JSONRenderer()
    structlog.configure(
        processors=[*processors, renderer],
        logger_factory=structlog.WriteLoggerFactory(),
        cache_logger_on_first_use=True,
    )
    handler = logging.StreamHandler(sys.stdout)
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(processor=renderer, foreign_pre_chain=processors)
    )
    logging.basicConfig(handlers=[handler], level=logging.WARNING)
