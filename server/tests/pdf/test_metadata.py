import pytest

from dev.sample_papers import SAMPLE_PAPERS, build_sample_pdf
from pincite.pdf.metadata.authors import parse_names
from pincite.pdf.metadata.publication import Publication, find_publication, find_year
from pincite.pdf.types import PaperMetadata
from tests.pdf.helpers import FILLER

TITLE = "Naps Improve Recall in Adults"


def build_source(preamble="", authors="Adaeze Okafor and Mei Tanaka", ending=""):
    return (
        f"{preamble}\n\n#text(18pt)[{TITLE}]\n\n{authors}\n\n"
        f"= Abstract\n{FILLER} {FILLER}\n\n{ending}"
    )


@pytest.fixture
def read_metadata(extract_typst):
    return lambda **parts: extract_typst(build_source(**parts)).metadata


@pytest.mark.parametrize("paper", SAMPLE_PAPERS, ids=lambda paper: paper.name)
def test_sample_paper_metadata(extract_pdf, paper):
    assert extract_pdf(build_sample_pdf(paper.name)).metadata == PaperMetadata(
        title=paper.title,
        authors=paper.authors,
        year=paper.year,
        venue=paper.venue,
        volume=paper.volume,
        doi=paper.doi,
    )


@pytest.mark.parametrize("info_title", ["Microsoft Word - final.doc", "untitled", "Other Words"])
def test_info_title_that_is_not_printed_is_ignored(read_metadata, info_title):
    assert read_metadata(preamble=f'#set document(title: "{info_title}")').title == TITLE


def test_larger_journal_name_is_not_the_title(read_metadata):
    assert read_metadata(preamble="#text(26pt)[Journal of Sleep and Cognition]").title == TITLE


def test_plain_notes_have_no_title(extract_typst):
    assert extract_typst(FILLER).metadata.title is None


def test_info_author_that_is_not_printed_is_ignored(read_metadata):
    metadata = read_metadata(preamble='#set document(author: "Tom Setter")', authors="Mei Tanaka")

    assert metadata.authors == ["Mei Tanaka"]


def test_affiliation_letters_are_removed_from_names(read_metadata):
    metadata = read_metadata(authors="Ada Okafora, Mei Linb\n\naUniversity of Northmere")

    assert metadata.authors == ["Ada Okafor", "Mei Lin"]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Ada Okafor1,2*, Mei Tanaka3†", ["Ada Okafor", "Mei Tanaka"]),
        ("Ada Okafor, MD, PhD; Mei Tanaka, MPH", ["Ada Okafor", "Mei Tanaka"]),
        ("By C. E. SHANNON", ["C. E. Shannon"]),
        ("Ivo van Stokkum · Jean-Luc O’Neil", ["Ivo van Stokkum", "Jean-Luc O’Neil"]),
        ("Ada Okafor, University of Northmere, New Zealand", ["Ada Okafor"]),
        ("Department of Psychology", []),
        ("A randomized trial of two groups", []),
    ],
)
def test_parse_names(text, expected):
    assert parse_names(text) == expected


@pytest.mark.parametrize(
    "text",
    [
        "Sleep Notes 2014, 4, 932-945; doi:10.5555/1",
        "Sleep Notes (2014) 4:932–945",
        "Sleep Notes 4:932–945 (2014)",
        "Okafor et al. / Sleep Notes 4 (2014) 932–945",
    ],
)
def test_find_publication(text):
    assert find_publication([text]) == Publication("Sleep Notes", "4", "932-945", 2014)


def test_publication_date_is_preferred_to_acceptance_date():
    assert find_year([], ["Accepted: November 23, 2021", "Published: January 13, 2022"]) == 2022


def test_download_date_is_not_the_year():
    assert find_year(["Downloaded on March 3, 2025"], ["© 1998 The Authors"]) == 1998


def test_arxiv_stamp_gives_id_and_year(read_metadata):
    text = "arXiv:1810.04805v2 [cs.CL] 24 May 2019"
    stamp = f'#place(dx: -2cm, dy: 5cm, rotate(-90deg, reflow: true, "{text}"))'

    metadata = read_metadata(preamble=stamp)

    assert (metadata.arxiv_id, metadata.year) == ("1810.04805", 2019)


def test_doi_is_lowercase_without_final_punctuation(read_metadata):
    assert read_metadata(preamble="DOI: 10.5555/JSC.2024.7.").doi == "10.5555/jsc.2024.7"


@pytest.mark.parametrize(
    "ending",
    [
        "= References\ndoi:10.5555/cited.1\n\narXiv:1810.04805v2",
        "We reuse the data of an earlier study (doi:10.5555/cited.1, arXiv:1810.04805v2).",
        "We reuse a data set.#footnote[https://doi.org/10.5555/cited.1]",
        "https://doi.org/10.1145/1122445.1122456",
    ],
    ids=["reference", "sentence", "footnote", "template placeholder"],
)
def test_identifiers_of_other_works_are_ignored(read_metadata, ending):
    metadata = read_metadata(ending=ending)

    assert (metadata.doi, metadata.arxiv_id) == (None, None)


@pytest.mark.parametrize("ending", ["", "Mei Tanaka"])
def test_title_is_found_on_a_page_with_less_other_text(extract_typst, ending):
    assert extract_typst(f"#text(18pt)[{TITLE}]\n\n{ending}").metadata.title == TITLE
