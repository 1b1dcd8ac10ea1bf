"""Seats, the waitlist and tickets."""
