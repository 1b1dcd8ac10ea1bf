from datetime import date

import pytest

from belltower.models.enums import CertificateType


@pytest.fixture
def event(factory):
    """Starts on the evening of March 8 at the school, which is March 9 in UTC."""
    session = factory.build_session("20:00", "21:00", day=date(2027, 3, 8))
    return factory.create_event(
        [session], title="Robotics Final", certificate_type=CertificateType.PARTICIPATION
    )


@pytest.fixture
def holder_client(factory):
    return factory.create_client(name="Maya Okafor")


@pytest.fixture
def registration(factory, event, holder_client):
    return factory.create_registration(event, holder_client.user, status="checked_in")


@pytest.fixture
def certificate(event, registration, staff_client, holder_client):
    """The JSON of an issued certificate."""
    staff_client.post(f"/events/{event.id}/certificates")
    return holder_client.get("/certificates").json["items"][0]
