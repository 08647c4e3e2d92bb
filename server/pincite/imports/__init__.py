"""Import of BibTeX and RIS libraries."""
