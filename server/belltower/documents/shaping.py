"""Conversion of a text run to positioned glyphs with HarfBuzz."""

from typing import Any, NamedTuple

import uharfbuzz
from reportlab.pdfbase.ttfonts import TTFont

from belltower.documents.text_runs import TextRun


class Glyph(NamedTuple):
    """`character` selects the glyph in ReportLab's font. Distances are in em."""

    font_name: str
    character: str
    advance: float
    x_offset: float
    y_offset: float


def shape_run(run: TextRun, font: TTFont) -> list[Glyph]:
    """Return the glyphs of `run` from left to right.

    ReportLab's `shapeFragWord` guesses the direction, which reverses Arabic-Indic digits and
    leaves brackets unmirrored.
    """
    shaper = font.hbFont()
    buffer = uharfbuzz.Buffer()
    buffer.add_str(run.text)
    buffer.direction = "rtl" if run.is_right_to_left else "ltr"
    buffer.guess_segment_properties()
    uharfbuzz.shape(shaper, buffer)
    units_per_em = shaper.face.upem
    return [
        Glyph(
            run.font_name,
            _get_glyph_character(font, shaper, info.codepoint),
            position.x_advance / units_per_em,
            position.x_offset / units_per_em,
            position.y_offset / units_per_em,
        )
        for info, position in zip(buffer.glyph_infos, buffer.glyph_positions, strict=True)
    ]


# The type stubs omit the members of TTFont that this function uses.
def _get_glyph_character(font: Any, shaper: uharfbuzz.Font, glyph_id: int) -> str:
    if code_points := font.face.glyphToChar.get(glyph_id):
        return chr(code_points[0])
    # Ligatures and contextual forms have no code point, so they get a private-use one.
    width = font.pdfScale(shaper.get_glyph_h_advance(glyph_id))
    return chr(font.hbAddPrivate(f"glyph{glyph_id}", glyph_id, width))
