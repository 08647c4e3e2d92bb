"""The engine that writes with a language model."""
