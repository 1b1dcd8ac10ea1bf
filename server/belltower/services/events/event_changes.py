"""Applies an edit of an event's schedule to its registrations, and notifies their users."""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import select, update

from belltower.database import db_session
from belltower.errors import ConflictError
from belltower.models.enums import NotificationKind
from belltower.models.event import Event
from belltower.models.registration import IS_ACTIVE_REGISTRATION, Registration
from belltower.services.events.event_sessions import SessionValues
from belltower.services.notification.notifications import notify_users
from belltower.services.registration.session_choices import find_overlapping_sessions


@dataclass(frozen=True)
class Schedule:
    venue_id: UUID | None
    start_at: datetime | None
    sessions: Mapping[UUID, SessionValues]

    def list_times(self, session_ids: Sequence[UUID]) -> list[tuple[datetime | None, ...]]:
        """A registration that has no session yet follows the event's start."""
        sessions = [self.sessions[session_id] for session_id in session_ids]
        return [(session.start_at, session.end_at) for session in sessions] or [(self.start_at,)]

    def list_venue_ids(self, session_ids: Sequence[UUID]) -> list[UUID | None]:
        own_venue_ids = [self.sessions[session_id].venue_id for session_id in session_ids]
        return [self.venue_id, *(venue_id or self.venue_id for venue_id in own_venue_ids)]


class ScheduleChange(StrEnum):
    """Each value is the text of the notification."""

    SESSION_REMOVED = "A session you picked was removed. Please choose your sessions again."
    SESSIONS_OVERLAP = "The times changed and your sessions now overlap. Please choose again."
    TIME_AND_VENUE = "The time and the venue have changed. Open the event to see the new details."
    TIME = "The time has changed. Open the event to see the new schedule."
    VENUE = "The venue has changed. Open the event to see where to go."


def find_schedule_change(
    session_ids: Sequence[UUID], before: Schedule, after: Schedule
) -> ScheduleChange | None:
    """Return the most important change for a user who chose `session_ids`."""
    if any(session_id not in after.sessions for session_id in session_ids):
        return ScheduleChange.SESSION_REMOVED
    is_venue_changed = before.list_venue_ids(session_ids) != after.list_venue_ids(session_ids)
    if before.list_times(session_ids) == after.list_times(session_ids):
        return ScheduleChange.VENUE if is_venue_changed else None
    if find_overlapping_sessions([after.sessions[session_id] for session_id in session_ids]):
        return ScheduleChange.SESSIONS_OVERLAP
    return ScheduleChange.TIME_AND_VENUE if is_venue_changed else ScheduleChange.TIME


def apply_schedule_change(
    event: Event, before: Schedule, after: Schedule, *, is_removal_confirmed: bool
) -> None:
    """Raises ConflictError if a booked session is removed without confirmation."""
    registrations = db_session.execute(
        select(Registration.id, Registration.user_id, Registration.session_ids).where(
            Registration.event_id == event.id, IS_ACTIVE_REGISTRATION
        )
    )
    user_ids_by_change: dict[ScheduleChange, list[UUID]] = defaultdict(list)
    registration_updates = []
    for registration_id, user_id, session_ids in registrations:
        change = find_schedule_change(session_ids, before, after)
        if change is not None:
            user_ids_by_change[change].append(user_id)
        if change in (ScheduleChange.SESSION_REMOVED, ScheduleChange.SESSIONS_OVERLAP):
            kept_ids = [session_id for session_id in session_ids if session_id in after.sessions]
            registration_updates.append(
                {"id": registration_id, "session_ids": kept_ids, "needs_session_choice": True}
            )
    affected_count = len(user_ids_by_change.get(ScheduleChange.SESSION_REMOVED, []))
    if affected_count and not is_removal_confirmed:
        raise ConflictError(
            "session_removal_unconfirmed",
            f"the removed sessions have registration_count={affected_count};"
            " send confirmSessionRemoval=true",
            registration_count=affected_count,
        )
    if registration_updates:
        db_session.execute(update(Registration), registration_updates)
    for change, user_ids in user_ids_by_change.items():
        title = f"Change to {event.title}"
        notify_users(user_ids, NotificationKind.EVENT_CHANGE, title, change.value, event.id)
