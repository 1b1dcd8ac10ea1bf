"""Ticket codes: base64url of a version byte, the registration ID and an Ed25519 signature.

The signature covers the version byte, the registration ID and the event ID. The 81 bytes encode
to 108 characters with no spare bits, so a ticket has exactly one spelling.
"""

import re
from base64 import urlsafe_b64decode, urlsafe_b64encode
from functools import lru_cache
from uuid import UUID

from cryptography.exceptions import InvalidSignature
from cryptography.hazmat.primitives.asymmetric.ed25519 import Ed25519PrivateKey, Ed25519PublicKey

from belltower.models.registration import Registration
from belltower.models.school import School
from belltower.services.keys import decrypt_secret, encrypt_secret

TICKET_VERSION = b"\x01"
TICKET_CODE_PATTERN = re.compile(r"[A-Za-z0-9_-]{108}")


def generate_ticket_key_pair() -> tuple[bytes, str]:
    """Return the encrypted private key and the public key in hexadecimal."""
    private_key = Ed25519PrivateKey.generate()
    public_key = private_key.public_key().public_bytes_raw().hex()
    return encrypt_secret(private_key.private_bytes_raw()), public_key


@lru_cache(maxsize=1024)
def _load_private_key(encrypted_private_key: bytes) -> Ed25519PrivateKey:
    return Ed25519PrivateKey.from_private_bytes(decrypt_secret(encrypted_private_key))


def sign_ticket(school: School, registration_id: UUID, event_id: UUID) -> bytes:
    private_key = _load_private_key(school.encrypted_ticket_private_key)
    return private_key.sign(TICKET_VERSION + registration_id.bytes + event_id.bytes)


def get_ticket_code(registration: Registration) -> str | None:
    """Return the code of a registration that holds a seat, and None for any other."""
    if not registration.holds_seat:
        return None
    payload = TICKET_VERSION + registration.id.bytes + registration.qr_signature
    return urlsafe_b64encode(payload).decode()


def verify_ticket_code(school: School, ticket_code: str, event_id: UUID) -> UUID | None:
    """Return the registration ID, or None unless `school` signed the code for `event_id`."""
    if not TICKET_CODE_PATTERN.fullmatch(ticket_code):
        return None
    payload = urlsafe_b64decode(ticket_code)
    version, registration_id, signature = payload[:1], payload[1:17], payload[17:]
    public_key = Ed25519PublicKey.from_public_bytes(bytes.fromhex(school.ticket_public_key))
    try:
        public_key.verify(signature, version + registration_id + event_id.bytes)
    except InvalidSignature:
        return None
    return UUID(bytes=registration_id)
