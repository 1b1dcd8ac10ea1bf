"""The app's tests verify the same file, which keeps the two implementations compatible."""

import json
from pathlib import Path
from uuid import UUID

from belltower.models.registration import Registration, RegistrationStatus
from belltower.models.school import School
from belltower.services.keys import encrypt_secret
from belltower.services.registration.tickets import get_ticket_code, sign_ticket

VECTOR = json.loads(Path(__file__).with_name("ticket_vector.json").read_text())


def test_server_signs_the_ticket_that_the_app_verifies(app):
    registration = Registration(
        id=UUID(VECTOR["registrationId"]), status=RegistrationStatus.REGISTERED
    )
    with app.app_context():
        private_key = encrypt_secret(bytes.fromhex(VECTOR["testPrivateKey"]))
        school = School(encrypted_ticket_private_key=private_key)
        registration.qr_signature = sign_ticket(school, registration.id, UUID(VECTOR["eventId"]))

    assert get_ticket_code(registration) == VECTOR["ticketCode"]
