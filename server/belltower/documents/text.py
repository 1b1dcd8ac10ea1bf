"""Drawing of text. Lengths are in points from the page's lower left corner."""

from typing import NamedTuple

from bidi import get_display
from reportlab.lib.colors import HexColor
from reportlab.pdfgen.canvas import Canvas

from belltower.documents.pdf import PdfDocument
from belltower.documents.shaping import Glyph
from belltower.documents.text_layout import LINE_HEIGHT_EM, TextBlock, TextStyle, fit_text

BASELINE_OFFSET_EM = 1.0
ALIGNMENT_FRACTIONS = {"left": 0.0, "center": 0.5, "right": 1.0}


class Box(NamedTuple):
    left: float
    top: float
    width: float
    height: float


def draw_text(pdf: PdfDocument, text: str, style: TextStyle, box: Box) -> None:
    """Draw all of `text`, wrapped and shrunk to fit `box` and centred vertically in it."""
    draw_block(pdf, fit_text(pdf, text, style, box.width, box.height), box)


def draw_block(pdf: PdfDocument, block: TextBlock, box: Box) -> None:
    """Draw `block` centred vertically in `box`."""
    if not block.lines:
        return
    canvas, style = pdf.canvas, block.style
    # ReportLab tries every other notation first when it is given the string.
    canvas.setFillColor(HexColor(style.color))
    baseline = box.top - (box.height - block.height) / 2 - style.size * BASELINE_OFFSET_EM
    for line in block.lines:
        x = box.left + (box.width - line.width_em * style.size) * ALIGNMENT_FRACTIONS[style.align]
        if line.glyphs is None:
            canvas.setFont(style.font_name, style.size)
            canvas.drawString(x, baseline, line.text, charSpace=style.tracking_em * style.size)
        else:
            # Shaped glyphs do not map back to characters, so search needs the text. PDFium and
            # Poppler expect it in visual order.
            actual_text = get_display(line.text).encode("utf-16-be").hex()
            canvas.addLiteral(f"/Span <</ActualText <FEFF{actual_text}>>> BDC")
            _draw_glyphs(canvas, line.glyphs, style.size, x, baseline)
            canvas.addLiteral("EMC")
        baseline -= style.size * LINE_HEIGHT_EM


def _draw_glyphs(canvas: Canvas, glyphs: list[Glyph], size: float, x: float, y: float) -> None:
    text_object = canvas.beginText()
    font_name = None
    for glyph in glyphs:
        if glyph.font_name != font_name:
            font_name = glyph.font_name
            text_object.setFont(font_name, size)
        text_object.setTextOrigin(x + glyph.x_offset * size, y + glyph.y_offset * size)
        text_object.textOut(glyph.character)
        x += glyph.advance * size
    canvas.drawText(text_object)
