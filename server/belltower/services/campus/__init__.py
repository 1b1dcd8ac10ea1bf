"""Venues, categories and the campus plan."""
