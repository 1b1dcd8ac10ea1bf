from typing import Literal

from pydantic import Field

from belltower.schemas.base import RequestModel, ResponseModel

ImportChange = Literal["create", "update"]


class ImportQuery(RequestModel):
    dry_run: bool = False


class ImportRowMessage(ResponseModel):
    row_number: int
    message: str


class ImportSampleRow(ResponseModel):
    row_number: int
    change: ImportChange
    name: str
    detail: str


class ImportResult(ResponseModel):
    """With any error nothing is applied, and the three row counts are 0. Lists are truncated."""

    created_count: int = 0
    updated_count: int = 0
    unchanged_count: int = 0
    error_count: int = 0
    errors: list[ImportRowMessage] = Field(default_factory=list)
    warning_count: int = 0
    warnings: list[ImportRowMessage] = Field(default_factory=list)
    sample_rows: list[ImportSampleRow] = Field(default_factory=list)
