"""The account record, its export and its deletion."""
