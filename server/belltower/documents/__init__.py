"""Pure functions that write PDF and CSV files and read uploaded spreadsheets and images."""
