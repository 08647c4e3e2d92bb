"""SQLAlchemy tables, one module per record type."""
