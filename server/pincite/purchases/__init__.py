"""Store purchases."""
