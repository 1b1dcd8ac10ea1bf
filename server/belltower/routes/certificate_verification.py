"""The public page behind a certificate's QR code. It is HTML, so OpenAPI omits it."""

import secrets
from http import HTTPStatus

from apiflask import APIBlueprint
from flask import Response, make_response, render_template, request

from belltower.errors import ApiError, RateLimitedError
from belltower.services.certification.certificate_verification import (
    VerifiedCertificate,
    verify_certificate,
)
from belltower.web.access import Access, require_access

blueprint = APIBlueprint("certificate_verification", __name__, enable_openapi=False)


@blueprint.get("/verify/<verify_code>")
@require_access(Access.PUBLIC)
def show_verification_page(verify_code: str) -> Response:
    return _render_page(HTTPStatus.OK, verify_certificate(verify_code, request.remote_addr))


@blueprint.errorhandler(ApiError)
def show_refusal_page(error: ApiError) -> Response:
    response = _render_page(error.status, error_code=error.code)
    if isinstance(error, RateLimitedError):
        response.headers["Retry-After"] = str(error.retry_after_seconds)
    return response


def _render_page(
    status: HTTPStatus,
    certificate: VerifiedCertificate | None = None,
    error_code: str | None = None,
) -> Response:
    style_nonce = secrets.token_urlsafe()
    page = render_template(
        "verification.html", certificate=certificate, error_code=error_code, style_nonce=style_nonce
    )
    response = make_response(page, status)
    response.headers["Content-Security-Policy"] = (
        f"default-src 'none'; style-src 'nonce-{style_nonce}'; base-uri 'none';"
        " form-action 'none'; frame-ancestors 'none'"
    )
    response.headers["X-Robots-Tag"] = "noindex"
    return response
