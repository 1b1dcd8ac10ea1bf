"""The random code on a certificate: 80 bits of base32, in groups of four characters."""

import re
import secrets
import textwrap
from base64 import b32encode

VERIFY_CODE_BYTES = 10
VERIFY_CODE_PATTERN = re.compile(r"[A-Z2-7]{4}(-[A-Z2-7]{4}){3}")
# Base32 has no 0, 1 or 8, so a typed one stands for the letter that it resembles.
TYPED_CODE_CORRECTIONS = str.maketrans("018", "OIB", "-")


def _group_characters(characters: str) -> str:
    return "-".join(textwrap.wrap(characters, 4))


def generate_verify_code() -> str:
    return _group_characters(b32encode(secrets.token_bytes(VERIFY_CODE_BYTES)).decode())


def parse_verify_code(text: str) -> str | None:
    """Return the stored form of a code in any letter case, or None if it is malformed."""
    verify_code = _group_characters(text.upper().translate(TYPED_CODE_CORRECTIONS))
    return verify_code if VERIFY_CODE_PATTERN.fullmatch(verify_code) else None
