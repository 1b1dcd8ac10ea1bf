"""Signing in, sessions, preferences and data deletion."""
