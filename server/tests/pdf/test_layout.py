import pytest

from tests.pdf.helpers import (
    FILLER,
    build_positioned_pdf,
    build_stream_pdf,
    find_chunk,
    find_sentence,
    get_sentence_texts,
)
from tests.support.pdfs import build_pdf

COLUMN_LINES = [
    "column begins on this line of the page",
    "and carries on with some more words",
    "that fill the width of a narrow column",
    "until the sentence comes to its end.",
]
FIRST_HALF = "The participants slept in the laboratory on two nights and were tested in the"
THREE_PAGES = f"First. {FILLER} #pagebreak() Second. {FILLER} #pagebreak() Third. {FILLER}"


def list_column_items(name, x):
    lines = [f"{name} {COLUMN_LINES[0]}", *COLUMN_LINES[1:]]
    return [(x, 200 + 12 * index, line) for index, line in enumerate(lines)]


def get_column_text(name):
    return " ".join([name, *COLUMN_LINES])


def get_texts(document):
    return [chunk.text for chunk in document.chunks]


@pytest.mark.parametrize("names", [["One", "Two"], ["One", "Two", "Six"]])
def test_columns_written_row_by_row_are_read_column_by_column(extract_pdf, names):
    columns = [list_column_items(name, 5 + 200 * index) for index, name in enumerate(names)]
    items = [item for row in zip(*columns, strict=True) for item in row]

    document = extract_pdf(build_positioned_pdf(items))

    assert get_texts(document) == [get_column_text(name) for name in names]


def test_right_column_written_first_is_read_last(extract_pdf):
    items = list_column_items("Right", 320) + list_column_items("Left", 60)

    document = extract_pdf(build_positioned_pdf(items))

    assert get_texts(document) == [get_column_text("Left"), get_column_text("Right")]


def test_indent_starts_a_paragraph(extract_typst):
    document = extract_typst(
        f"#set par(first-line-indent: 1.5em, spacing: 0.65em)\n{FILLER}\n\nNext. {FILLER}"
    )

    assert get_texts(document) == [FILLER, f"Next. {FILLER}"]


def test_hyphenated_words_are_joined(extract_typst):
    text = "Polysomnography characterizes electrophysiological consolidation comprehensively."

    document = extract_typst(f"#box(width: 3.4cm, text(hyphenate: true)[{text}])")

    assert get_texts(document) == [text]


def test_sentence_continues_in_the_next_column_past_a_footnote(extract_typst):
    document = extract_typst(
        f"#set page(columns: 2)\nA note#footnote[This is only an aside.] comes first. {FILLER} "
        f"{FIRST_HALF} #colbreak() morning by an assistant."
    )

    assert f"{FIRST_HALF} morning by an assistant." in get_sentence_texts(document)


def test_sentence_across_pages_is_marked_on_its_first_part(extract_pdf):
    document = extract_pdf(build_pdf([FIRST_HALF, "morning. They went home."], title=None))

    flags = [item.continues_on_next_page for chunk in document.chunks for item in chunk.sentences]
    assert flags == [True, False, False]


def test_finished_sentence_does_not_continue(extract_pdf):
    document = extract_pdf(build_pdf([FILLER, "They went home."]))

    assert not find_sentence(document, FILLER).continues_on_next_page


def test_running_headers_and_page_numbers_are_removed(extract_typst):
    document = extract_typst(f'#set page(header: [Sleep Letters], numbering: "1")\n{THREE_PAGES}')

    assert get_texts(document) == [f"{word}. {FILLER}" for word in ("First", "Second", "Third")]


def test_line_numbers_are_removed(extract_typst):
    document = extract_typst(f'#set par.line(numbering: "1")\n{" ".join([FILLER] * 5)}')

    assert get_sentence_texts(document) == [FILLER] * 5


def test_diagonal_watermark_is_removed(extract_typst):
    document = extract_typst(f"#set page(background: rotate(45deg)[Not for review])\n{FILLER}")

    assert get_texts(document) == [FILLER]


def test_page_labels_are_none_when_they_equal_page_numbers(extract_typst):
    assert extract_typst(f'#set page(numbering: "1")\n{THREE_PAGES}').page_labels is None


def test_page_labels_come_from_the_label_table(extract_typst):
    document = extract_typst(f'#set page(numbering: "i")\n{THREE_PAGES}')

    assert document.page_labels == ["i", "ii", "iii"]


def test_page_labels_come_from_printed_numbers(extract_typst):
    footer = "context [Volume 12, 2024 #h(1fr) #(here().page() + 416)]"

    document = extract_typst(f"#set page(footer: {footer})\n{THREE_PAGES}")

    assert document.page_labels == ["417", "418", "419"]


def test_chunk_has_its_physical_page(extract_typst):
    assert find_chunk(extract_typst(THREE_PAGES), "Second.").page == 2


def test_drop_cap_is_joined_to_its_word(extract_pdf):
    operators = (
        b"BT /F1 24 Tf 60 689 Td (W) Tj ET BT /F1 10 Tf 84 700 Td (ater is essential.) Tj ET"
    )

    assert get_texts(extract_pdf(build_stream_pdf(operators))) == ["Water is essential."]
