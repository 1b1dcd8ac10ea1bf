"""Parsing of coordinates as people type them."""

import re

from belltower.documents.errors import SpreadsheetError

DECIMAL_DEGREES = re.compile(
    r"(?P<sign>[+-]?)(?P<degrees>[0-9]*[.,]?[0-9]+(?:E[+-][0-9]+)?)\s*°?\s*(?P<hemisphere>[NSEW]?)"
)
MAX_TEXT_LENGTH = 40
MINUS_SIGNS = str.maketrans("\N{MINUS SIGN}\N{EN DASH}", "--")


def parse_coordinates(latitude_text: str, longitude_text: str) -> tuple[float, float] | None:
    """Return (latitude, longitude) in degrees, or None if both texts are empty.

    Raises SpreadsheetError, whose message has no row number, for any other invalid input.
    """
    latitude_text, longitude_text = latitude_text.strip(), longitude_text.strip()
    if not latitude_text and not longitude_text:
        return None
    if not latitude_text or not longitude_text:
        raise SpreadsheetError(
            "invalid_coordinates", "Give both latitude and longitude, or leave both empty."
        )
    return (
        _parse_degrees(latitude_text, "latitude", 90, hemispheres="NS"),
        _parse_degrees(longitude_text, "longitude", 180, hemispheres="EW"),
    )


def _parse_degrees(text: str, label: str, max_degrees: int, hemispheres: str) -> float:
    normalized = text.upper().translate(MINUS_SIGNS)
    match = DECIMAL_DEGREES.fullmatch(normalized) if len(text) <= MAX_TEXT_LENGTH else None
    if match and match["hemisphere"] in hemispheres and not (match["sign"] and match["hemisphere"]):
        degrees = float(match["degrees"].replace(",", "."))
        is_negative = match["sign"] == "-" or match["hemisphere"] == hemispheres[1]
        if degrees <= max_degrees:
            return -degrees if is_negative else degrees
    raise SpreadsheetError(
        "invalid_coordinates",
        f"“{text[:MAX_TEXT_LENGTH]}” isn't a {label}. Use a number from -{max_degrees} to "
        f"{max_degrees}, such as 40.7128.",
    )
