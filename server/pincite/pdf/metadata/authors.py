"""Reads the authors' names below the title."""

import re

from pincite.pdf.headings import is_standard_heading
from pincite.pdf.layout import Block, Line, Page, are_sizes_similar
from pincite.pdf.metadata.title import TitleCandidate
from pincite.pdf.normalization import fold_text

MAX_AUTHOR_COUNT = 100
MAX_NAME_WORD_COUNT = 5
# Lines that may lie between the title and the first name, such as a subtitle or a translation.
MAX_SKIPPED_LINE_COUNT = 8
# A multiple of the font size, above which a gap separates two names.
MIN_NAME_GAP = 0.75
AFFILIATION_PATTERN = re.compile(
    r"\b(?:universi|institu|depart[am]|dept\b|school|college|facult|laborator|labs?\b|cent(?:er|re)"
    r"|hospital|clinic|academy|research|corporation|inc\b|ltd\b|gmbh|division|group\b|sciences?\b"
    r"|technolog|engineering|society|foundation|council|team\b|consortium|facility)",
    re.IGNORECASE,
)
NON_NAME_WORD_PATTERN = re.compile(
    r"about|abstract|access|accepted|analysis|anonymous|article|at|author"
    r"|authors|contents|copyright|correspondence|data|for|from|in|introduction|is"
    r"|issn|journal|keywords|learning|model|models|note|of|on|open|original|paper"
    r"|published|received|report|review|study|submission|summary|the|this|to|under"
    r"|using|volume|with|january|february|september|october|november|december"
)
NAME_PARTICLE_PATTERN = re.compile(
    r"al|bin|da|das|de|del|della|den|der|di|do|dos|du|el|la|le|ten|ter|van"
    r"|von|y"
)
DEGREE_PATTERN = re.compile(
    r"\b(?:M\.?D|Ph\.?D|[MBD]\.?Sc|ScD|MPH|MBBS|MS|RN|Dr|Prof|Jr)\b\.?(?=,|;|$)"
)
PREFIX_PATTERN = re.compile(r"^(?:by|authors?:?|dr\.?|prof\.?) ", re.IGNORECASE)
# Everything that is not part of a name separates names: commas, digits and footnote symbols.
SEPARATOR_PATTERN = re.compile(r"(?<=[a-z])ID\b|\b(?:and|AND|und|et)\b|[^\w\s.'’-]|[\d_]")
IDEOGRAPHIC_NAME_PATTERN = re.compile(r"[\u4e00-\u9fff](?: ?[\u4e00-\u9fff]){1,3}")


def parse_name(text: str) -> str | None:
    """Returns "Given Family" if `text` is the name of one person."""
    if IDEOGRAPHIC_NAME_PATTERN.fullmatch(text):
        return text.replace(" ", "")
    # Single lowercase letters refer to affiliations.
    words = [word for word in text.split() if not (len(word) == 1 and not word.isupper())]
    if not 2 <= len(words) <= MAX_NAME_WORD_COUNT or max(map(len, words)) < 2:
        return None
    for word in words:
        is_cased_as_name = word[0].isupper() or NAME_PARTICLE_PATTERN.fullmatch(word)
        if not is_cased_as_name or NON_NAME_WORD_PATTERN.fullmatch(word.lower()):
            return None
    name = " ".join(words).rstrip(".")
    return name.title() if name.isupper() else name


def mark_wide_gaps(line: Line) -> str:
    gaps = [
        left - right for left, right in zip(line.word_lefts[1:], line.word_rights, strict=False)
    ]
    first_word, *words = line.text.split(" ")
    return first_word + "".join(
        (", " if gap > MIN_NAME_GAP * line.font_size else " ") + word
        for gap, word in zip(gaps, words, strict=True)
    )


def parse_names(text: str) -> list[str]:
    """Returns the names that precede any affiliation, or none if most of the text is not names."""
    text = DEGREE_PATTERN.sub(",", PREFIX_PATTERN.sub("", text))
    parts = [part.strip() for part in SEPARATOR_PATTERN.split(re.sub(r"\S*@\S*", "", text))]
    names, other_length = [], 0
    for part in parts:
        if AFFILIATION_PATTERN.search(part):
            break
        if name := parse_name(part):
            names.append(name)
        elif len(part) > 2:
            other_length += len(part)
    return names if sum(map(len, names)) > other_length else []


