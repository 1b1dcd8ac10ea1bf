"""The wording and text layout that the certificate designs share. Lengths are in points."""

from dataclasses import dataclass, replace
from datetime import date
from typing import Literal

from reportlab.lib.pagesizes import A4, landscape

from belltower.documents.dates import format_date
from belltower.documents.fonts import SANS_BOLD, make_printable
from belltower.documents.palette import INK, SECONDARY_INK
from belltower.documents.pdf import PdfDocument
from belltower.documents.qr_code import draw_qr_code
from belltower.documents.text import Box, draw_text
from belltower.documents.text_layout import TextStyle

CertificateTemplate = Literal["classic", "modern", "festive"]
CertificateType = Literal["participation", "completion"]

PAGE_WIDTH, PAGE_HEIGHT = landscape(A4)
QR_CODE_SIZE = 72
ACHIEVEMENT_PHRASES = {"participation": "for taking part in", "completion": "for completing"}


@dataclass(frozen=True)
class CertificateDocument:
    template: CertificateTemplate
    certificate_type: CertificateType
    school_name: str
    holder_name: str
    event_title: str
    event_date: date
    verify_code: str
    verification_url: str


def draw_title(
    pdf: PdfDocument,
    certificate: CertificateDocument,
    style: TextStyle,
    accent_color: str,
    box: Box,
) -> None:
    """Draw the school, the word "Certificate" in `style`, and the certificate's type."""
    school_style = TextStyle(15, SANS_BOLD, style.color, style.align)
    type_style = TextStyle(13, SANS_BOLD, accent_color, style.align, tracking_em=0.3)
    draw_text(pdf, certificate.school_name, school_style, box._replace(height=32))
    draw_text(pdf, "Certificate", style, box._replace(top=box.top - 24, height=box.height - 38))
    type_box = box._replace(top=box.top - box.height + 20, height=20)
    draw_text(pdf, f"of {certificate.certificate_type}".upper(), type_style, type_box)


def draw_award(
    pdf: PdfDocument, certificate: CertificateDocument, name_style: TextStyle, box: Box
) -> None:
    """Draw the holder and the event, with the gap for a rule 88 points below `box.top`."""
    phrase_style = TextStyle(13, color=SECONDARY_INK, align=name_style.align)
    event_title = certificate.event_title if make_printable(certificate.event_title) else "an event"
    lines = (
        ("Presented to", phrase_style, 0, 18),
        (certificate.holder_name, name_style, 19, 64),
        (ACHIEVEMENT_PHRASES[certificate.certificate_type], phrase_style, 100, 18),
        (event_title, replace(name_style, size=23, color=INK), 121, box.height - 121),
    )
    for text, style, offset, height in lines:
        draw_text(pdf, text, style, Box(box.left, box.top - offset, box.width, height))


def draw_footer(pdf: PdfDocument, certificate: CertificateDocument, box: Box) -> None:
    """Draw the date at the left of `box`, and the verify code and QR code at its right."""
    qr_left, qr_bottom = box.left + box.width - QR_CODE_SIZE, box.top - QR_CODE_SIZE
    draw_qr_code(pdf.canvas, certificate.verification_url, qr_left, qr_bottom, QR_CODE_SIZE)
    link_area = (qr_left, qr_bottom, qr_left + QR_CODE_SIZE, box.top)
    pdf.canvas.linkURL(certificate.verification_url, link_area)
    _draw_field(pdf, "DATE", format_date(certificate.event_date), "left", box._replace(width=160))
    code_box = box._replace(left=qr_left - 166, width=160)
    _draw_field(pdf, "SCAN TO VERIFY", certificate.verify_code, "right", code_box)


def _draw_field(
    pdf: PdfDocument, label: str, value: str, align: Literal["left", "right"], box: Box
) -> None:
    label_style = TextStyle(8, SANS_BOLD, SECONDARY_INK, align, tracking_em=0.16)
    draw_text(pdf, label, label_style, box._replace(top=box.top - 20, height=12))
    value_style = TextStyle(12, SANS_BOLD, align=align)
    draw_text(pdf, value, value_style, box._replace(top=box.top - 34, height=18))
