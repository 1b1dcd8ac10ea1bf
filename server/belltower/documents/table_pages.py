"""Paginated tables under an event heading. Lengths are in points."""

from collections.abc import Sequence
from dataclasses import dataclass

from reportlab.lib.pagesizes import A4

from belltower.documents.brand_mark import draw_brand_mark
from belltower.documents.event_heading import EventHeading
from belltower.documents.fonts import SANS_BOLD
from belltower.documents.palette import FIELD, INDIGO, INK, RULE, SECONDARY_INK
from belltower.documents.pdf import PdfDocument, create_pdf
from belltower.documents.scheduling import yield_to_other_requests
from belltower.documents.text import Box, draw_block, draw_text
from belltower.documents.text_layout import TextBlock, TextStyle, fit_text

PAGE_WIDTH, PAGE_HEIGHT = A4
MARGIN = 40
CONTENT_WIDTH = PAGE_WIDTH - 2 * MARGIN
HEADER_ROW_TOP = PAGE_HEIGHT - 154
MIN_ROW_HEIGHT = 22
BODY_TOP = HEADER_ROW_TOP - MIN_ROW_HEIGHT
BODY_HEIGHT = BODY_TOP - 58
CELL_PADDING = 4
CHECKBOX_COLUMN_WIDTH = 28
CHECKBOX_SIZE = 11
HEADING_FORM_NAME = "heading"
CAPTION_STYLE = TextStyle(9, color=SECONDARY_INK)


@dataclass(frozen=True)
class TableColumn:
    title: str
    width_fraction: float
    style: TextStyle


@dataclass(frozen=True)
class TableRow:
    """`is_checked` is None for a row without a checkbox."""

    cells: Sequence[str]
    is_checked: bool | None


@dataclass(frozen=True)
class TableSection:
    title: str
    summary: str
    rows: Sequence[TableRow]


@dataclass(frozen=True)
class _MeasuredRow:
    blocks: list[TextBlock]
    height: float
    is_checked: bool | None


def render_table_pdf(
    heading: EventHeading, columns: Sequence[TableColumn], sections: Sequence[TableSection]
) -> bytes:
    """Return a PDF in which each section starts a page and has its own page numbers."""
    with create_pdf(heading.event_title, A4, (heading, sections)) as pdf:
        pdf.canvas.beginForm(HEADING_FORM_NAME)
        _draw_heading(pdf, heading, columns)
        pdf.canvas.endForm()
        for section in sections:
            pages = _paginate_rows(pdf, columns, section.rows)
            for page_number, rows in enumerate(pages, start=1):
                pdf.canvas.doForm(HEADING_FORM_NAME)
                _draw_section_labels(pdf, section, f"Page {page_number} of {len(pages)}")
                _draw_rows(pdf, columns, rows)
                pdf.finish_page()
        return pdf.to_bytes()


def _get_cell_boxes(columns: Sequence[TableColumn], top: float, height: float) -> list[Box]:
    boxes = []
    left: float = MARGIN + CHECKBOX_COLUMN_WIDTH
    for column in columns:
        width = column.width_fraction * (CONTENT_WIDTH - CHECKBOX_COLUMN_WIDTH)
        boxes.append(Box(left, top, width - 2 * CELL_PADDING, height))
        left += width
    return boxes


def _paginate_rows(
    pdf: PdfDocument, columns: Sequence[TableColumn], rows: Sequence[TableRow]
) -> list[list[_MeasuredRow]]:
    boxes = _get_cell_boxes(columns, BODY_TOP, BODY_HEIGHT - 2 * CELL_PADDING)
    pages: list[list[_MeasuredRow]] = [[]]
    used_height = 0.0
    for row in rows:
        blocks = [
            fit_text(pdf, cell, column.style, box.width, box.height)
            for cell, column, box in zip(row.cells, columns, boxes, strict=True)
        ]
        height = max(MIN_ROW_HEIGHT, *(block.height + 2 * CELL_PADDING for block in blocks))
        if used_height + height > BODY_HEIGHT:
            pages.append([])
            used_height = 0
            yield_to_other_requests()
        pages[-1].append(_MeasuredRow(blocks, height, row.is_checked))
        used_height += height
    return pages


def _draw_heading(pdf: PdfDocument, heading: EventHeading, columns: Sequence[TableColumn]) -> None:
    top, width = PAGE_HEIGHT - MARGIN, CONTENT_WIDTH - 60
    facts = " · ".join(filter(None, (heading.format_start(), heading.venue_name)))
    draw_text(
        pdf, heading.school_name, TextStyle(10, SANS_BOLD, INDIGO), Box(MARGIN, top, width, 14)
    )
    draw_text(pdf, heading.event_title, TextStyle(20, SANS_BOLD), Box(MARGIN, top - 14, width, 34))
    draw_text(pdf, facts, TextStyle(10, color=SECONDARY_INK), Box(MARGIN, top - 47, width, 22))
    draw_brand_mark(pdf.canvas, PAGE_WIDTH - MARGIN - 18, top - 28, 52, INDIGO)
    pdf.canvas.setFillColor(FIELD)
    pdf.canvas.roundRect(MARGIN, BODY_TOP, CONTENT_WIDTH, MIN_ROW_HEIGHT, 4, stroke=0, fill=1)
    boxes = _get_cell_boxes(columns, HEADER_ROW_TOP, MIN_ROW_HEIGHT)
    for column, box in zip(columns, boxes, strict=True):
        draw_text(pdf, column.title.upper(), TextStyle(8, SANS_BOLD, SECONDARY_INK), box)


def _draw_section_labels(pdf: PdfDocument, section: TableSection, page_label: str) -> None:
    title_box = Box(MARGIN, HEADER_ROW_TOP + 34, CONTENT_WIDTH * 0.55, 28)
    summary_box = title_box._replace(left=MARGIN + CONTENT_WIDTH * 0.6, width=CONTENT_WIDTH * 0.4)
    right_style = TextStyle(9, color=SECONDARY_INK, align="right")
    draw_text(pdf, section.title, TextStyle(14, SANS_BOLD), title_box)
    draw_text(pdf, section.summary, right_style, summary_box)
    draw_text(pdf, page_label, right_style, Box(MARGIN, 50, CONTENT_WIDTH, 14))


def _draw_rows(pdf: PdfDocument, columns: Sequence[TableColumn], rows: list[_MeasuredRow]) -> None:
    top = BODY_TOP
    dividers = []
    pdf.canvas.setStrokeColor(INK)
    pdf.canvas.setLineWidth(0.8)
    for row in rows:
        if row.is_checked is not None:
            _draw_checkbox(pdf, MARGIN + 7, top - (row.height + CHECKBOX_SIZE) / 2, row.is_checked)
        for block, box in zip(row.blocks, _get_cell_boxes(columns, top, row.height), strict=True):
            draw_block(pdf, block, box)
        top -= row.height
        dividers.append((MARGIN, top, PAGE_WIDTH - MARGIN, top))
    pdf.canvas.setStrokeColor(RULE)
    pdf.canvas.setLineWidth(0.5)
    pdf.canvas.lines(dividers)


def _draw_checkbox(pdf: PdfDocument, x: float, y: float, is_checked: bool) -> None:
    pdf.canvas.rect(x, y, CHECKBOX_SIZE, CHECKBOX_SIZE)
    if is_checked:
        pdf.canvas.lines([(x + 2.2, y + 5.5, x + 4.6, y + 2.6), (x + 4.4, y + 2.6, x + 9, y + 8.8)])
