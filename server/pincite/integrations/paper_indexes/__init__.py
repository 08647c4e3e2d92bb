"""Clients of the public paper indexes."""
