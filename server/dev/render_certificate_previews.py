"""Writes the template previews that the event editor shows.

Run from server/: `poetry run python -m dev.render_certificate_previews`.
"""

from datetime import date
from pathlib import Path
from typing import get_args

import pypdfium2
from PIL import Image

from belltower.documents.certificates import (
    CertificateDocument,
    CertificateTemplate,
    render_certificate_pdf,
)

OUTPUT_DIRECTORY = Path(__file__).resolve().parents[2] / "assets" / "certificates"
PREVIEW_SIZE_PIXELS = (700, 495)
PALETTE_SIZE = 128


def render_preview(template: CertificateTemplate) -> Image.Image:
    certificate = CertificateDocument(
        template=template,
        certificate_type="participation",
        school_name="Your school",
        holder_name="Alex Morgan",
        event_title="Spring Science Fair",
        event_date=date(2027, 3, 8),
        verify_code="SAMPLE",
        verification_url="https://example.org/verify/SAMPLE",
    )
    page = pypdfium2.PdfDocument(render_certificate_pdf(certificate))[0]
    image: Image.Image = page.render(scale=3).to_pil()
    resized = image.resize(PREVIEW_SIZE_PIXELS, Image.Resampling.BOX)
    return resized.quantize(PALETTE_SIZE, Image.Quantize.MAXCOVERAGE, kmeans=1)


def main() -> None:
    OUTPUT_DIRECTORY.mkdir(parents=True, exist_ok=True)
    for template in get_args(CertificateTemplate):
        render_preview(template).save(OUTPUT_DIRECTORY / f"{template}.png", optimize=True)


if __name__ == "__main__":
    main()
