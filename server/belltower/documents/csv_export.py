"""CSV files that Excel opens correctly."""

import csv
from collections.abc import Iterable, Sequence
from io import StringIO
from itertools import chain

CsvValue = str | int | None


def render_csv(header: Sequence[str], rows: Iterable[Sequence[CsvValue]]) -> bytes:
    """Return UTF-8 with a BOM, in which no text cell can be evaluated as a formula."""
    output = StringIO()
    csv.writer(output).writerows(map(_escape_formula, row) for row in chain([header], rows))
    return output.getvalue().encode("utf-8-sig")


def _escape_formula(value: CsvValue) -> CsvValue:
    if isinstance(value, str) and (
        value.startswith(("\t", "\r")) or value.lstrip().startswith(("=", "+", "-", "@"))
    ):
        return f"'{value}"
    return value
