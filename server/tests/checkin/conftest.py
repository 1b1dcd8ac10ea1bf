from uuid import uuid4

import pytest

from belltower.models.certificate import Certificate
from belltower.models.enums import CertificateType
from tests.support.scans import get_event_time


@pytest.fixture
def event(factory, time_machine):
    """An event from 10:00 to 11:00. The clock stands at 10:50."""
    event = factory.create_event()
    time_machine.move_to(get_event_time(event, 50).timestamp(), tick=False)
    return event


@pytest.fixture
def registration(factory, event):
    return factory.create_registration(event)


@pytest.fixture
def create_certificate(store):
    def add_certificate(registration, certificate_type):
        certificate = Certificate(
            school_id=registration.school_id,
            registration_id=registration.id,
            type=CertificateType(certificate_type),
            verify_code=uuid4().hex,
        )
        return store.add(certificate)

    return add_certificate
