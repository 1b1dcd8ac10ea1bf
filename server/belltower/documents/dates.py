"""Date formats for printed text. Values are already in the school's time zone."""

from datetime import date


def format_date(value: date) -> str:
    return f"{value:%B} {value.day}, {value.year}"
