"""A PDF under construction, with the fonts that it uses."""

import threading
from collections.abc import Iterator
from contextlib import contextmanager
from io import BytesIO

from reportlab import rl_config
from reportlab.pdfbase.ttfonts import TTFont
from reportlab.pdfgen.canvas import Canvas

from belltower.documents.fonts import (
    CJK_FONTS,
    SANS,
    load_font_subset,
    load_shared_font,
    make_printable,
)
from belltower.documents.scheduling import yield_to_other_requests

# ASCII85 makes every stream a quarter larger, and ReportLab encodes it in pure Python.
rl_config.useA85 = 0

# ReportLab's font registry is global, and its fonts are not thread-safe.
_render_lock = threading.Lock()


class PdfDocument:
    def __init__(self, title: str, page_size: tuple[float, float], content: object) -> None:
        load_shared_font(SANS)
        self._output = BytesIO()
        self.canvas = Canvas(self._output, page_size, initialFontName=SANS, pageCompression=1)
        self.canvas.setTitle(make_printable(title))
        self.canvas.setAuthor("Belltower")
        self.canvas.setCreator("Belltower")
        self.canvas.setSubject("")
        self._content = content
        self._font_subsets: dict[str, TTFont] = {}

    def load_font(self, font_name: str) -> TTFont:
        if font_name not in CJK_FONTS:
            return load_shared_font(font_name)
        # ReportLab would keep about 40 MB in memory for the two whole CJK fonts.
        if font_name not in self._font_subsets:
            self._font_subsets[font_name] = load_font_subset(font_name, repr(self._content))
        return self._font_subsets[font_name]

    def release_fonts(self) -> None:
        for font in self._font_subsets.values():
            font.unregister()

    def finish_page(self) -> None:
        self.canvas.showPage()
        yield_to_other_requests()

    def to_bytes(self) -> bytes:
        self.canvas.save()
        return self._output.getvalue()


@contextmanager
def create_pdf(
    title: str, page_size: tuple[float, float], content: object
) -> Iterator[PdfDocument]:
    """Yield an empty PDF. `repr(content)` must contain all user text that will be drawn."""
    with _render_lock:
        pdf = PdfDocument(title, page_size, content)
        try:
            yield pdf
        finally:
            pdf.release_fonts()
