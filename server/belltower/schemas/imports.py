from typing import Literal

from belltower.schemas.base import RequestModel, ResponseModel

ImportChange = Literal["create", "update"]


class ImportQuery(RequestModel):
    dry_run: bool = False


class ImportRowMessage(ResponseModel):
    row_number: int
    message: str


class ImportRowError(ImportRowMessage):
    """Stops the whole import."""


class ImportRowWarning(ImportRowMessage):
    """Does not stop the import."""


class ImportSampleRow(ResponseModel):
    row_number: int
    change: ImportChange
    name: str
    detail: str


class ImportResult(ResponseModel):
    """With any error nothing is applied, and the three row counts are 0. Lists are truncated."""

    created_count: int
    updated_count: int
    unchanged_count: int
    error_count: int
    errors: list[ImportRowError]
    warning_count: int
    warnings: list[ImportRowWarning]
    sample_rows: list[ImportSampleRow]
