from sqlalchemy import select
from sqlalchemy.orm import aliased

from belltower.models.audit_entry import AuditEntry
from belltower.models.event import Event
from belltower.models.user import User
from belltower.schemas.audit_log import AuditLogEntry, AuditLogPage
from belltower.services.administration.audit_descriptions import describe_audit_entry
from belltower.services.pagination import fetch_page


def list_audit_entries(cursor: str | None) -> AuditLogPage:
    """Return the newest entries first, described with the current names."""
    actor, subject = aliased(User), aliased(User)
    statement = (
        select(AuditEntry, actor.name, subject.name, Event.title)
        .join(actor, actor.id == AuditEntry.actor_id)
        .outerjoin(subject, subject.id == AuditEntry.subject_user_id)
        .outerjoin(Event, Event.id == AuditEntry.event_id)
    )
    rows, next_cursor = fetch_page(
        statement, [AuditEntry.created_at, AuditEntry.id], cursor, descending=True
    )
    items = [
        AuditLogEntry(
            id=entry.id,
            action=entry.action,
            actor_id=entry.actor_id,
            subject_user_id=entry.subject_user_id,
            event_id=entry.event_id,
            description=describe_audit_entry(entry, actor_name, subject_name, event_title),
            created_at=entry.created_at,
        )
        for entry, actor_name, subject_name, event_title in rows
    ]
    return AuditLogPage(items=items, next_cursor=next_cursor)
