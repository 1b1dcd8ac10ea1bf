from datetime import UTC, date, datetime
from typing import Annotated, Generic, TypeVar

from pydantic import AfterValidator, AwareDatetime, BaseModel, ConfigDict, Field, field_validator
from pydantic.alias_generators import to_camel

ItemT = TypeVar("ItemT")
DateT = TypeVar("DateT", date, datetime)

SUPPORTED_YEARS = range(2000, 2200)


def _require_supported_year(value: DateT) -> DateT:
    if value.year not in SUPPORTED_YEARS:
        raise ValueError(f"year={value.year} is outside {SUPPORTED_YEARS}")
    return value


def _convert_to_utc(value: datetime) -> datetime:
    return value.astimezone(UTC)


CalendarDate = Annotated[date, AfterValidator(_require_supported_year)]
Timestamp = Annotated[
    AwareDatetime, AfterValidator(_require_supported_year), AfterValidator(_convert_to_utc)
]
SearchQuery = Annotated[str, Field(max_length=200)]


class RequestModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel, validate_by_name=True, str_strip_whitespace=True
    )

    @field_validator("*")
    @classmethod
    def reject_nul_character(cls, value: object) -> object:
        if isinstance(value, str) and "\x00" in value:
            raise ValueError("text must not contain the NUL character")
        return value


class ResponseModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        from_attributes=True,
        json_schema_mode_override="serialization",
        json_schema_serialization_defaults_required=True,
    )


class PageQuery(RequestModel):
    cursor: str | None = Field(default=None, max_length=2000)


class Page(ResponseModel, Generic[ItemT]):
    """Subclass this for each list, so that the OpenAPI schema has a plain name."""

    items: list[ItemT]
    next_cursor: str | None = None


class ErrorResponse(ResponseModel):
    error: str
    message: str
    fields: dict[str, str]
    details: dict[str, object]
