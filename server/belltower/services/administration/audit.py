from uuid import UUID

from belltower.database import db_session
from belltower.models.audit_entry import AuditAction, AuditEntry
from belltower.models.user import User


def record_audit_entry(
    actor: User,
    action: AuditAction,
    *,
    subject_user_id: UUID | None = None,
    event_id: UUID | None = None,
    details: dict[str, str | int | bool] | None = None,
) -> None:
    """Add an entry to the audit log. `details` must not contain names or e-mail addresses."""
    db_session.add(
        AuditEntry(
            action=action,
            actor_id=actor.id,
            subject_user_id=subject_user_id,
            event_id=event_id,
            details=details or {},
        )
    )
