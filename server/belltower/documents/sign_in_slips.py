"""Printable slips that give a parent a sign-in code."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date

from reportlab.lib.pagesizes import A4

from belltower.documents.brand_mark import draw_brand_mark
from belltower.documents.card_sheets import CARD_CONTENT_WIDTH, CARD_PADDING, draw_card_sheets
from belltower.documents.dates import format_date
from belltower.documents.fonts import SANS_BOLD
from belltower.documents.palette import INDIGO, PALE_INDIGO, SECONDARY_INK
from belltower.documents.pdf import PdfDocument, create_pdf
from belltower.documents.text import Box, draw_text
from belltower.documents.text_layout import TextStyle

INSTRUCTIONS = (
    "1. Install the Belltower app and choose your school.",
    "2. Tap “I have a sign-in code”.",
    "3. Type the code above. Keep it to yourself.",
)
CODE_BOX = Box(CARD_PADDING, 120, CARD_CONTENT_WIDTH, 34)


@dataclass(frozen=True)
class SignInSlip:
    holder_name: str
    sign_in_code: str
    expires_on: date


def render_sign_in_slips_pdf(school_name: str, slips: Sequence[SignInSlip]) -> bytes:
    """Return eight slips a page. Raises DocumentLimitError over `MAX_CARD_COUNT` slips."""
    with create_pdf(f"Sign-in codes: {school_name}", A4, (school_name, slips)) as pdf:
        draw_card_sheets(pdf, slips, lambda: _draw_instructions(pdf, school_name), _draw_slip)
        return pdf.to_bytes()


def _draw_instructions(pdf: PdfDocument, school_name: str) -> None:
    left, width = CARD_PADDING, CARD_CONTENT_WIDTH
    draw_brand_mark(pdf.canvas, 243, 161, 32, INDIGO)
    draw_text(pdf, school_name, TextStyle(8.5, SANS_BOLD, INDIGO), Box(left, 180, width - 30, 14))
    label_style = TextStyle(8.5, color=SECONDARY_INK)
    draw_text(pdf, "Sign-in code for", label_style, Box(left, 163, width, 12))
    pdf.canvas.setFillColor(PALE_INDIGO)
    code_bottom = CODE_BOX.top - CODE_BOX.height
    pdf.canvas.roundRect(left, code_bottom, width, CODE_BOX.height, 7, stroke=0, fill=1)
    for index, instruction in enumerate(INSTRUCTIONS):
        draw_text(pdf, instruction, TextStyle(9), Box(left, 78 - 14 * index, width, 14))


def _draw_slip(pdf: PdfDocument, slip: SignInSlip) -> None:
    left, width = CARD_PADDING, CARD_CONTENT_WIDTH
    draw_text(pdf, slip.holder_name, TextStyle(14, SANS_BOLD), Box(left, 152, width - 30, 26))
    code_style = TextStyle(17, SANS_BOLD, align="center", tracking_em=0.08)
    draw_text(pdf, slip.sign_in_code, code_style, CODE_BOX)
    expiry = f"Works once. Use it before {format_date(slip.expires_on)}."
    draw_text(pdf, expiry, TextStyle(8.5, color=SECONDARY_INK), Box(left, 29, width, 14))
