"""Turns one segment of a model's text into a Statement whose claims are cited or flagged."""

import re
from collections.abc import Sequence

from pincite.generation.engine import Reference, Statement, Text
from pincite.generation.model.markers import MARKER_GROUP, parse_sentence_ids
from pincite.generation.model.numbers import find_unsupported_numbers
from pincite.generation.model.sanitizing import sanitize_markdown
from pincite.generation.model.segments import is_table_row
from pincite.generation.model.verbatim import VerbatimQuoter
from pincite.retrieval.types import Passage, Source

# A shorter sentence without a number, such as "Yes, in both trials.", may go uncited.
MIN_CLAIM_WORD_COUNT = 7
# The caller writes `[^?]` for a Reference that yields no citation.
UNVERIFIED = Reference(())

LIST_MARKER = re.compile(r"^[\s#*]*(?:\d+[.)]|[-+]) ")
CELL_SEPARATOR = re.compile(r"(?<!\\)(\|)")
LABEL_WITH_YEAR = re.compile(r"(.+) (\d{4})[a-z]?")


class ClaimChecker:
    """Checks claims against `passages`, the evidence that the model was given."""

    def __init__(self, passages: Sequence[Passage]) -> None:
        self._text_by_id = {
            sentence.id: sentence.text for passage in passages for sentence in passage.sentences
        }
        sources = {passage.source for passage in passages}
        self._attribution_patterns = [_compile_attribution(source) for source in sources]
        self._quoter = VerbatimQuoter(passages)

    def check_segment(self, segment: str) -> Statement:
        if not is_table_row(segment):
            is_lead_in = segment.startswith("#") or segment.rstrip("* \n").endswith(":")
            is_claim = not is_lead_in and len(segment.split()) >= MIN_CLAIM_WORD_COUNT
            return Statement(tuple(self.check_text(segment, segment, needs_citation=is_claim)))
        parts: list[Text | Reference] = []
        for cell in CELL_SEPARATOR.split(segment):
            needs_citation = len(cell.split()) >= MIN_CLAIM_WORD_COUNT
            parts += self.check_text(cell, segment, needs_citation=needs_citation)
        return Statement(tuple(parts))

    def check_text(
        self, text: str, attribution_context: str, *, needs_citation: bool
    ) -> list[Text | Reference]:
        """Checks a sentence or a table cell. Each marker covers the text since the previous one."""
        *cited_pieces, tail = MARKER_GROUP.split(text)
        parts: list[Text | Reference] = []
        all_ids: list[int] = []
        for claim, markers in zip(cited_pieces[::2], cited_pieces[1::2], strict=True):
            sentence_ids = [id_ for id_ in parse_sentence_ids(markers) if id_ in self._text_by_id]
            all_ids += sentence_ids
            claim = self._format_text(claim, attribution_context, follows_marker=bool(parts))
            is_supported = self._has_supported_numbers(claim, sentence_ids)
            parts.append(Text(f"{claim} " if claim else ""))
            parts.append(Reference(tuple(sentence_ids)) if is_supported else UNVERIFIED)

        tail = self._format_text(tail, attribution_context, follows_marker=bool(parts))
        lacks_citation = needs_citation and not parts
        if lacks_citation or not self._has_supported_numbers(tail, all_ids):
            claim = tail.rstrip()
            return [*parts, Text(f"{claim} "), UNVERIFIED, Text(tail[len(claim) :])]
        return [*parts, Text(tail)]

    def _format_text(self, text: str, attribution_context: str, *, follows_marker: bool) -> str:
        text = self._quoter.quote_copied_text(sanitize_markdown(text), attribution_context)
        # Directly after a marker, "(url)" would make a link and ": url" a link definition.
        needs_space = follows_marker and text.startswith(("(", ":")) and text.strip() != ":"
        return f" {text}" if needs_space else text

    def _has_supported_numbers(self, claim: str, sentence_ids: list[int]) -> bool:
        claim = LIST_MARKER.sub("", claim)
        for pattern in self._attribution_patterns:
            claim = pattern.sub("", claim)
        evidence = "\n".join(self._text_by_id[sentence_id] for sentence_id in sentence_ids)
        return not find_unsupported_numbers(claim, evidence)


def _compile_attribution(source: Source) -> re.Pattern[str]:
    """Matches "Okafor 2024" and "Okafor et al. (2024)", whose year is not a claim."""
    match = LABEL_WITH_YEAR.fullmatch(source.label)
    if match is None:
        return re.compile(re.escape(source.label))
    author, year = match.groups()
    return re.compile(rf"{re.escape(author)}\D{{1,20}}{year}")
