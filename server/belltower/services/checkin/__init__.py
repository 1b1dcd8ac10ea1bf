"""Scans, attendee lists and printouts."""
