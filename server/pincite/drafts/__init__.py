"""Drafts and their references."""
