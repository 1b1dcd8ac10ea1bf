"""The printable appointment schedule of each host."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime

from belltower.documents.event_heading import EventHeading
from belltower.documents.fonts import SANS_BOLD
from belltower.documents.table_pages import (
    CAPTION_STYLE,
    TableColumn,
    TableRow,
    TableSection,
    render_table_pdf,
)
from belltower.documents.text_layout import TextStyle

COLUMNS = (
    TableColumn("Time", 0.2, TextStyle(10.5, SANS_BOLD)),
    TableColumn("Booked by", 0.42, TextStyle(10.5)),
    TableColumn("Notes", 0.38, CAPTION_STYLE),
)


@dataclass(frozen=True)
class ScheduleSlot:
    """`start_at` and `end_at` are in the school's time zone."""

    start_at: datetime
    end_at: datetime
    attendee_names: Sequence[str]


@dataclass(frozen=True)
class HostSchedule:
    host_name: str
    slots: Sequence[ScheduleSlot]
    venue_name: str = ""


def render_host_schedules_pdf(heading: EventHeading, schedules: Sequence[HostSchedule]) -> bytes:
    """Return a PDF in which each host starts a page, with slots in chronological order."""
    sections = [_build_section(schedule) for schedule in schedules]
    return render_table_pdf(heading, COLUMNS, sections or [TableSection("No appointments", "", [])])


def _build_section(schedule: HostSchedule) -> TableSection:
    rows = []
    for slot in sorted(schedule.slots, key=lambda slot: slot.start_at):
        time_range = f"{slot.start_at:%H:%M}\N{EN DASH}{slot.end_at:%H:%M}"
        booked_rows = [TableRow((time_range, name, ""), False) for name in slot.attendee_names]
        rows += booked_rows or [TableRow((time_range, "", "Not booked"), None)]
    booked_count = sum(bool(slot.attendee_names) for slot in schedule.slots)
    summary = (schedule.venue_name, f"{booked_count} of {len(schedule.slots)} booked")
    return TableSection(schedule.host_name, " · ".join(filter(None, summary)), rows)
