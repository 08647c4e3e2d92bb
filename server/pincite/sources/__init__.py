"""Links, paper search and metadata lookups."""
