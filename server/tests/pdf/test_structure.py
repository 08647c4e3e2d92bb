import pytest

from dev.sample_papers import build_sample_pdf
from pincite.pdf.types import ChunkKind
from tests.pdf.helpers import FILLER, find_chunk, get_sentence_texts


@pytest.fixture
def paper(extract_pdf):
    return extract_pdf(build_sample_pdf("nap-recall"))


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Adaeze Okafor", ChunkKind.FRONT_MATTER),
        ("University of Northmere", ChunkKind.FRONT_MATTER),
        ("Daytime naps benefit memory", ChunkKind.ABSTRACT),
        ("We recruited 96", ChunkKind.BODY),
        ("Mean number of word pairs", ChunkKind.CAPTION),
        ("32.1", ChunkKind.TABLE),
        ("Hallam R", ChunkKind.REFERENCE),
    ],
)
def test_chunk_kind(paper, text, expected):
    assert find_chunk(paper, text).kind == expected


def test_headings_are_nested_and_unnumbered(paper):
    assert find_chunk(paper, "We recruited 96").headings == ["Methods", "Participants"]


def test_only_the_first_paragraph_starts_a_section(paper):
    chunks = [chunk for chunk in paper.chunks if chunk.headings == ["Discussion"]]

    assert [chunk.is_section_start for chunk in chunks] == [True, False]


def test_table_row_is_a_sentence(paper):
    assert "After one week 23.6 19.5 0.68" in get_sentence_texts(paper)


def test_unnumbered_headings_are_nested_by_size(extract_typst):
    document = extract_typst(
        f"= Results\n{FILLER}\n== Recall scores\n{FILLER}\n== Reaction times\nLast. {FILLER}"
    )

    assert find_chunk(document, "Last.").headings == ["Results", "Reaction times"]


def test_lettered_headings_are_siblings(extract_typst):
    document = extract_typst(
        f"= II. Methods\n{FILLER}\n== A. Sample\n{FILLER}\n== B. Design\nLast. {FILLER}"
    )

    assert find_chunk(document, "Last.").headings == ["Methods", "Design"]


def test_appendix_ends_the_reference_list(extract_typst):
    document = extract_typst(f"= References\nSorrel A. Naps. 2012.\n= A Stimuli\n{FILLER}")

    assert find_chunk(document, FILLER).kind == ChunkKind.BODY


def test_abstract_with_an_inline_label(extract_typst):
    document = extract_typst(f"*Abstract*—Naps help. {FILLER}\n= Introduction\n{FILLER}")

    assert find_chunk(document, "Naps help.").kind == ChunkKind.ABSTRACT


def test_numbered_reference_list_without_a_heading(extract_typst):
    entries = "\n".join(
        f"+ Sorrel A. Daytime sleep, part {n}. Notes 3, 77 (2012)." for n in range(5)
    )

    document = extract_typst(f"{FILLER}\n\n#set enum(spacing: 1.5em)\n{entries}")

    assert find_chunk(document, "part 0").kind == ChunkKind.REFERENCE


def test_loosely_justified_text_is_not_a_table(extract_typst):
    document = extract_typst(
        "#box(width: 5cm)[Sleep is good #linebreak(justify: true) for our memory "
        "#linebreak(justify: true) at any age.]"
    )

    assert [chunk.kind for chunk in document.chunks] == [ChunkKind.BODY]


def test_repository_cover_page_is_front_matter(extract_typst):
    title = "#text(18pt)[Naps Improve Recall in Adults]"

    document = extract_typst(
        f"{title}\n\nYou may print one copy.\n#pagebreak()\n{title}\n\nMei Tanaka\n\n{FILLER}"
    )

    assert find_chunk(document, "print one copy").kind == ChunkKind.FRONT_MATTER
