"""One module for each certificate design."""
