"""Validation of the rows of a list of people."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from typing import Any

from belltower.documents.spreadsheets.reader import SpreadsheetRow
from belltower.models.enums import Role
from belltower.schemas.users import MAX_NAME_LENGTH, is_email_address
from belltower.services.imports.plan import ImportPlan, RowError, quote_cell, require_valid_lengths

ROLE_SYNONYMS = {
    Role.STUDENT: ("pupil", "learner"),
    Role.PARENT: ("guardian", "parent/guardian", "carer", "parent/carer", "mother", "father"),
    Role.STAFF: ("teacher", "faculty", "employee", "staff member", "teaching assistant"),
    Role.ATTENDEE: ("guest", "visitor"),
}
ROLES_BY_WORD = {word: role for role, words in ROLE_SYNONYMS.items() for word in (role, *words)}


@dataclass(frozen=True)
class UserRow:
    row_number: int = field(compare=False)
    name: str
    email: str
    role: Role | None


def parse_user_rows(rows: Sequence[SpreadsheetRow], plan: ImportPlan[Any]) -> list[UserRow]:
    """Return one row for each valid address, and report the other rows to `plan`."""
    rows_by_email: dict[str, UserRow] = {}
    for spreadsheet_row in rows:
        with plan.collect_error(spreadsheet_row.row_number):
            row = _parse_row(spreadsheet_row)
            first_row = rows_by_email.setdefault(row.email, row)
            if first_row != row:
                raise RowError(
                    f"{row.email} is also in row {first_row.row_number}, with another name or "
                    "role. Each person needs their own address."
                )
            if first_row is not row:
                plan.add_duplicate(row.row_number, first_row.row_number)
    return list(rows_by_email.values())


def _parse_row(row: SpreadsheetRow) -> UserRow:
    require_valid_lengths(row.values, {"name": MAX_NAME_LENGTH})
    email = row.values["email"]
    if not email:
        raise RowError("The email address is missing.")
    if not is_email_address(email):
        raise RowError(f"{quote_cell(email)} isn't an email address.")
    role = _parse_role(row.values["role"])
    return UserRow(row.row_number, row.values["name"], email.lower(), role)


def _parse_role(text: str) -> Role | None:
    if not text:
        return None
    word = text.casefold().replace(" / ", "/").removesuffix("s")
    if word not in ROLES_BY_WORD:
        raise RowError(f"{quote_cell(text)} isn't a role. Use student, parent, staff or attendee.")
    return ROLES_BY_WORD[word]
