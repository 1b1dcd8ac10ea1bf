"""Writing and reading notifications."""
