"""Pure functions that write PDF and CSV files and read uploaded spreadsheets and images.

The PDF, image and xlsx libraries take memory that many workers never need. Import a module that
loads one inside the function that uses it.
"""
