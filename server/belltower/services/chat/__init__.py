"""Channels, messages, announcements and moderation."""
