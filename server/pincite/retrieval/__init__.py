"""Indexes papers and ranks their passages."""
