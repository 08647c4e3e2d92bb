"""HTTP behaviour that all endpoints share."""
