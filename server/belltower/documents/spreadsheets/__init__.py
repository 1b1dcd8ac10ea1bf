"""Reading of uploaded CSV and xlsx files."""
