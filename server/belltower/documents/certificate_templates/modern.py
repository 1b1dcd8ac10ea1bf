"""Left-aligned type beside an indigo panel with sound waves around the mark."""

from reportlab.pdfgen.canvas import Canvas

from belltower.documents.brand_mark import draw_brand_mark
from belltower.documents.certificate_templates.content import (
    PAGE_HEIGHT,
    PAGE_WIDTH,
    CertificateDocument,
    draw_award,
    draw_footer,
    draw_title,
)
from belltower.documents.fonts import SANS_BOLD
from belltower.documents.palette import DEEP_INDIGO, INDIGO, INK, LIGHT_INDIGO, RULE, WHITE, YELLOW
from belltower.documents.pdf import PdfDocument
from belltower.documents.text import Box
from belltower.documents.text_layout import TextStyle

PANEL_INSET = 22
PANEL_WIDTH = 220
WAVE_COUNT = 9


def draw_modern_certificate(pdf: PdfDocument, certificate: CertificateDocument) -> None:
    canvas = pdf.canvas
    _draw_panel(canvas)
    left = PANEL_INSET + PANEL_WIDTH + 52
    width = PAGE_WIDTH - left - 56
    draw_title(pdf, certificate, TextStyle(58, SANS_BOLD, INK), INDIGO, Box(left, 540, width, 122))
    draw_award(pdf, certificate, TextStyle(42, SANS_BOLD, INDIGO), Box(left, 358, width, 171))
    canvas.setFillColor(YELLOW)
    canvas.roundRect(left, 268, 64, 5, 2.5, stroke=0, fill=1)
    canvas.setStrokeColor(RULE)
    canvas.setLineWidth(0.7)
    canvas.line(left, 132, left + width, 132)
    draw_footer(pdf, certificate, Box(left, 120, width, 72))


def _draw_panel(canvas: Canvas) -> None:
    center = (PANEL_INSET + PANEL_WIDTH / 2, 430)
    canvas.saveState()
    outline = canvas.beginPath()
    outline.roundRect(PANEL_INSET, PANEL_INSET, PANEL_WIDTH, PAGE_HEIGHT - 2 * PANEL_INSET, 18)
    canvas.setFillColor(DEEP_INDIGO)
    canvas.clipPath(outline, stroke=0, fill=1)
    canvas.setFillColor(LIGHT_INDIGO, alpha=0.17)
    for index in range(WAVE_COUNT):
        canvas.circle(*center, 78 + 22 * index + 2.2 * index**2, stroke=0, fill=1)
    canvas.setFillAlpha(1)
    draw_brand_mark(canvas, *center, 112, WHITE)
    canvas.restoreState()
