"""Ivory paper, an engraved border and a gold seal."""

import math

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
from belltower.documents.certificate_templates.shapes import (
    build_star,
    fill_circle,
    fill_polygon,
    fill_ribbons,
)
from belltower.documents.fonts import SERIF
from belltower.documents.palette import DARK_GOLD, DEEP_INDIGO, GOLD, IVORY
from belltower.documents.pdf import PdfDocument
from belltower.documents.text import Box
from belltower.documents.text_layout import TextStyle

CENTER_X = PAGE_WIDTH / 2
BAND_INSET = 32
BAND_WIDTH = 20
RING_SPACING = 8


def draw_classic_certificate(pdf: PdfDocument, certificate: CertificateDocument) -> None:
    canvas = pdf.canvas
    _draw_border(canvas)
    left, width = 100, PAGE_WIDTH - 200
    title_style = TextStyle(58, SERIF, DEEP_INDIGO, "center")
    draw_title(pdf, certificate, title_style, DARK_GOLD, Box(left, 522, width, 122))
    name_style = TextStyle(44, SERIF, DEEP_INDIGO, "center")
    draw_award(pdf, certificate, name_style, Box(left, 372, width, 169))
    canvas.setStrokeColor(GOLD)
    canvas.setLineWidth(0.7)
    canvas.lines([(CENTER_X + side * 12, 284, CENTER_X + side * 210, 284) for side in (-1, 1)])
    fill_polygon(canvas, build_star((CENTER_X, 284), 7, 2.4, 4), GOLD)
    _draw_seal(canvas, (CENTER_X, 142))
    draw_footer(pdf, certificate, Box(left, 158, width, 72))


def _draw_border(canvas: Canvas) -> None:
    canvas.setFillColor(IVORY)
    canvas.setStrokeColor(DEEP_INDIGO)
    canvas.setLineWidth(BAND_WIDTH)
    width, height = PAGE_WIDTH - 2 * BAND_INSET, PAGE_HEIGHT - 2 * BAND_INSET
    canvas.rect(BAND_INSET, BAND_INSET, width, height, fill=1)
    canvas.setStrokeColor(GOLD)
    canvas.setLineWidth(0.45)
    corners = [
        (BAND_INSET + x, BAND_INSET + y)
        for x, y in ((0, 0), (width, 0), (width, height), (0, height))
    ]
    for start, end in zip(corners, [*corners[1:], corners[0]], strict=True):
        ring_count = round(math.dist(start, end) / RING_SPACING)
        for index in range(ring_count):
            x, y = (a + (b - a) * index / ring_count for a, b in zip(start, end, strict=True))
            canvas.circle(x, y, 6.5)
    for inset, line_width in ((48, 1.4), (52, 0.4)):
        canvas.setLineWidth(line_width)
        canvas.rect(inset, inset, PAGE_WIDTH - 2 * inset, PAGE_HEIGHT - 2 * inset)
    for corner in corners:
        fill_circle(canvas, corner, 15, GOLD)
        fill_circle(canvas, corner, 13.5, DEEP_INDIGO)
        fill_polygon(canvas, build_star(corner, 11, 4, 8), GOLD)


def _draw_seal(canvas: Canvas, center: tuple[float, float]) -> None:
    fill_ribbons(canvas, center, DEEP_INDIGO)
    fill_polygon(canvas, build_star(center, 43, 39, 36), GOLD)
    fill_circle(canvas, center, 35, IVORY)
    fill_circle(canvas, center, 34, GOLD)
    draw_brand_mark(canvas, *center, 50, IVORY)
