"""Named groups of documents."""
