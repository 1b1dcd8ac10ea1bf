"""The public fields of a certificate, looked up by its verify code."""

from dataclasses import dataclass
from datetime import timedelta

from belltower.database import db_session
from belltower.documents.dates import format_date
from belltower.errors import NotFoundError
from belltower.models.certificate import Certificate
from belltower.models.enums import CertificateType, Feature
from belltower.services.accounts.display_names import abbreviate_name
from belltower.services.administration.schools import get_school, require_feature
from belltower.services.certification.certificates import get_event_date, select_certificates
from belltower.services.certification.verify_codes import parse_verify_code
from belltower.services.rate_limits import RateLimit, enforce_rate_limit

# Counted per IP address, which a whole school may share.
VERIFICATION_LIMIT = RateLimit("certificate_verification", 300, timedelta(minutes=1))


@dataclass(frozen=True)
class VerifiedCertificate:
    school_name: str
    event_title: str
    event_date: str
    certificate_type: CertificateType
    holder_short_name: str
    verify_code: str


def verify_certificate(code_text: str, ip_address: str | None) -> VerifiedCertificate:
    """Raises RateLimitedError, ForbiddenError, or NotFoundError for a revoked or unknown code."""
    enforce_rate_limit(VERIFICATION_LIMIT, ip_address)
    verify_code = parse_verify_code(code_text)
    statement = select_certificates().where(Certificate.verify_code == verify_code)
    row = db_session.execute(statement.execution_options(all_schools=True)).one_or_none()
    if row is None:
        raise NotFoundError(Certificate.__name__, verify_code)
    school = get_school(row.school_id)
    require_feature(school, Feature.CERTIFICATES)
    return VerifiedCertificate(
        school_name=school.name,
        event_title=row.event_title,
        event_date=format_date(get_event_date(row, school)),
        certificate_type=row.type,
        holder_short_name=abbreviate_name(row.holder_name),
        verify_code=row.verify_code,
    )
