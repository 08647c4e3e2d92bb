"""Reads a paper's bibliographic data from its layout, its identifiers and its Info dictionary."""
