import pytest

from pincite.documents.matching import fold_file_name
from pincite.errors import ApiError
from pincite.imports.bibtex import MAX_MACRO_LENGTH
from pincite.imports.parsing import MAX_ENTRY_COUNT, parse_library_file

RIS_RECORD = "TY  - JOUR\nTI  - Sleep\nER  - \n"
CROSSREF_ENTRIES = """
@inproceedings{naps, title = {Naps}, crossref = {Sleep20}}
@proceedings{sleep20, title = {Proceedings of Sleep}, year = 2020, doi = {10.5555/volume}}
"""


def parse_text(text):
    return parse_library_file(text.encode())


def parse_bibtex_fields(fields):
    [entry] = parse_text(f"@article{{key,\n{fields}\n}}")
    return entry


def parse_ris_tags(tags):
    [entry] = parse_text(f"TY  - JOUR\n{tags}\nER  - \n")
    return entry


@pytest.mark.parametrize(
    ("latex", "expected_title"),
    [
        (r"{Garc{\'{i}}a, Fran\c cois and Wei\ss{} on {DNA}}", "García, François and Weiß on DNA"),
        (r"$\alpha$-Synuclein at 50{\%} \emph{in vivo}", "α-Synuclein at 50% in vivo"),
        (r"10$^{\textrm{6}}$ cells in {CO}\textsubscript{2}", "10⁶ cells in CO₂"),
        (r"{\textless}i{\textgreater}Danio{\textless}/i{\textgreater} fins", "Danio fins"),
        ("Costs of $5 and $10 rose 40% in R&D", "Costs of $5 and $10 rose 40% in R&D"),
    ],
)
def test_bibtex_title_is_decoded(latex, expected_title):
    assert parse_bibtex_fields(f"title = {{{latex}}}").record.title == expected_title


@pytest.mark.parametrize(
    ("value", "expected_name"),
    [
        ("van der Berg, Anna and others", {"given": "Anna", "family": "van der Berg"}),
        ("Anna van der Berg\u00a0and others", {"given": "Anna", "family": "van der Berg"}),
        ("King, Jr., Martin", {"given": "Martin", "family": "King", "suffix": "Jr."}),
        ("{Food and Drug Administration}", {"literal": "Food and Drug Administration"}),
        ("National Research Council,", {"literal": "National Research Council"}),
    ],
)
def test_bibtex_author_keeps_its_parts(value, expected_name):
    assert parse_bibtex_fields(f"author = {{{value}}}").record.structured_authors == [expected_name]


@pytest.mark.parametrize(
    ("fields", "expected_id"),
    [
        (r"DOI = {https://doi.org/10.5555/A{\_}b--c}", "doi:10.5555/a_b--c"),
        ("archivePrefix = {arXiv}, eprint = {2401.01234v2}", "arxiv:2401.01234"),
        ("journal = {arXiv preprint arXiv:2401.01234}", "arxiv:2401.01234"),
        ("pmid = {21645374}", "pmid:21645374"),
    ],
)
def test_bibtex_identifier_is_read(fields, expected_id):
    assert parse_bibtex_fields(fields).record.identifiers.list_external_ids() == [expected_id]


@pytest.mark.parametrize(
    "value",
    [
        r"Full Text:C\:\\Zotero\\AB12\\García_2019.pdf:application/pdf;Snapshot:a.html:text/html",
        r":C$\backslash$:/Mendeley Desktop/Garc{\'{i}}a{\_}2019.pdf:pdf",
        r"C:\Papers\García_2019.pdf",
    ],
)
def test_bibtex_file_name_is_read(value):
    assert parse_bibtex_fields(f"file = {{{value}}}").file_names == [
        fold_file_name("García 2019.pdf")
    ]


def test_bibtex_entry_takes_its_venue_and_year_from_its_crossref():
    record = parse_text(CROSSREF_ENTRIES)[0].record
    assert (record.title, record.venue, record.year) == ("Naps", "Proceedings of Sleep", 2020)


def test_bibtex_entry_does_not_take_the_doi_of_its_crossref():
    assert parse_text(CROSSREF_ENTRIES)[0].record.identifiers.doi is None


def test_bibtex_macros_are_concatenated():
    [entry] = parse_text('@string{acl = "ACL"}\n@misc{a, journal = "Proc. " # ACL # { #2}}')

    assert entry.record.venue == "Proc. ACL #2"


def test_bibtex_macros_cannot_grow_exponentially():
    macros = '@string{m = "x"}\n' + "@string{m = m # m}\n" * 64

    [entry] = parse_text(macros + "@misc{a, title = m}")

    assert len(entry.record.title) == MAX_MACRO_LENGTH


def test_bibtex_entries_with_one_key_are_both_read():
    entries = parse_text("@misc{a, title = {One}}\n@misc{a, title = {Two}}")

    assert [entry.record.title for entry in entries] == ["One", "Two"]


def test_broken_bibtex_entry_is_reported_with_its_line():
    entries = parse_text("% Export\n@misc{broken, title = {One\n@misc{b, title = {Two}}")

    assert [(entry.line, entry.citation_key, bool(entry.record)) for entry in entries] == [
        (2, "broken", False),
        (3, "b", True),
    ]


@pytest.mark.parametrize(
    "tags",
    [
        "TI  - Sleep\nAU  - Okafor, Ada\nPY  - 2024\nT2  - J Sleep\nSP  - 1-7",
        "T1  - Sleep\nA1  - Okafor, Ada\nY1  - 2024///\nJF  - J Sleep\nSP  - 1\nEP  - 7",
        "TI  – Sleep\nAU - Okafor, Ada\nDA  - 2024/03\nJO  - J\nSleep\n\nSP  - 1-7",
    ],
)
def test_ris_dialects_give_the_same_record(tags):
    record = parse_ris_tags(tags).record

    assert (record.title, record.authors, record.year) == ("Sleep", ["Ada Okafor"], 2024)
    assert (record.venue, record.pages) == ("J Sleep", "1-7")


def test_ris_keeps_every_attachment():
    entry = parse_ris_tags("L1  - internal-pdf://12/One.pdf\nL1  - file:///C:/T%C3%BCr%202.pdf")

    assert entry.file_names == [fold_file_name("One.pdf"), fold_file_name("Tür 2.pdf")]


def test_ris_record_without_an_end_tag_is_kept():
    entries = parse_text("TY  - JOUR\nTI  - One\nTY  - JOUR\nTI  - Two")

    assert [entry.record.title for entry in entries] == ["One", "Two"]


def test_byte_order_mark_and_crlf_lose_no_record():
    entries = parse_text("\ufeff" + RIS_RECORD.replace("\n", "\r\n") * 2)

    assert [entry.record.title for entry in entries] == ["Sleep", "Sleep"]


@pytest.mark.parametrize(
    ("content", "expected_code"),
    [
        (b"Title,Author\nSleep,Okafor", "import_no_entries"),
        ("@misc{a, title = {Tür}}".encode("cp1252"), "import_not_utf8"),
        (RIS_RECORD.encode() * (MAX_ENTRY_COUNT + 1), "import_too_many_entries"),
    ],
    ids=["csv", "cp1252", "too many"],
)
def test_unusable_file_is_refused_with_its_cause(content, expected_code):
    with pytest.raises(ApiError) as error:
        parse_library_file(content)

    assert error.value.code == expected_code
