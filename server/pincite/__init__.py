"""The Pincite API and its workers."""
