import re
from datetime import UTC, date, datetime, timedelta

import pytest

from belltower.documents.attendee_list import AttendeeListRow, render_attendee_list_pdf
from belltower.documents.errors import DocumentLimitError
from belltower.documents.event_heading import EventHeading
from belltower.documents.host_schedule import HostSchedule, ScheduleSlot, render_host_schedules_pdf
from belltower.documents.sign_in_slips import SignInSlip, render_sign_in_slips_pdf
from belltower.documents.tickets import PrintableTicket, render_tickets_pdf
from tests.documents.pdf_inspection import decode_qr_codes, extract_page_texts, subtract_pages

START_AT = datetime(2027, 3, 8, 9, tzinfo=UTC)
HEADING = EventHeading("Riverside Academy", "Science Fair", START_AT, "Great Hall")


def build_slot(offset_minutes, *attendee_names):
    start_at = START_AT + timedelta(minutes=offset_minutes)
    return ScheduleSlot(start_at, start_at + timedelta(minutes=10), attendee_names)


def render_numbered_list(row_count):
    rows = [AttendeeListRow(f"Student {index}") for index in range(row_count)]
    return extract_page_texts(render_attendee_list_pdf(HEADING, rows))


def test_attendee_list_prints_every_row_once_in_order():
    text = " ".join(render_numbered_list(70))

    assert re.findall(r"Student (\d+)", text) == [str(index) for index in range(70)]


def test_attendee_list_numbers_its_pages():
    text = " ".join(render_numbered_list(40))

    assert re.findall(r"Page \d of \d", text) == ["Page 1 of 2", "Page 2 of 2"]


def test_attendee_list_ticks_the_box_of_the_checked_in_row():
    ana_first = [AttendeeListRow("Ana", is_checked_in=True), AttendeeListRow("Sam")]
    sam_first = [AttendeeListRow("Ana"), AttendeeListRow("Sam", is_checked_in=True)]

    mask = subtract_pages(
        *(render_attendee_list_pdf(HEADING, rows) for rows in (ana_first, sam_first))
    )

    left, _, right, _ = mask.getbbox()
    assert 10 < right - left < 22


def test_attendee_list_marks_an_unsupported_name():
    pdf = render_attendee_list_pdf(HEADING, [AttendeeListRow("ស្រីពៅ Chan", "s.chan")])

    assert "[…] Chan s.chan" in extract_page_texts(pdf)[0]


def test_empty_attendee_list_has_one_page():
    [text] = render_numbered_list(0)

    assert "0 on the list" in text


def test_every_ticket_on_a_page_decodes():
    codes = {f"1.{index}." + "aZ9-_x" * 18 for index in range(8)}

    pdf = render_tickets_pdf(HEADING, [PrintableTicket("Ana", code) for code in codes])

    assert decode_qr_codes(pdf) == codes


def test_ninth_ticket_starts_a_page():
    pdf = render_tickets_pdf(HEADING, [PrintableTicket("Ana", "code")] * 9)

    assert [text.count("Ana") for text in extract_page_texts(pdf)] == [8, 1]


def test_tickets_over_the_limit_are_refused():
    with pytest.raises(DocumentLimitError, match="5,000"):
        render_tickets_pdf(HEADING, [PrintableTicket("Ana", "code")] * 5001)


def test_each_host_has_a_page_with_only_their_bookings():
    schedules = [
        HostSchedule("Ms Okafor", [build_slot(0, "Ana")]),
        HostSchedule("Mr Lee", [build_slot(0, "Sam")]),
    ]

    pages = extract_page_texts(render_host_schedules_pdf(HEADING, schedules))

    names = [re.findall("Okafor|Lee|Ana|Sam", text) for text in pages]
    assert names == [["Okafor", "Ana"], ["Lee", "Sam"]]


def test_host_schedule_is_chronological_and_includes_free_slots():
    schedule = HostSchedule("Ms Okafor", [build_slot(15, "Ana"), build_slot(0)])

    [text] = extract_page_texts(render_host_schedules_pdf(HEADING, [schedule]))

    assert "09:00\N{EN DASH}09:10 Not booked 09:15\N{EN DASH}09:25 Ana" in text


def test_sign_in_slip_has_the_code_expiry_and_instructions():
    slip = SignInSlip("Mei 李", "7KQ2-M9XD-4TPA", date(2027, 1, 25))

    [text] = extract_page_texts(render_sign_in_slips_pdf("Riverside Academy", [slip]))

    for expected in ("Mei 李", "7KQ2-M9XD-4TPA", "January 25, 2027", "I have a sign-in code"):
        assert expected in text
