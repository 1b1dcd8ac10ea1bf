import pytest
from hypothesis import given, settings, strategies
from reportlab.lib.pagesizes import A4

from belltower.documents.fonts import SANS, SERIF
from belltower.documents.pdf import create_pdf
from belltower.documents.text_layout import TextStyle, fit_text
from belltower.documents.text_runs import split_runs


def lay_out_text(text, width=200, height=60):
    """Return the block, and the ID of each shaped glyph."""
    with create_pdf("Test", A4, text) as pdf:
        block = fit_text(pdf, text, TextStyle(20, SERIF), width, height)
        glyph_ids = [
            pdf.load_font(glyph.font_name).face.charToGlyph[ord(glyph.character)]
            for line in block.lines
            for glyph in line.glyphs or []
        ]
        return block, glyph_ids


@pytest.mark.parametrize(
    "text", ["W" * 120, "李小明" * 40, "Science and Arts " * 7, "ليلى حسن " * 9]
)
def test_fit_text_keeps_every_character_inside_the_box(text):
    block, _ = lay_out_text(text)

    assert "".join(line.text for line in block.lines).replace(" ", "") == text.replace(" ", "")
    assert max(line.width_em for line in block.lines) * block.style.size <= 200
    assert block.height <= 60


@settings(deadline=None, derandomize=True, max_examples=300)
@given(strategies.text(strategies.characters(max_codepoint=0x3100) | strategies.characters()))
def test_no_text_produces_the_missing_glyph(text):
    _, glyph_ids = lay_out_text(text, width=5000)

    assert 0 not in glyph_ids


def test_devanagari_conjunct_is_shaped_after_latin_text():
    _, conjunct_ids = lay_out_text("क्ष")

    assert lay_out_text("Aक्ष")[1][1:] == conjunct_ids
    assert len(conjunct_ids) == 1


def test_split_runs_orders_right_to_left_words_around_left_to_right_digits():
    runs = split_runs("ليلى ١٢٣ حسن", SANS, base_level=1)

    assert [(run.text, run.is_right_to_left) for run in runs if run.text != " "] == [
        ("حسن", True),
        ("١٢٣", False),
        ("ليلى", True),
    ]
