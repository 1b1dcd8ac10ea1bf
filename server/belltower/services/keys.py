"""Keys derived from SECRET_KEY, and encryption of per-school secrets at rest."""

from base64 import urlsafe_b64encode
from functools import lru_cache

from cryptography.fernet import Fernet
from cryptography.hazmat.primitives.hashes import SHA256
from cryptography.hazmat.primitives.kdf.hkdf import HKDF

from belltower.settings import get_settings


@lru_cache
def _expand_secret(secret_key: str, purpose: str) -> bytes:
    return HKDF(SHA256(), length=32, salt=None, info=purpose.encode()).derive(secret_key.encode())


def derive_key(purpose: str) -> bytes:
    """Return a 32-byte key that is independent of the keys for other purposes."""
    return _expand_secret(get_settings().secret_key.get_secret_value(), purpose)


def _build_cipher() -> Fernet:
    return Fernet(urlsafe_b64encode(derive_key("school-secrets")))


def encrypt_secret(plaintext: bytes) -> bytes:
    return _build_cipher().encrypt(plaintext)


def decrypt_secret(ciphertext: bytes) -> bytes:
    return _build_cipher().decrypt(ciphertext)
