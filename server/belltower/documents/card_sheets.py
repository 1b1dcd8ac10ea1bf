"""Pages of equal cards with cut lines. Lengths are in points."""

from collections.abc import Callable, Sequence
from typing import TypeVar

from reportlab.lib.pagesizes import A4

from belltower.documents.errors import DocumentLimitError
from belltower.documents.palette import SECONDARY_INK
from belltower.documents.pdf import PdfDocument
from belltower.documents.text import Box, draw_text
from belltower.documents.text_layout import TextStyle

MAX_CARD_COUNT = 5000
COLUMN_COUNT = 2
ROW_COUNT = 4
CARD_WIDTH = 270
CARD_HEIGHT = 192
CARD_PADDING = 16
CARD_CONTENT_WIDTH = CARD_WIDTH - 2 * CARD_PADDING
SHEET_LEFT = (A4[0] - COLUMN_COUNT * CARD_WIDTH) / 2
SHEET_TOP = (A4[1] + ROW_COUNT * CARD_HEIGHT) / 2
BACKGROUND_FORM_NAME = "card"

ItemT = TypeVar("ItemT")


def draw_card_sheets(
    pdf: PdfDocument,
    items: Sequence[ItemT],
    draw_background: Callable[[], None],
    draw_item: Callable[[PdfDocument, ItemT], None],
) -> None:
    """Draw one card per item. Both callbacks draw from the card's lower left corner.

    Raises DocumentLimitError for more than `MAX_CARD_COUNT` items.
    """
    if len(items) > MAX_CARD_COUNT:
        raise DocumentLimitError(
            "too_many_items", f"You can print up to {MAX_CARD_COUNT:,} at a time. Choose fewer."
        )
    canvas = pdf.canvas
    canvas.beginForm(BACKGROUND_FORM_NAME)
    draw_background()
    canvas.endForm()
    if not items:
        style = TextStyle(12, align="center")
        draw_text(pdf, "There is nothing to print yet.", style, Box(0, SHEET_TOP, A4[0], 40))
    cards_per_page = COLUMN_COUNT * ROW_COUNT
    for start_index in range(0, len(items), cards_per_page):
        page_items = items[start_index : start_index + cards_per_page]
        for index, item in enumerate(page_items):
            row, column = divmod(index, COLUMN_COUNT)
            canvas.saveState()
            canvas.translate(SHEET_LEFT + column * CARD_WIDTH, SHEET_TOP - (row + 1) * CARD_HEIGHT)
            canvas.doForm(BACKGROUND_FORM_NAME)
            draw_item(pdf, item)
            canvas.restoreState()
        _draw_cut_lines(pdf, len(page_items))
        pdf.finish_page()


def _draw_cut_lines(pdf: PdfDocument, card_count: int) -> None:
    column_count = min(card_count, COLUMN_COUNT)
    row_count = (card_count - 1) // COLUMN_COUNT + 1
    pdf.canvas.setStrokeColor(SECONDARY_INK)
    pdf.canvas.setLineWidth(0.4)
    pdf.canvas.setDash(3, 3)
    pdf.canvas.grid(
        [SHEET_LEFT + column * CARD_WIDTH for column in range(column_count + 1)],
        [SHEET_TOP - row * CARD_HEIGHT for row in range(row_count + 1)],
    )
