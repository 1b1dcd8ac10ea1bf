from dataclasses import dataclass

from belltower.models.enums import CertificateType, Role
from belltower.models.event import EventStatus


@dataclass(frozen=True)
class SessionPlan:
    title: str
    offset_minutes: int
    duration_minutes: int
    venue: str | None = None
    capacity: int | None = None
    host_name: str | None = None


@dataclass(frozen=True)
class EventPlan:
    title: str
    category: str
    venue: str
    day_offset: int
    # `HH:MM` in the school's zone, or minutes from now for an event of today.
    start: str | int
    capacity: int
    registration_count: int
    description: str
    duration_minutes: int = 60
    sessions: tuple[SessionPlan, ...] = ()
    audience: tuple[Role, ...] = tuple(Role)
    certificate_type: CertificateType = CertificateType.NONE
    status: EventStatus = EventStatus.PUBLISHED
    cancellation_reason: str = ""
    registration_opens_in_days: int | None = None
    # Names of people who register last, and so wait if the event is full.
    participants: tuple[str, ...] = ()
