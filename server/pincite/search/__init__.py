"""Passage search."""
