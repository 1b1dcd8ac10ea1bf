"""Errors that the API returns as JSON. Clients branch on `code`; `message` is for programmers."""

from http import HTTPStatus

from pydantic.alias_generators import to_camel


class ApiError(Exception):
    status = HTTPStatus.BAD_REQUEST

    def __init__(self, code: str, message: str, **details: object) -> None:
        """`details` are values that a client needs to word the error, such as a count."""
        super().__init__(message)
        self.code = code
        self.message = message
        self.details = details
        self.fields: dict[str, str] = {}

    def build_body(self) -> dict[str, object]:
        """Return the fields that an HTTP error and an error frame share."""
        details = {to_camel(name): value for name, value in self.details.items()}
        return {
            "error": self.code,
            "message": self.message,
            "fields": self.fields,
            "details": details,
        }


class UnauthorizedError(ApiError):
    status = HTTPStatus.UNAUTHORIZED

    def __init__(self, message: str) -> None:
        super().__init__("unauthorized", message)


class ForbiddenError(ApiError):
    status = HTTPStatus.FORBIDDEN


class NotFoundError(ApiError):
    status = HTTPStatus.NOT_FOUND

    def __init__(self, resource_name: str, resource_id: object) -> None:
        super().__init__("not_found", f"{resource_name} with id={resource_id} does not exist")


class ConflictError(ApiError):
    """The request is well formed but breaks a rule."""

    status = HTTPStatus.CONFLICT


class InvalidInputError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY

    def __init__(self, fields: dict[str, str], code: str = "invalid_input") -> None:
        """`fields` maps a JSON field path, such as `sessions.0.endAt`, to its problem."""
        super().__init__(code, "; ".join(f"{name}: {text}" for name, text in fields.items()))
        self.fields = fields


class RateLimitedError(ApiError):
    status = HTTPStatus.TOO_MANY_REQUESTS

    def __init__(self, limit_name: str, retry_after_seconds: int) -> None:
        super().__init__(
            "rate_limited",
            f"rate limit {limit_name} is exceeded; retry in {retry_after_seconds} s",
            retry_after_seconds=retry_after_seconds,
        )
        self.retry_after_seconds = retry_after_seconds


class ServiceUnavailableError(ApiError):
    status = HTTPStatus.SERVICE_UNAVAILABLE


class DatabaseUnavailableError(ServiceUnavailableError):
    def __init__(self) -> None:
        super().__init__("service_unavailable", "the database is unavailable or busy")