def list_lines_below(title: TitleCandidate) -> list[tuple[Block, Line]]:
    """Returns the lines between the title and the first section, row by row."""
    last_block = title.blocks[-1]
    items = [
        (block, line)
        for block in title.page.blocks
        for line in block.lines
        if block.turn_count == 0 and line.baseline > last_block.bottom
    ]
    items.sort(key=lambda item: item[1].baseline)
    rows: list[list[tuple[Block, Line]]] = []
    for block, line in items:
        if is_standard_heading(line.text.partition(":")[0]):
            break
        if not rows or line.baseline - rows[-1][0][1].baseline > line.font_size / 2:
            rows.append([])
        rows[-1].append((block, line))
    return [item for row in rows for item in sorted(row, key=lambda item: item[1].left)]


def has_attached_letters(names: list[str], page: Page) -> bool:
    """Detects superscript letters that the text layer joins to each name, as in "Gaoa, Xiongb"."""
    has_lettered_affiliation = any(
        re.match(r"a ?[A-Z]", line.text) and AFFILIATION_PATTERN.search(line.text[1:])
        for block in page.blocks
        for line in block.lines
    )
    last_letters = "".join(name[-1] for name in names)
    return has_lettered_affiliation and re.fullmatch("a[a-h]+", last_letters) is not None


def find_authors(title: TitleCandidate) -> tuple[list[str], list[Block]]:
    """Returns the names, and the blocks in which they stand."""
    items = list_lines_below(title)
    title_left = min(block.left for block in title.blocks)
    title_right = max(block.right for block in title.blocks)
    # Margin notes and a second column do not count toward the lines that may be skipped.
    first_lines = [
        line
        for block, line in items
        if (line.left < title_right and title_left < line.right) or len(block.lines) <= 4
    ]
    first_line = next(
        (
            line
            for line in first_lines[:MAX_SKIPPED_LINE_COUNT]
            if parse_names(mark_wide_gaps(line))
        ),
        None,
    )
    if first_line is None:
        return [], []
    text, blocks, previous = "", [], first_line
    for block, line in items:
        has_same_style = line.font_name == first_line.font_name and are_sizes_similar(
            line.font_size, first_line.font_size, 1.05
        )
        if line.baseline < first_line.baseline - line.font_size or not has_same_style:
            continue
        line_text = mark_wide_gaps(line)
        # In a list that wraps, a line break may fall within a name.
        is_wrapped = line.baseline > previous.baseline + 1 and previous.text.count(",") >= 2
        if not parse_names(line_text) and not (is_wrapped and len(line_text) < 20):
            if len(block.lines) > 4 and line is block.lines[0]:
                break
            continue
        text += ("" if not text else " " if is_wrapped else "\n") + line_text
        blocks.append(block)
        previous = line
    names = [name for part in text.split("\n") for name in parse_names(part)]
    if has_attached_letters(names, title.page):
        names = [name[:-1] for name in names]
    return list(dict.fromkeys(names))[:MAX_AUTHOR_COUNT], blocks


def parse_info_authors(info_author: str) -> list[str]:
    entries = [entry.strip() for entry in info_author.split(";")]
    if all(entry.count(",") == 1 and " " not in entry.partition(",")[0] for entry in entries):
        entries = [" ".join(reversed(entry.split(","))) for entry in entries]
    return parse_names(", ".join(entries))[:MAX_AUTHOR_COUNT]


def choose_authors(printed_names: list[str], info_author: str, page_text: str) -> list[str]:
    """Trusts the Info dictionary only if the page confirms it: it often names a typesetter."""
    info_names = parse_info_authors(info_author)
    folded_text = fold_text(page_text)
    is_confirmed = all(fold_text(name.split()[-1]) in folded_text for name in info_names)
    if not info_names or not is_confirmed:
        return printed_names
    return info_names if len(info_names) >= len(printed_names) else printed_names
