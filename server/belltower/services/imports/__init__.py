"""Imports of venues and people: parse without a connection, plan, then write all or nothing."""
