"""Participation and completion certificates."""

from belltower.documents.certificate_templates.classic import draw_classic_certificate
from belltower.documents.certificate_templates.content import (
    PAGE_HEIGHT,
    PAGE_WIDTH,
    CertificateDocument,
    CertificateTemplate,
    CertificateType,
)
from belltower.documents.certificate_templates.festive import draw_festive_certificate
from belltower.documents.certificate_templates.modern import draw_modern_certificate
from belltower.documents.pdf import create_pdf

__all__ = [
    "CertificateDocument",
    "CertificateTemplate",
    "CertificateType",
    "render_certificate_pdf",
]

TEMPLATE_RENDERERS = {
    "classic": draw_classic_certificate,
    "modern": draw_modern_certificate,
    "festive": draw_festive_certificate,
}


def render_certificate_pdf(certificate: CertificateDocument) -> bytes:
    """Return one A4 landscape page.

    Check the holder's name with `find_unsupported_characters` before issuing: here, letters that
    no font covers print as a placeholder.
    """
    title = f"Certificate of {certificate.certificate_type}: {certificate.event_title}"
    with create_pdf(title, (PAGE_WIDTH, PAGE_HEIGHT), certificate) as pdf:
        TEMPLATE_RENDERERS[certificate.template](pdf, certificate)
        return pdf.to_bytes()
