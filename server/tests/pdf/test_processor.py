import pytest

from pincite.pdf import processor as processor_module
from pincite.pdf.errors import PdfError
from pincite.pdf.extraction import extract_document
from pincite.pdf.files import MAX_PAGE_COUNT
from pincite.pdf.types import Article, ArticleBlock
from tests.pdf.helpers import FILLER, build_stream_pdf, find_chunk, read_boxed_text
from tests.support.pdfs import build_blank_pdf, build_password_protected_pdf, build_pdf


@pytest.mark.parametrize(
    ("build_content", "expected_code"),
    [
        (lambda: b"", "not_a_pdf"),
        (lambda: b"<html>Access denied</html>", "not_a_pdf"),
        (lambda: build_pdf([FILLER])[:300], "damaged_pdf"),
        (lambda: build_blank_pdf(0), "damaged_pdf"),
        (build_password_protected_pdf, "password_protected"),
        (lambda: build_blank_pdf(MAX_PAGE_COUNT + 1), "too_many_pages"),
    ],
)
async def test_count_pages_refuses_with_a_reason(
    processor, write_pdf, build_content, expected_code
):
    with pytest.raises(PdfError) as error:
        await processor.count_pages(write_pdf(build_content()))

    assert error.value.code == expected_code


async def test_owner_password_is_not_needed(processor, write_pdf):
    path = write_pdf(build_password_protected_pdf(user_password=""))

    assert await processor.count_pages(path) == 1


async def test_junk_before_the_signature_is_accepted(processor, write_pdf):
    assert await processor.count_pages(write_pdf(b"junk\n" * 20 + build_pdf([FILLER]))) == 1


async def test_parallel_extraction_equals_sequential_extraction(processor, write_pdf):
    path = write_pdf(build_pdf([f"Page {name}. {FILLER}" for name in "ABCDE"]))

    assert await processor.extract_document(path) == extract_document(path)


async def test_huge_page_is_extracted(processor, write_pdf):
    operators = b"BT /F1 12 Tf 500000 500000 Td (This page is very large.) Tj ET"
    path = write_pdf(build_stream_pdf(operators, page_size=(1_000_000, 1_000_000)))

    assert (await processor.extract_document(path)).chunks[0].text == "This page is very large."


async def test_excessive_text_is_refused(processor, write_pdf, monkeypatch):
    monkeypatch.setattr(processor_module, "MAX_LAYOUT_BYTES", 100)

    with pytest.raises(PdfError, match="layout size"):
        await processor.extract_document(write_pdf(build_pdf([FILLER])))


async def test_located_boxes_cover_the_text(processor, write_pdf):
    content = build_pdf(["Other text.", FILLER])

    [location] = await processor.locate_texts(write_pdf(content), [("two nights,\nand THEIR", 1)])

    assert read_boxed_text(content, location.page, location.boxes) == "twonights,andtheir"


async def test_text_is_located_nearest_to_the_hint(processor, write_pdf):
    path = write_pdf(build_pdf([FILLER, "Other text.", "More text.", FILLER]))

    locations = await processor.locate_texts(path, [(FILLER, 2), (FILLER, 3), (FILLER, 99)])

    assert [location.page for location in locations] == [1, 4, 4]


@pytest.mark.parametrize("text", ["three nights", "", "…"])
async def test_missing_text_is_not_located(processor, write_pdf, text):
    assert await processor.locate_texts(write_pdf(build_pdf([FILLER])), [(text, 1)]) == [None]


@pytest.fixture
def typeset_and_extract(processor, extract_pdf):
    async def typeset_and_extract(*blocks):
        article = Article(
            "Why We Nap After Lunch", list(blocks), ["Mei Tanaka"], 2024, "Sleep Blog"
        )
        return extract_pdf(await processor.typeset_article(article))

    return typeset_and_extract


@pytest.mark.parametrize(
    "text", ['#read("secret.txt") *bold* $x$ <a> // is text.', "A dose of 10⁶ cells has α ≤ 0.05."]
)
async def test_article_text_is_typeset_literally(typeset_and_extract, text):
    document = await typeset_and_extract(ArticleBlock("paragraph", text))

    assert document.chunks[-1].text == text


async def test_article_heading_becomes_a_section(typeset_and_extract):
    document = await typeset_and_extract(
        ArticleBlock("heading", "How long to nap"), ArticleBlock("paragraph", FILLER)
    )

    assert find_chunk(document, FILLER).headings == ["How long to nap"]
