from uuid import UUID

from apiflask import APIBlueprint
from flask import Response

from belltower.models.enums import Feature
from belltower.schemas.base import PageQuery
from belltower.schemas.certificates import (
    CertificateDetail,
    CertificateIssueResult,
    CertificatePage,
)
from belltower.services.certification import certificate_issuing, certificates
from belltower.web.access import Access, get_current_user, require_access
from belltower.web.files import PDF_MEDIA_TYPE, declare_file_output, send_attachment

blueprint = APIBlueprint("certificates", __name__)


@blueprint.post("/events/<uuid:event_id>/certificates")
@require_access(Access.STAFF, feature=Feature.CERTIFICATES)
@blueprint.output(CertificateIssueResult)
def issue_certificates(event_id: UUID) -> CertificateIssueResult:
    return certificate_issuing.issue_certificates(event_id)


@blueprint.get("/certificates")
@require_access(Access.MEMBER, feature=Feature.CERTIFICATES)
@blueprint.input(PageQuery, location="query", arg_name="query")
@blueprint.output(CertificatePage)
def list_certificates(query: PageQuery) -> CertificatePage:
    return certificates.list_certificates(get_current_user(), query.cursor)


@blueprint.get("/certificates/<uuid:certificate_id>")
@require_access(Access.MEMBER, feature=Feature.CERTIFICATES)
@blueprint.output(CertificateDetail)
def get_certificate(certificate_id: UUID) -> CertificateDetail:
    return certificates.get_certificate(get_current_user(), certificate_id)


@blueprint.get("/certificates/<uuid:certificate_id>/file")
@require_access(Access.MEMBER, feature=Feature.CERTIFICATES)
@declare_file_output(blueprint, PDF_MEDIA_TYPE)
def download_certificate(certificate_id: UUID) -> Response:
    title, content = certificates.render_certificate(get_current_user(), certificate_id)
    return send_attachment(content, PDF_MEDIA_TYPE, title, "pdf")
