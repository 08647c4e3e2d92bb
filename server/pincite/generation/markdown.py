"""Keeps text from papers and web pages from being read as Markdown."""

import re

INLINE_SYNTAX = re.compile(r"[\\`*_\[\]<>|$~]|&(?=#?\w+;)")


def escape_markdown(text: str) -> str:
    """Returns `text` on one line, escaped for use after the start of a Markdown line."""
    return INLINE_SYNTAX.sub(r"\\\g<0>", " ".join(text.split()))
