"""The bundled fonts, their character coverage and their loading."""

import unicodedata
from functools import cache, lru_cache
from io import BytesIO
from pathlib import Path

import uharfbuzz
from reportlab.pdfbase import pdfmetrics
from reportlab.pdfbase.ttfonts import TTFont

FONT_DIRECTORY = Path(__file__).parent / "font_files"
SANS = "NotoSans_400Regular"
SANS_BOLD = "NotoSans_600SemiBold"
SERIF = "NotoSerifDisplay_600SemiBold"
CJK_FONTS = ("NotoSansSC_400Regular", "NotoSansKR_400Regular")
SCRIPTS = ("Arabic", "Hebrew", "Bengali", "Tamil", "Thai", "Armenian", "Georgian", "Ethiopic")
FALLBACK_FONTS = (SANS, *(f"NotoSans{script}_400Regular" for script in SCRIPTS), *CJK_FONTS)
JOINERS = "\u200c\u200d"
PLACEHOLDER = "[…]"


@cache
def _map_font_file(font_name: str) -> uharfbuzz.Font:
    blob = uharfbuzz.Blob.from_file_path(str(FONT_DIRECTORY / f"{font_name}.ttf"))
    return uharfbuzz.Font(uharfbuzz.Face(blob))


@lru_cache(maxsize=8192)
def find_covering_font(characters: str, preferred_font: str = SANS) -> str | None:
    """Return the first font that has a glyph for each of `characters`, or None."""
    code_points = [ord(character) for character in characters if character not in JOINERS]
    for font_name in (preferred_font, *FALLBACK_FONTS):
        if all(map(_map_font_file(font_name).get_nominal_glyph, code_points)):
            return font_name
    return None


@lru_cache(maxsize=8192)
def _is_invisible(character: str) -> bool:
    if character in JOINERS:
        return False
    is_variation_selector = unicodedata.name(character, "").startswith("VARIATION SELECTOR")
    return is_variation_selector or unicodedata.category(character) in ("Cc", "Cf")


def _normalize_text(text: str) -> str:
    single_line = " ".join(text.split())
    visible = "".join(character for character in single_line if not _is_invisible(character))
    return unicodedata.normalize("NFC", visible)


def find_unsupported_characters(text: str) -> list[str]:
    """Return the distinct visible characters of `text` that no bundled font can print."""
    characters = dict.fromkeys(_normalize_text(text))
    return [character for character in characters if find_covering_font(character) is None]


def make_printable(text: str) -> str:
    """Return `text` on one line, without unsupported symbols such as emoji.

    Each sequence of unsupported letters becomes `PLACEHOLDER`, so that the omission is visible.
    """
    if text.isascii() and text.isprintable():
        return " ".join(text.split())
    result = ""
    for character in _normalize_text(text):
        if find_covering_font(character):
            result += character
        elif character.isalnum() and not result.rstrip(JOINERS).endswith(PLACEHOLDER):
            result += PLACEHOLDER
    return " ".join(word for word in result.split() if word.strip(JOINERS))


@cache
def load_shared_font(font_name: str) -> TTFont:
    """Register a whole font with ReportLab for the life of the process."""
    font = TTFont(font_name, FONT_DIRECTORY / f"{font_name}.ttf")
    pdfmetrics.registerFont(font)
    return font


def load_font_subset(font_name: str, characters: str) -> TTFont:
    """Register only `characters` of a font. The caller must call `unregister` on the result."""
    subset_input = uharfbuzz.SubsetInput()
    subset_input.unicode_set.update(set(map(ord, " " + _normalize_text(characters))))
    face = uharfbuzz.subset(_map_font_file(font_name).face, subset_input)
    font = TTFont(font_name, BytesIO(face.blob.data))
    pdfmetrics.registerFont(font)
    return font
