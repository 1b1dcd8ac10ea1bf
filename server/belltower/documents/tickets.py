"""Printable tickets."""

from collections.abc import Sequence
from dataclasses import dataclass

from reportlab.lib.pagesizes import A4

from belltower.documents.brand_mark import draw_brand_mark
from belltower.documents.card_sheets import CARD_CONTENT_WIDTH, CARD_PADDING, draw_card_sheets
from belltower.documents.event_heading import EventHeading
from belltower.documents.fonts import SANS_BOLD
from belltower.documents.palette import INDIGO, SECONDARY_INK
from belltower.documents.pdf import PdfDocument, create_pdf
from belltower.documents.qr_code import draw_qr_code
from belltower.documents.text import Box, draw_text
from belltower.documents.text_layout import TextStyle

TEXT_WIDTH_POINTS = 122
DETAIL_STYLE = TextStyle(8.5, color=SECONDARY_INK)


@dataclass(frozen=True)
class PrintableTicket:
    holder_name: str
    ticket_code: str
    detail: str = ""


def render_tickets_pdf(heading: EventHeading, tickets: Sequence[PrintableTicket]) -> bytes:
    """Return eight tickets a page. Raises DocumentLimitError over `MAX_CARD_COUNT` tickets."""
    with create_pdf(f"Tickets: {heading.event_title}", A4, (heading, tickets)) as pdf:
        draw_card_sheets(pdf, tickets, lambda: _draw_event(pdf, heading), _draw_ticket)
        return pdf.to_bytes()


def _draw_event(pdf: PdfDocument, heading: EventHeading) -> None:
    left, header_width = CARD_PADDING, CARD_CONTENT_WIDTH - 30
    draw_brand_mark(pdf.canvas, 243, 161, 32, INDIGO)
    school_style = TextStyle(8.5, SANS_BOLD, INDIGO)
    draw_text(pdf, heading.school_name, school_style, Box(left, 180, header_width, 14))
    draw_text(pdf, heading.event_title, TextStyle(14, SANS_BOLD), Box(left, 167, header_width, 30))
    draw_text(pdf, heading.format_start(), DETAIL_STYLE, Box(left, 62, TEXT_WIDTH_POINTS, 23))
    draw_text(pdf, heading.venue_name, DETAIL_STYLE, Box(left, 39, TEXT_WIDTH_POINTS, 23))
    pdf.canvas.setFillColor(INDIGO)
    pdf.canvas.rect(left, 66, 24, 1.5, stroke=0, fill=1)


def _draw_ticket(pdf: PdfDocument, ticket: PrintableTicket) -> None:
    name_box = Box(CARD_PADDING, 128, TEXT_WIDTH_POINTS, 35)
    draw_text(pdf, ticket.holder_name, TextStyle(13, SANS_BOLD), name_box)
    draw_text(pdf, ticket.detail, DETAIL_STYLE, Box(CARD_PADDING, 94, TEXT_WIDTH_POINTS, 23))
    draw_qr_code(pdf.canvas, ticket.ticket_code, left=140, bottom=10, size=124)
