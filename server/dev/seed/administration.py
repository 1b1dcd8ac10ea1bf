from datetime import timedelta

from belltower.clock import get_current_time
from belltower.models.audit_entry import AuditAction
from belltower.models.user import User
from belltower.services.administration.audit import record_audit_entry
from dev.logins import ADMIN_LOGIN, TEACHER_LOGIN
from dev.seed.events import SeededEvents
from dev.seed.people import get_user


def seed_administration(events: SeededEvents, users: list[User]) -> None:
    """Add one pending and one overdue deletion request, and the start of an audit log."""
    users[-1].deletion_requested_at = get_current_time() - timedelta(days=4)
    users[-2].deletion_requested_at = get_current_time() - timedelta(days=32)
    admin, teacher = get_user(users, ADMIN_LOGIN.name), get_user(users, TEACHER_LOGIN.name)
    record_audit_entry(admin, AuditAction.USER_CREATED, subject_user_id=users[-3].id)
    for _, event in events[1:3]:
        record_audit_entry(teacher, AuditAction.ATTENDEES_EXPORTED, event_id=event.id)
