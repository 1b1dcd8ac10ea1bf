"""Bunting, confetti and a rosette."""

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
from belltower.documents.fonts import SANS_BOLD, SERIF
from belltower.documents.palette import CORAL, DEEP_INDIGO, INDIGO, PINK, TEAL, WHITE, YELLOW
from belltower.documents.pdf import PdfDocument
from belltower.documents.text import Box
from belltower.documents.text_layout import TextStyle

CENTER_X = PAGE_WIDTH / 2
COLORS = (CORAL, YELLOW, TEAL, INDIGO, PINK)
FLAGS_PER_STRING = 10
CONFETTI_COUNT_PER_SIDE = 24
GOLDEN_RATIO = (1 + math.sqrt(5)) / 2


def draw_festive_certificate(pdf: PdfDocument, certificate: CertificateDocument) -> None:
    canvas = pdf.canvas
    for side in (-1, 1):
        canvas.saveState()
        canvas.translate(CENTER_X, 0)
        canvas.scale(side, 1)
        _draw_bunting(canvas)
        _draw_confetti(canvas, color_offset=side)
        canvas.restoreState()
    left, width = 140, PAGE_WIDTH - 280
    title_style = TextStyle(58, SERIF, INDIGO, "center")
    draw_title(pdf, certificate, title_style, DEEP_INDIGO, Box(left, 492, width, 122))
    name_style = TextStyle(42, SANS_BOLD, INDIGO, "center")
    draw_award(pdf, certificate, name_style, Box(left, 346, width, 169))
    for index, color in enumerate(COLORS):
        canvas.setFillColor(color)
        canvas.roundRect(CENTER_X - 98 + 40 * index, 256, 36, 4, 2, stroke=0, fill=1)
    _draw_rosette(canvas, (CENTER_X, 112))
    draw_footer(pdf, certificate, Box(left, 132, width, 72))


def _get_string_height(x: float) -> float:
    fraction = x / CENTER_X
    return PAGE_HEIGHT - 14 - 34 * fraction - 110 * fraction * (1 - fraction)


def _draw_bunting(canvas: Canvas) -> None:
    spacing = CENTER_X / FLAGS_PER_STRING
    for index in range(FLAGS_PER_STRING):
        left, right = index * spacing + 4, (index + 1) * spacing - 4
        left_y, right_y = _get_string_height(left), _get_string_height(right)
        tip = ((left + right) / 2 + right_y - left_y, (left_y + right_y) / 2 - 36)
        fill_polygon(canvas, [(left, left_y), (right, right_y), tip], COLORS[index % len(COLORS)])
    string = canvas.beginPath()
    string.moveTo(0, _get_string_height(0))
    for x in range(4, int(CENTER_X) + 5, 4):
        string.lineTo(x, _get_string_height(x))
    canvas.setStrokeColor(DEEP_INDIGO)
    canvas.setLineWidth(1.2)
    canvas.drawPath(string)


def _draw_confetti(canvas: Canvas, color_offset: int) -> None:
    for index in range(CONFETTI_COUNT_PER_SIDE):
        color = COLORS[(index + color_offset) % len(COLORS)]
        canvas.saveState()
        # Multiples of the golden ratio scatter evenly and never overlap.
        canvas.translate(CENTER_X - 28 - 88 * (index * GOLDEN_RATIO % 1), 32 + 19 * index)
        canvas.rotate(47 * index)
        if index % 3 == 0:
            fill_polygon(canvas, build_star((0, 0), 11, 5, 5), color)
        elif index % 3 == 1:
            fill_circle(canvas, (0, 0), 4, color)
        else:
            canvas.setFillColor(color)
            canvas.roundRect(-8, -2.5, 16, 5, 2.5, stroke=0, fill=1)
        canvas.restoreState()


def _draw_rosette(canvas: Canvas, center: tuple[float, float]) -> None:
    fill_ribbons(canvas, center, CORAL)
    for petal_center in build_star(center, 35, 35, 8):
        fill_circle(canvas, petal_center, 9, YELLOW)
    fill_circle(canvas, center, 35, WHITE)
    fill_circle(canvas, center, 32.5, INDIGO)
    draw_brand_mark(canvas, *center, 48, WHITE)
