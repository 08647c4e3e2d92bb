"""PDF extraction, OCR, metadata and typesetting, with no database or network access."""
