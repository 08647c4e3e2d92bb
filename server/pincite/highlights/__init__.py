"""Highlights and their notes."""
