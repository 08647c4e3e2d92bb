"""Passage retrieval for one user and scope."""


class Retriever:
    """Ranks the passages of one user's scope and numbers the sentences that it returns."""
