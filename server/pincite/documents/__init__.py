"""Documents: their records, files and processing."""
