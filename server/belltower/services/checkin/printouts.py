"""An event's printable PDFs, for staff. Each function returns the file's title and the PDF."""

from collections import defaultdict
from collections.abc import Callable, Sequence
from datetime import timedelta
from typing import TypeVar
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.orm import contains_eager, selectinload

from belltower.database import db_session, release_connection
from belltower.documents.attendee_list import AttendeeListRow, render_attendee_list_pdf
from belltower.documents.event_heading import EventHeading
from belltower.documents.host_schedule import HostSchedule, ScheduleSlot, render_host_schedules_pdf
from belltower.documents.tickets import PrintableTicket, render_tickets_pdf
from belltower.errors import ConflictError
from belltower.models.audit_entry import AuditAction
from belltower.models.event import Event
from belltower.models.event_session import EventSession
from belltower.models.registration import SEAT_HOLDING_STATUSES, Registration, RegistrationStatus
from belltower.models.user import User
from belltower.services.accounts.display_names import get_email_local_part
from belltower.services.administration.audit import record_audit_entry
from belltower.services.lookup import get_by_id
from belltower.services.rate_limits import RateLimit, enforce_rate_limit
from belltower.services.registration.tickets import get_ticket_code

ItemT = TypeVar("ItemT")

# Allows one schedule for each host of a large parents' evening.
PRINTOUT_LIMIT = RateLimit("printout", 120, timedelta(minutes=10))


def export_attendee_list(staff: User, event_id: UUID) -> tuple[str, bytes]:
    enforce_rate_limit(PRINTOUT_LIMIT, staff.id)
    event = get_by_id(Event, event_id)
    # An event's only session would repeat on every row.
    sessions = event.sessions if len(event.sessions) > 1 else []
    labels = {session.id: _describe_session(session, staff.school.zone) for session in sessions}
    rows = [
        AttendeeListRow(
            name=registration.user.name,
            detail=_describe_user(registration.user),
            sessions="; ".join(sorted(filter(None, map(labels.get, registration.session_ids)))),
            is_checked_in=registration.status is RegistrationStatus.CHECKED_IN,
        )
        for registration in _load_seat_holders(event)
    ]
    action = AuditAction.ATTENDEES_EXPORTED
    return f"{event.title} attendees", _export_pdf(
        staff, event, action, render_attendee_list_pdf, rows
    )


def export_tickets(staff: User, event_id: UUID) -> tuple[str, bytes]:
    enforce_rate_limit(PRINTOUT_LIMIT, staff.id)
    event = get_by_id(Event, event_id)
    tickets = [
        PrintableTicket(registration.user.name, ticket_code, _describe_user(registration.user))
        for registration in _load_seat_holders(event)
        if (ticket_code := get_ticket_code(registration))
    ]
    if not tickets:
        raise ConflictError("no_tickets", f"event_id={event_id} has no seat holders")
    action = AuditAction.TICKETS_EXPORTED
    return f"{event.title} tickets", _export_pdf(staff, event, action, render_tickets_pdf, tickets)


def export_host_schedules(staff: User, event_id: UUID, host_name: str | None) -> tuple[str, bytes]:
    enforce_rate_limit(PRINTOUT_LIMIT, staff.id)
    event = get_by_id(Event, event_id)
    sessions_by_host = defaultdict(list)
    for session in db_session.scalars(
        select(EventSession)
        .where(EventSession.event_id == event.id)
        .options(selectinload(EventSession.venue))
        .order_by(EventSession.start_at)
    ):
        if session.host_name and host_name in (None, session.host_name):
            sessions_by_host[session.host_name].append(session)
    if not sessions_by_host:
        raise ConflictError("no_hosts", f"event_id={event_id} has no session with a matching host")
    names_by_session_id: dict[UUID, list[str]] = defaultdict(list)
    for registration in _load_seat_holders(event):
        for session_id in registration.session_ids:
            names_by_session_id[session_id].append(registration.user.name)
    schedules = [
        _build_schedule(name, sessions, names_by_session_id, staff.school.zone)
        for name, sessions in sorted(sessions_by_host.items())
    ]
    action = AuditAction.SCHEDULE_EXPORTED
    content = _export_pdf(staff, event, action, render_host_schedules_pdf, schedules)
    return f"{event.title} schedule {host_name or ''}", content


def _load_seat_holders(event: Event) -> Sequence[Registration]:
    return db_session.scalars(
        select(Registration)
        .join(Registration.user)
        .options(contains_eager(Registration.user))
        .where(Registration.event_id == event.id, Registration.status.in_(SEAT_HOLDING_STATUSES))
        .order_by(User.name, Registration.id)
    ).all()


def _describe_user(user: User) -> str:
    """The address's local part tells namesakes apart."""
    return " · ".join(filter(None, (user.role.capitalize(), get_email_local_part(user.email))))


def _describe_session(session: EventSession, zone: ZoneInfo) -> str:
    return f"{session.start_at.astimezone(zone):%H:%M} {session.host_name or session.title}"


def _build_schedule(
    host_name: str,
    sessions: Sequence[EventSession],
    names_by_session_id: dict[UUID, list[str]],
    zone: ZoneInfo,
) -> HostSchedule:
    slots = [
        ScheduleSlot(
            session.start_at.astimezone(zone),
            session.end_at.astimezone(zone),
            names_by_session_id[session.id],
        )
        for session in sessions
    ]
    venue_names = dict.fromkeys(session.venue.name for session in sessions if session.venue)
    return HostSchedule(host_name, slots, ", ".join(venue_names))


def _export_pdf(
    staff: User,
    event: Event,
    action: AuditAction,
    render_pdf: Callable[[EventHeading, Sequence[ItemT]], bytes],
    items: Sequence[ItemT],
) -> bytes:
    """Render without a database connection, then record the export in the audit log."""
    heading = EventHeading(
        school_name=staff.school.name,
        event_title=event.title,
        start_at=event.start_at and event.start_at.astimezone(staff.school.zone),
        venue_name=event.venue.name if event.venue else "",
    )
    release_connection()
    content = render_pdf(heading, items)
    record_audit_entry(
        staff, action, event_id=event.id, details={"format": "pdf", "rowCount": len(items)}
    )
    return content
