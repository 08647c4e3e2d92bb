"""Clients of the systems outside the server."""
