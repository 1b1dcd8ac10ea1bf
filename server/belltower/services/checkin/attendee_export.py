from datetime import datetime, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from belltower.documents.csv_export import render_csv
from belltower.models.audit_entry import AuditAction
from belltower.models.event import Event
from belltower.models.event_session import EventSession
from belltower.models.user import User
from belltower.schemas.attendees import AttendeeFilter
from belltower.services.administration.audit import record_audit_entry
from belltower.services.checkin.attendees import load_attendee_rows
from belltower.services.lookup import get_by_id
from belltower.services.rate_limits import RateLimit, enforce_rate_limit

CSV_HEADER = ("Name", "Email", "Role", "Status", "Sessions", "Checked in at", "Completed")
CSV_EXPORT_LIMIT = RateLimit("attendee_csv_export", 60, timedelta(minutes=10))


def export_attendees_csv(staff: User, event_id: UUID, filters: AttendeeFilter) -> tuple[str, bytes]:
    """Return the event's title and the CSV file, and record the export in the audit log."""
    enforce_rate_limit(CSV_EXPORT_LIMIT, staff.id)
    event = get_by_id(Event, event_id)
    zone = staff.school.zone
    labels = {session.id: _describe_session(session, zone) for session in event.sessions}
    attendee_rows = load_attendee_rows(event, filters)
    csv_rows = [
        (
            name,
            email,
            role.value,
            status.value,
            "; ".join(labels[session_id] for session_id in session_ids if session_id in labels),
            _format_local_time(checked_in_at, zone) if checked_in_at else None,
            "yes" if is_complete else "no",
        )
        for _, name, email, role, status, session_ids, checked_in_at, is_complete in attendee_rows
    ]
    record_audit_entry(
        staff,
        AuditAction.ATTENDEES_EXPORTED,
        event_id=event.id,
        details={"format": "csv", "rowCount": len(csv_rows)},
    )
    return event.title, render_csv(CSV_HEADER, csv_rows)


def _describe_session(session: EventSession, zone: ZoneInfo) -> str:
    host = f" with {session.host_name}" if session.host_name else ""
    return f"{session.title}{host} ({session.start_at.astimezone(zone):%H:%M})"


def _format_local_time(time: datetime, zone: ZoneInfo) -> str:
    """Omit the offset, so that a spreadsheet reads the cell as a date and time."""
    return time.astimezone(zone).replace(tzinfo=None).isoformat(" ", "minutes")
