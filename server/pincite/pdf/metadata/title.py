"""Finds the title among the blocks of the first pages."""

import re
from dataclasses import dataclass
from difflib import SequenceMatcher

from pincite.pdf.headings import BodyStyle, is_standard_heading, measure_body_style
from pincite.pdf.layout import Block, Page, are_sizes_similar, overlaps_horizontally
from pincite.pdf.normalization import fold_text

MAX_TITLE_LENGTH = 400
# A multiple of the font size.
MAX_TITLE_LINE_GAP = 1.3
MIN_SIMILARITY = 0.9
MAX_BODY_FONT_SIZE = 13
# A score is a font size relative to the body text, reduced for what a title rarely is.
CONVINCING_SCORE = 1.1
MIN_SCORE = 0.8
WEIGHT_BY_WORD_COUNT = {0: 0.0, 1: 0.45, 2: 0.6, 3: 0.85}
MASTHEAD_PATTERN = re.compile(
    r"ournal\b|^(?:proceedings|transactions|annals|bulletin|revista|university|department)\b"
    r"|\bissn\b|www\.|https?:|@"
    r"|^arxiv:|\bdoi\b|\bvol(?:\.|ume) ?\d|open access|©"
    r"|^(?:original|research|review|regular) (?:research|article|paper)s?$"
    r"|manuscript\b|preprint series|last updated"
    r"|^(?:accepted|published|submitted|downloaded|this (?:is|article|paper))\b",
    re.IGNORECASE,
)
JUNK_INFO_PATTERN = re.compile(
    r"^(?:microsoft \w+ -|untitled|no title|unknown|document\d*$|title$|slide \d|\(\w+\)$)"
    r"|\.(?:docx?|pdf|dvi|tex|indd|qxd|rtf|odt|e?ps|fm|tiff?|jpe?g|png|html?)$|\d\.\.\d|_|\d{6}",
    re.IGNORECASE,
)
LABEL_PATTERN = re.compile(r"^(?:full )?title ?: ", re.IGNORECASE)
FOOTNOTE_MARK_PATTERN = re.compile(r"[\s*∗†‡§⋆☆✩]+$")


@dataclass(frozen=True, slots=True)
class TitleCandidate:
    page: Page
    blocks: list[Block]

    @property
    def text(self) -> str:
        text = "\n".join(line.text for block in self.blocks for line in block.lines)
        text = re.sub(r"(?<=\w-)\n", "", text).replace("\n", " ")
        return FOOTNOTE_MARK_PATTERN.sub("", LABEL_PATTERN.sub("", text))


def measure_style_below_title(pages: list[Page], body: BodyStyle) -> BodyStyle:
    """Returns `body`, unless the title has more characters than the body and was taken for it."""
    blocks = [block for page in pages for block in page.blocks]
    large_texts = [block.text for block in blocks if block.font_size > MAX_BODY_FONT_SIZE]
    is_title_style = (
        body.font_size > MAX_BODY_FONT_SIZE
        and sum(map(len, large_texts)) <= MAX_TITLE_LENGTH
        and not any(text.endswith(".") for text in large_texts)
    )
    if not is_title_style:
        return body
    return measure_body_style([block for block in blocks if block.font_size <= MAX_BODY_FONT_SIZE])


def continues_title(above: Block, block: Block) -> bool:
    return (
        are_sizes_similar(above.font_size, block.font_size, 1.04)
        and above.lines[-1].font_name == block.lines[0].font_name
        and -block.font_size < block.top - above.bottom < MAX_TITLE_LINE_GAP * block.font_size
        and overlaps_horizontally(above, block)
    )


def list_candidates(page: Page, body: BodyStyle) -> list[TitleCandidate]:
    """Lines of a large title may be spaced too widely to form one block."""
    groups: list[list[Block]] = []
    for block in sorted(page.blocks, key=lambda block: block.top):
        if block.turn_count:
            continue
        is_large = block.font_size > CONVINCING_SCORE * body.font_size or block.text.isupper()
        group = next((item for item in groups[-4:] if continues_title(item[-1], block)), None)
        if is_large and group:
            group.append(block)
        else:
            groups.append([block])
    return [TitleCandidate(page, group) for group in groups]


def count_words(text: str) -> int:
    return len(re.findall(r"[\u3040-\u9fff]{2}|[^\W\d_][\w’'-]+", text))


def score_candidate(candidate: TitleCandidate, body: BodyStyle) -> float:
    text, block = candidate.text, candidate.blocks[0]
    if len(text) > MAX_TITLE_LENGTH or is_standard_heading(text):
        return 0.0
    score = block.font_size / body.font_size
    is_styled = block.lines[0].font_name != body.font_name or text.isupper() or text.istitle()
    is_sentence = (text.endswith(".") and not text.isupper()) or len(block.lines) > 3
    if score < CONVINCING_SCORE and (is_sentence or not is_styled):
        return 0.0
    # Beyond twice the body size, only logos grow further.
    score = min(score, 2 + score / 10) * WEIGHT_BY_WORD_COUNT.get(count_words(text), 1.0)
    score *= 0.4 if MASTHEAD_PATTERN.search(text) else 1.0
    score *= 0.6 if text[:1].islower() and ":" not in text else 1.0
    return score * (1 - 0.3 * max(0.0, block.top / candidate.page.height - 0.1))


def is_junk_title(info_title: str) -> bool:
    return count_words(info_title) == 0 or JUNK_INFO_PATTERN.search(info_title) is not None


def is_similar(first: str, second: str) -> bool:
    matcher = SequenceMatcher(None, fold_text(first), fold_text(second), autojunk=False)
    return matcher.quick_ratio() >= MIN_SIMILARITY and matcher.ratio() >= MIN_SIMILARITY


def find_title(pages: list[Page], body: BodyStyle, info_title: str) -> TitleCandidate | None:
    """Takes the first of `pages` that has a convincing title; a cover page may precede it."""
    best_score, best = MIN_SCORE, None
    is_info_usable = not is_junk_title(info_title) and not MASTHEAD_PATTERN.search(info_title)
    for page in pages:
        for candidate in list_candidates(page, body):
            score = score_candidate(candidate, body)
            if score and is_info_usable and is_similar(candidate.text, info_title):
                score *= 2
            if score > best_score and (page.number == 1 or score > 1.2 * CONVINCING_SCORE):
                best_score, best = score, candidate
        if best_score >= CONVINCING_SCORE:
            break
    return best


def find_repeated_title(
    title: TitleCandidate, pages: list[Page], body: BodyStyle
) -> TitleCandidate | None:
    """Returns the title on a later page, which shows that `title` stands on a cover page."""
    repeated = find_title([page for page in pages if page.number > title.page.number], body, "")
    return repeated if repeated and is_similar(repeated.text, title.text) else None


def choose_title(printed_title: str, info_title: str, pages: list[Page]) -> str | None:
    """Prefers the Info title where the page confirms it: it has no OCR errors or small caps."""
    if is_junk_title(info_title):
        return printed_title or None
    if not printed_title:
        return info_title
    printed, info = fold_text(printed_title), fold_text(info_title)
    if info in printed:
        return info_title if len(printed) - len(info) <= 1 else printed_title
    page_text = fold_text("".join(block.text for page in pages for block in page.blocks))
    is_printed = (
        count_words(info_title) >= 4
        and info in page_text
        and not MASTHEAD_PATTERN.search(info_title)
    )
    is_confirmed = is_printed or is_similar(printed_title, info_title)
    return info_title if is_confirmed else printed_title
