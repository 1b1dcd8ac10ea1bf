"""Listing, editing, publishing and completing events."""
