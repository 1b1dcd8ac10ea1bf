from collections.abc import Collection
from uuid import UUID

from sqlalchemy import delete

from belltower.database import db_session
from belltower.models.certificate import Certificate
from belltower.models.enums import CertificateType
from belltower.models.registration import Registration, RegistrationStatus


def revoke_ineligible_certificates(registration_ids: Collection[UUID]) -> None:
    """Delete the certificates whose check-in or completion mark has been undone."""
    lacks_completion_mark = (
        Certificate.type == CertificateType.COMPLETION
    ) & ~Registration.is_marked_complete
    db_session.execute(
        delete(Certificate)
        .where(
            Certificate.registration_id.in_(registration_ids),
            Certificate.registration_id == Registration.id,
            (Registration.status != RegistrationStatus.CHECKED_IN) | lacks_completion_mark,
        )
        .execution_options(synchronize_session=False)
    )
