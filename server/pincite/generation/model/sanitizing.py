"""Keeps links, images and HTML out of a model's text, which a source may have dictated."""

import re

REMOVED_LINK_TEXT = "(link removed)"

# Applied in order. The last two insert a space, which disables the syntax and leaves TeX valid.
REPLACEMENTS = (
    (re.compile(r"[\x00-\x08\x0b-\x1f\ud800-\udfff]"), ""),
    (re.compile(r"(?:```|~~~)\w*"), ""),
    (re.compile(r"!\[[^\]]*\]\([^)]*\)"), ""),
    (re.compile(r"\[([^\]]*)\]\([^)]*\)"), r"\1"),
    (re.compile(r"<br ?/?>"), " "),
    (re.compile(r"(?:[a-z][a-z0-9+]{1,15}://|\bwww\.)\S*[^\s.,;)]", re.I), REMOVED_LINK_TEXT),
    (re.compile(r"<(?=[a-zA-Z/!?]|\S*@)"), "< "),
    (re.compile(r"\](?=[(:])|\[(?=\^)"), r"\g<0> "),
)


def sanitize_markdown(text: str) -> str:
    for pattern, replacement in REPLACEMENTS:
        text = pattern.sub(replacement, text)
    return text
