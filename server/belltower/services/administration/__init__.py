"""Schools, their people and the audit log."""
