"""Issued certificates, for their holders and staff."""

from datetime import date, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import Row, Select, select

from belltower.database import db_session, release_connection
from belltower.errors import ConflictError, NotFoundError
from belltower.models.certificate import Certificate
from belltower.models.event import Event
from belltower.models.registration import Registration
from belltower.models.school import School
from belltower.models.user import User
from belltower.schemas.certificates import CertificateDetail, CertificatePage
from belltower.services.pagination import fetch_page
from belltower.services.rate_limits import RateLimit, enforce_rate_limit
from belltower.settings import get_settings

DOWNLOAD_LIMIT = RateLimit("certificate_download", 60, timedelta(minutes=1))

CertificateRow = Row[*tuple[Any, ...]]


def select_certificates() -> Select[*tuple[Any, ...]]:
    return (
        select(
            Certificate.id,
            Certificate.school_id,
            Certificate.registration_id,
            Certificate.type,
            Certificate.issued_at,
            Certificate.verify_code,
            Registration.event_id,
            Event.title.label("event_title"),
            Event.start_at,
            Event.certificate_template,
            User.name.label("holder_name"),
        )
        .join(Registration, Registration.id == Certificate.registration_id)
        .join(Event, Event.id == Registration.event_id)
        .join(User, User.id == Registration.user_id)
    )


def get_event_date(row: CertificateRow, school: School) -> date:
    event_date: date = row.start_at.astimezone(school.zone).date()
    return event_date


def list_certificates(user: User, cursor: str | None) -> CertificatePage:
    statement = select_certificates().where(Registration.user_id == user.id)
    sort_columns = (Certificate.issued_at, Certificate.id)
    rows, next_cursor = fetch_page(statement, sort_columns, cursor, descending=True)
    return CertificatePage(items=[_build_detail(row) for row in rows], next_cursor=next_cursor)


def get_certificate(user: User, certificate_id: UUID) -> CertificateDetail:
    return _build_detail(_load_readable_row(user, certificate_id))


def render_certificate(user: User, certificate_id: UUID) -> tuple[str, bytes]:
    """Return the file's title and the PDF."""
    # Imported on first use, to keep the PDF libraries out of an idle worker's memory.
    from belltower.documents.certificates import CertificateDocument, render_certificate_pdf
    from belltower.documents.fonts import find_unsupported_characters

    enforce_rate_limit(DOWNLOAD_LIMIT, user.id)
    row = _load_readable_row(user, certificate_id)
    release_connection()
    # The name can change after issuing.
    if find_unsupported_characters(row.holder_name):
        raise ConflictError(
            "unprintable_name", f"no font covers the holder of certificate_id={certificate_id}"
        )
    document = CertificateDocument(
        template=row.certificate_template.value,
        certificate_type=row.type.value,
        school_name=user.school.name,
        holder_name=row.holder_name,
        event_title=row.event_title,
        event_date=get_event_date(row, user.school),
        verify_code=row.verify_code,
        verification_url=f"{get_settings().public_url}/verify/{row.verify_code}",
    )
    return f"{row.event_title} certificate", render_certificate_pdf(document)


def _load_readable_row(user: User, certificate_id: UUID) -> CertificateRow:
    statement = select_certificates().where(Certificate.id == certificate_id)
    if not user.is_staff:
        statement = statement.where(Registration.user_id == user.id)
    row = db_session.execute(statement).one_or_none()
    if row is None:
        raise NotFoundError(Certificate.__name__, certificate_id)
    return row


def _build_detail(row: CertificateRow) -> CertificateDetail:
    file_url = f"{get_settings().public_url}/certificates/{row.id}/file"
    return CertificateDetail.model_validate(row._asdict() | {"file_url": file_url})
