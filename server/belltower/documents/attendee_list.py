"""The printable attendee list."""

from collections.abc import Sequence
from dataclasses import dataclass

from belltower.documents.event_heading import EventHeading
from belltower.documents.table_pages import (
    CAPTION_STYLE,
    TableColumn,
    TableRow,
    TableSection,
    render_table_pdf,
)
from belltower.documents.text_layout import TextStyle


@dataclass(frozen=True)
class AttendeeListRow:
    """`detail` tells namesakes apart, for example by role and e-mail address."""

    name: str
    detail: str = ""
    sessions: str = ""
    is_checked_in: bool = False


def render_attendee_list_pdf(heading: EventHeading, rows: Sequence[AttendeeListRow]) -> bytes:
    """Return a checklist of `rows` in the order given."""
    has_sessions = any(row.sessions for row in rows)
    columns = (
        TableColumn("Name", 0.38, TextStyle(10.5)),
        TableColumn("Details", 0.32, CAPTION_STYLE),
        TableColumn("Sessions" if has_sessions else "Notes", 0.3, CAPTION_STYLE),
    )
    checked_in_count = sum(row.is_checked_in for row in rows)
    section = TableSection(
        title="Attendee list",
        summary=f"{len(rows):,} on the list · {checked_in_count:,} checked in",
        rows=[TableRow((row.name, row.detail, row.sessions), row.is_checked_in) for row in rows],
    )
    return render_table_pdf(heading, columns, [section])
