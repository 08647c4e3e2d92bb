"""Numbers the sentences handed to an engine, and maps cited numbers back to quotes."""

from collections.abc import Iterable
from dataclasses import replace

from pincite.retrieval.types import (
    MAX_QUOTE_LENGTH,
    MAX_QUOTE_SENTENCES,
    CitationClaim,
    NumberedSentence,
    Paragraph,
    Passage,
    SentenceRange,
)

# The source key, the paragraph index and the position in the paragraph.
SentenceKey = tuple[str, int, int]


class SentenceRegistry:
    def __init__(self) -> None:
        self._ids: dict[SentenceKey, int] = {}
        self._locations: dict[int, tuple[Paragraph, int]] = {}

    def build_passage(self, sentence_range: SentenceRange) -> Passage:
        paragraph = sentence_range.paragraph
        sentences = []
        for position in range(sentence_range.start, sentence_range.end):
            key = (paragraph.source.key, paragraph.index, position)
            sentence_id = self._ids.setdefault(key, len(self._ids) + 1)
            self._locations[sentence_id] = (paragraph, position)
            sentences.append(NumberedSentence(sentence_id, paragraph.sentences[position].text))
        section = paragraph.headings[-1] if paragraph.headings else None
        return Passage(paragraph.source, section, tuple(sentences), sentence_range.confidence)

    def widen_passage(self, passage: Passage) -> Passage:
        """Adds the sentence before `passage`, and then the one after, where the quote has room."""
        paragraph, start = self._locations[passage.sentence_ids[0]]
        end = start + len(passage.sentences)
        for added_before, added_after in ((1, 0), (0, 1)):
            first = max(0, start - added_before)
            sentences = paragraph.sentences[first : end + added_after]
            length = len(" ".join(sentence.text for sentence in sentences))
            if len(sentences) <= MAX_QUOTE_SENTENCES and length <= MAX_QUOTE_LENGTH:
                start, end = first, first + len(sentences)
        return self.build_passage(SentenceRange(paragraph, start, end, passage.confidence))

    def get_sentence(self, sentence_id: int) -> NumberedSentence | None:
        if sentence_id not in self._locations:
            return None
        paragraph, position = self._locations[sentence_id]
        return NumberedSentence(sentence_id, paragraph.sentences[position].text)

    def build_claims(self, sentence_ids: Iterable[int]) -> list[CitationClaim]:
        """Returns one claim for each quotable run of adjacent sentences on one page."""
        claims: list[CitationClaim] = []
        next_key: SentenceKey | None = None
        run_length = 0
        for sentence_id in filter(self._locations.__contains__, dict.fromkeys(sentence_ids)):
            paragraph, position = self._locations[sentence_id]
            source = paragraph.source
            is_adjacent = next_key == (source.key, paragraph.index, position)
            for fragment in paragraph.sentences[position].fragments:
                if (
                    is_adjacent
                    and claims[-1].page == fragment.page
                    and run_length < MAX_QUOTE_SENTENCES
                    and len(claims[-1].quote) + len(fragment.text) < MAX_QUOTE_LENGTH
                ):
                    claims[-1] = replace(claims[-1], quote=f"{claims[-1].quote} {fragment.text}")
                    run_length += 1
                else:
                    claims.append(
                        CitationClaim(fragment.text, source.document_id, fragment.page, source.url)
                    )
                    run_length = 1
            next_key = (source.key, paragraph.index, position + 1)
        return claims
