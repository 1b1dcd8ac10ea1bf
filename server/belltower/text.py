import re

# Control characters that are not whitespace, and the marks that override the direction of text.
CONTROL_CHARACTER_PATTERN = re.compile(
    r"[\x00-\x08\x0e-\x1b\x7f-\x84\x86-\x9f\u202a-\u202e\u2066-\u2069]"
)


def normalize_line(text: str) -> str:
    """Remove control characters, and replace each sequence of whitespace with one space."""
    return " ".join(CONTROL_CHARACTER_PATTERN.sub("", text).split())
