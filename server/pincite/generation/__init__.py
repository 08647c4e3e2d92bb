"""Engines that write answers, and the verification of their citations."""
