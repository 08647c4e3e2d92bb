"""The built-in engine, which answers with the papers' own sentences."""
