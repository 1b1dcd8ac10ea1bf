"""Import of people, matched to the school's users by e-mail address."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import Row, select

from belltower.database import db_session
from belltower.documents.spreadsheets.columns import PEOPLE_COLUMNS
from belltower.models.audit_entry import AuditAction
from belltower.models.enums import Role
from belltower.models.school import School
from belltower.models.user import User
from belltower.schemas.imports import ImportResult
from belltower.services.accounts.membership import is_email_allowed
from belltower.services.administration.role_changes import RoleChange, complete_role_changes
from belltower.services.imports.files import read_import_file
from belltower.services.imports.plan import ImportPlan, RowError
from belltower.services.imports.storage import record_import, upsert_records
from belltower.services.imports.user_rows import UserRow, parse_user_rows

StoredUser = Row[*tuple[Any, ...]]


@dataclass(frozen=True)
class UserRecord:
    id: UUID
    name: str
    email: str
    role: Role


def import_users(admin: User, content: bytes, *, dry_run: bool) -> ImportResult:
    plan = ImportPlan[UserRecord]()
    rows = parse_user_rows(read_import_file(admin, content, PEOPLE_COLUMNS), plan)
    stored_users = _load_users_by_email(rows, lock=not dry_run)
    for row in rows:
        with plan.collect_error(row.row_number):
            _plan_row(plan, admin.school, row, stored_users.get(row.email))
    result = plan.build_result()
    if plan.is_applicable and not dry_run:
        upsert_records(User, plan.records)
        role_changes = [
            RoleChange(record.id, stored.role, record.role)
            for record in plan.records
            if (stored := stored_users.get(record.email)) and stored.role is not record.role
        ]
        complete_role_changes(admin, role_changes)
        record_import(admin, AuditAction.USERS_IMPORTED, result)
    return result


def _load_users_by_email(rows: Sequence[UserRow], *, lock: bool) -> dict[str | None, StoredUser]:
    statement = select(
        User.id, User.name, User.email, User.role, User.is_admin, User.is_active
    ).where(User.email.in_([row.email for row in rows]))
    if lock:
        statement = statement.order_by(User.id).with_for_update(key_share=True)
    return {user.email: user for user in db_session.execute(statement)}


def _plan_row(
    plan: ImportPlan[UserRecord], school: School, row: UserRow, stored: StoredUser | None
) -> None:
    role = row.role or (stored.role if stored else school.default_role)
    if stored and stored.is_admin and role is not Role.STAFF:
        role = Role.STAFF
        plan.add_warning(row.row_number, f"{row.name} is an admin, so their role stays staff.")
    if not is_email_allowed(school, row.email, role):
        domains = " or ".join(f"@{domain}" for domain in school.allowed_domains)
        raise RowError(
            f"Staff and students need an address that ends in {domains}. "
            f"Correct {row.email}, or set the role to parent or attendee."
        )
    if stored and stored.role is not role:
        plan.add_warning(
            row.row_number, f"{row.name} changes from {stored.role} to {role} and is signed out."
        )
    if stored and not stored.is_active:
        plan.add_warning(row.row_number, f"{row.name} stays deactivated.")
    plan.add_record(
        row.row_number,
        UserRecord(stored.id if stored else uuid4(), row.name, row.email, role),
        UserRecord(stored.id, stored.name, stored.email, stored.role) if stored else None,
        row.name,
        f"{role.capitalize()} · {row.email}",
    )
