"""Measuring, wrapping and shrinking of text. Lengths are in points."""

from dataclasses import dataclass, replace
from typing import Literal

from belltower.documents.fonts import SANS, find_covering_font, make_printable
from belltower.documents.palette import INK
from belltower.documents.pdf import PdfDocument
from belltower.documents.shaping import Glyph, shape_run
from belltower.documents.text_runs import get_base_level, split_clusters, split_runs

LINE_HEIGHT_EM = 1.3
SHRINK_FACTOR = 0.94
MIN_KERNED_SIZE_POINTS = 16
FIRST_COMBINING_CHARACTER = "\u0300"


@dataclass(frozen=True)
class TextStyle:
    size: float
    font_name: str = SANS
    color: str = INK
    align: Literal["left", "center", "right"] = "left"
    tracking_em: float = 0


@dataclass(frozen=True)
class TextLine:
    """`glyphs` is None for a line that needs no shaping."""

    text: str
    width_em: float
    glyphs: list[Glyph] | None


@dataclass(frozen=True)
class TextBlock:
    lines: list[TextLine]
    style: TextStyle

    @property
    def height(self) -> float:
        return len(self.lines) * self.style.size * LINE_HEIGHT_EM


def _needs_shaping(text: str, style: TextStyle) -> bool:
    if style.size >= MIN_KERNED_SIZE_POINTS and not style.tracking_em:
        return True
    return not text.isascii() and (
        max(text) >= FIRST_COMBINING_CHARACTER
        or find_covering_font(text, style.font_name) != style.font_name
    )


def _measure_line(pdf: PdfDocument, text: str, style: TextStyle, base_level: int) -> TextLine:
    if not _needs_shaping(text, style):
        width_em = pdf.load_font(style.font_name).stringWidth(text, 1)
        return TextLine(text, width_em + style.tracking_em * (len(text) - 1), None)
    runs = split_runs(text, style.font_name, base_level)
    glyphs = [glyph for run in runs for glyph in shape_run(run, pdf.load_font(run.font_name))]
    return TextLine(text, sum(glyph.advance for glyph in glyphs), glyphs)


def wrap_text(pdf: PdfDocument, text: str, style: TextStyle, width: float) -> TextBlock:
    """Break `text` at spaces, and inside a word only if that word is wider than `width`."""
    text = make_printable(text)
    if not text:
        return TextBlock([], style)
    base_level = 0 if text.isascii() else get_base_level(text)
    max_width_em = width / style.size

    def measure_line(line_text: str) -> TextLine:
        return _measure_line(pdf, line_text, style, base_level)

    whole_line = measure_line(text)
    if whole_line.width_em <= max_width_em:
        return TextBlock([whole_line], style)
    lines: list[TextLine] = []
    for word in text.split(" "):
        pieces = [word] if measure_line(word).width_em <= max_width_em else split_clusters(word)
        for index, piece in enumerate(pieces):
            separator = " " if index == 0 else ""
            extended = measure_line(lines[-1].text + separator + piece) if lines else None
            if extended and extended.width_em <= max_width_em:
                lines[-1] = extended
            else:
                lines.append(measure_line(piece))
    return TextBlock(lines, style)


def fit_text(
    pdf: PdfDocument, text: str, style: TextStyle, width: float, height: float
) -> TextBlock:
    """Wrap `text` at the largest size, up to `style.size`, at which it fits the box."""
    block = wrap_text(pdf, text, style, width)
    while block.height > height:
        style = replace(style, size=style.size * SHRINK_FACTOR)
        block = wrap_text(pdf, text, style, width)
    return block
