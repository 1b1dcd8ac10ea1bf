"""Reads generated PDFs with PDFium, the renderer of Chromium and Android."""

import pypdfium2
import zxingcpp
from PIL import ImageChops


def extract_page_texts(pdf):
    pages = pypdfium2.PdfDocument(pdf)
    return [" ".join(page.get_textpage().get_text_bounded().split()) for page in pages]


def render_page(pdf, scale=2):
    return pypdfium2.PdfDocument(pdf)[0].render(scale=scale).to_pil().convert("L")


def decode_qr_codes(pdf):
    return {barcode.text for barcode in zxingcpp.read_barcodes(render_page(pdf))}


def subtract_pages(pdf, baseline_pdf):
    """Return a mask of the pixels in which the first pages differ."""
    difference = ImageChops.difference(render_page(pdf), render_page(baseline_pdf))
    return difference.point(lambda value: 255 if value > 64 else 0)
