"""Issuing, revoking and verifying certificates."""
