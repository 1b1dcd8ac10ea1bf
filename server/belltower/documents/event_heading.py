"""The facts that identify an event on paper."""

from dataclasses import dataclass
from datetime import datetime

from belltower.documents.dates import format_date


@dataclass(frozen=True)
class EventHeading:
    """`start_at` is in the school's time zone, or None for an event without sessions."""

    school_name: str
    event_title: str
    start_at: datetime | None
    venue_name: str = ""

    def format_start(self) -> str:
        if self.start_at is None:
            return ""
        return f"{self.start_at:%A}, {format_date(self.start_at)} · {self.start_at:%H:%M}"
