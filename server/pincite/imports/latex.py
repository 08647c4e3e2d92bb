"""Decodes the LaTeX in a BibTeX value."""

import functools
import re

from pylatexenc.latex2text import LatexNodes2Text  # type: ignore[import-untyped]

from pincite.integrations.plain_text import format_script, strip_markup

_GROUP = r"\{(?:[^{}]|\{[^{}]*\})*\}"
# Only these fragments go to pylatexenc. It is too slow for 5,000 abstracts, and it would read
# the bare % and & that EndNote exports as a comment and a column separator.
_FRAGMENT = re.compile(
    rf"""
      \\(?:[`'^"~=.]|[Hbcdkruv](?![a-zA-Z]))\s*(?:{_GROUP}|\\[ij]\b|\w)  # accent
    | \\text(?:super|sub)script{_GROUP}
    | \\[a-zA-Z]+\s*                                                     # macro name
    | \\.                                                                # escaped character
    | \$[^$]{{0,200}}[^\s$\\]\$                                          # maths
    | ---? | `` | '' | ~(?=\D) | [{{}}]
    """,
    re.VERBOSE,
)
_TEXT_SCRIPT = re.compile(r"\\text(super|sub)script\{(.*)\}")
_MATH_SCRIPT = re.compile(r"([\^_])(?:\{(?:\\textrm\{)?([\d+-]+)\}+|([\d+-]))")
# Macros whose argument is kept as it is, and those that pylatexenc does not know.
_MACRO_TEXTS = {
    r"\textless": "<",
    r"\textgreater": ">",
    r"\textbar": "|",
    r"\LaTeX": "LaTeX",
    r"\TeX": "TeX",
    r"\url": "",
    r"\href": "",
    "{": "",
    "}": "",
}
_DECODER = LatexNodes2Text()


def decode_latex(value: str) -> str:
    return strip_markup(_FRAGMENT.sub(lambda match: _decode_fragment(match[0]), value))


@functools.lru_cache(maxsize=4096)
def _decode_fragment(fragment: str) -> str:
    if fragment.strip() in _MACRO_TEXTS:
        return _MACRO_TEXTS[fragment.strip()]
    if match := _TEXT_SCRIPT.fullmatch(fragment):
        return format_script(decode_latex(match[2]), is_superscript=match[1] == "super")
    latex = _MATH_SCRIPT.sub(_format_math_script, fragment) if fragment[0] == "$" else fragment
    try:
        return str(_DECODER.latex_to_text(latex))
    except (AttributeError, IndexError, KeyError, RecursionError, TypeError, ValueError):
        # pylatexenc raises these for a macro without its arguments, or for deep nesting.
        return ""


def _format_math_script(match: re.Match[str]) -> str:
    return format_script(match[2] or match[3], is_superscript=match[1] == "^")
