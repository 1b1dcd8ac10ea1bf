"""What an import would write, and what it has to report about its rows."""

from collections.abc import Iterator, Mapping
from contextlib import contextmanager
from dataclasses import dataclass, field
from operator import attrgetter
from typing import Generic, TypeVar

from belltower.documents.errors import SpreadsheetError
from belltower.schemas.imports import (
    ImportChange,
    ImportResult,
    ImportRowError,
    ImportRowWarning,
    ImportSampleRow,
)

MAX_MESSAGE_COUNT = 100
SAMPLE_ROW_COUNT_PER_CHANGE = 5
MAX_QUOTED_LENGTH = 60

RecordT = TypeVar("RecordT")


class RowError(SpreadsheetError):
    def __init__(self, user_message: str) -> None:
        super().__init__("invalid_row", user_message)


def quote_cell(text: str) -> str:
    return f"“{text[:MAX_QUOTED_LENGTH]}{'…' if len(text) > MAX_QUOTED_LENGTH else ''}”"


def require_valid_lengths(values: Mapping[str, str], max_lengths: Mapping[str, int]) -> None:
    """Raise RowError if the name is empty or a value is too long."""
    if not values["name"]:
        raise RowError("The name is missing.")
    for key, max_length in max_lengths.items():
        if len(values[key]) > max_length:
            raise RowError(f"The {key} cell is longer than {max_length} characters.")


@dataclass
class ImportPlan(Generic[RecordT]):
    records: list[RecordT] = field(default_factory=list)
    changed_rows: list[ImportSampleRow] = field(default_factory=list)
    unchanged_count: int = 0
    errors: list[ImportRowError] = field(default_factory=list)
    warnings: list[ImportRowWarning] = field(default_factory=list)

    @property
    def is_applicable(self) -> bool:
        return bool(self.records) and not self.errors

    @contextmanager
    def collect_error(self, row_number: int) -> Iterator[None]:
        try:
            yield
        except SpreadsheetError as error:
            self.errors.append(ImportRowError(row_number=row_number, message=error.user_message))

    def add_warning(self, row_number: int, message: str) -> None:
        self.warnings.append(ImportRowWarning(row_number=row_number, message=message))

    def add_duplicate(self, row_number: int, first_row_number: int) -> None:
        self.add_warning(row_number, f"This repeats row {first_row_number}, so it is skipped.")

    def add_record(
        self, row_number: int, record: RecordT, stored: RecordT | None, name: str, detail: str
    ) -> None:
        if record == stored:
            self.unchanged_count += 1
            return
        self.records.append(record)
        change: ImportChange = "create" if stored is None else "update"
        self.changed_rows.append(
            ImportSampleRow(row_number=row_number, change=change, name=name, detail=detail)
        )

    def build_result(self) -> ImportResult:
        changed_rows = [] if self.errors else self.changed_rows
        created_rows = [row for row in changed_rows if row.change == "create"]
        updated_rows = [row for row in changed_rows if row.change == "update"]
        get_row_number = attrgetter("row_number")
        return ImportResult(
            created_count=len(created_rows),
            updated_count=len(updated_rows),
            unchanged_count=0 if self.errors else self.unchanged_count,
            error_count=len(self.errors),
            errors=sorted(self.errors, key=get_row_number)[:MAX_MESSAGE_COUNT],
            warning_count=len(self.warnings),
            warnings=sorted(self.warnings, key=get_row_number)[:MAX_MESSAGE_COUNT],
            sample_rows=created_rows[:SAMPLE_ROW_COUNT_PER_CHANGE]
            + updated_rows[:SAMPLE_ROW_COUNT_PER_CHANGE],
        )
