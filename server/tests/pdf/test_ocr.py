import io
from unittest.mock import AsyncMock

import pikepdf
import pypdfium2
import pytest
from PIL import Image, ImageChops

from pincite.pdf import ocr
from pincite.pdf.errors import PdfError
from pincite.pdf.scan_detection import is_garbled
from tests.pdf.helpers import (
    FILLER,
    build_positioned_pdf,
    build_stream_pdf,
    edit_first_page,
    find_chunk,
    find_sentence,
)
from tests.support.pdfs import (
    SCAN_DPI,
    build_blank_pdf,
    build_pdf,
    build_scanned_pdf,
    compile_typst,
    concatenate_pdfs,
    rasterize_pdf,
    save_pdf,
)

QUOTE = "The nap group recalled more word pairs than the rest group after one week."
SMALL_PAGE = f"""#set page(width: 12cm, height: 9cm, margin: 15mm)
#set text(hyphenate: false)
{FILLER} {QUOTE} {FILLER}"""


def photograph_pdf(content):
    """Returns the first page skewed by 4 degrees, with a shadow that deepens downward."""
    skewed = pypdfium2.PdfDocument(rasterize_pdf(content, skew_degrees=4))
    image = skewed[0].render(scale=SCAN_DPI / 72, grayscale=True).to_pil()
    shadow = Image.linear_gradient("L").resize(image.size).point(lambda value: 240 - value * 0.6)
    output = io.BytesIO()
    ImageChops.multiply(image, shadow).convert("RGB").save(output, "PDF", resolution=SCAN_DPI)
    return output.getvalue()


@pytest.fixture
def progress_reports():
    return []


@pytest.fixture
def recognize_pdf(processor, write_pdf, tmp_path, progress_reports):
    async def record_progress(done_count, total_count):
        progress_reports.append((done_count, total_count))

    async def recognize_pdf(content, pages=(1,), languages=("eng",)):
        output_path = tmp_path / "recognized.pdf"
        await processor.add_text_layer(
            write_pdf(content), output_path, pages, languages, record_progress
        )
        return output_path.read_bytes()

    return recognize_pdf


def test_only_the_scanned_page_needs_ocr(extract_pdf):
    content = concatenate_pdfs(build_pdf([FILLER]), build_scanned_pdf([FILLER]), build_blank_pdf(1))

    assert extract_pdf(content).ocr_pages == [2]


def test_scan_under_a_text_header_needs_ocr(extract_pdf):
    pdf = pikepdf.open(io.BytesIO(build_scanned_pdf([FILLER])))
    header = pikepdf.open(io.BytesIO(build_positioned_pdf([(60, 30, "Provided by the library")])))
    pdf.pages[0].add_overlay(header.pages[0])

    assert extract_pdf(save_pdf(pdf)).ocr_pages == [1]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        (FILLER, False),
        ("Příliš žluťoučký kůň úpěl ďábelské ódy. " * 10, False),
        ("Introduction . . . . . . . . . . . . . . . . . . . . 12 " * 10, False),
        ("\x01\x04\x05 \x06\x07\x10 \x11\x12a " * 10, True),
        ("Æ»Ä»»È»Ì¿»Í ÅÉÊ·É ·ÊÈÅË " * 20, True),
        ("WKH SDUWLFLSDQWV VOHSW LQ WKH ODERUDWRUB PHPRUB WHVWHG ZRUG SDLUV JURXS " * 20, True),
    ],
    ids=["english", "czech", "contents", "glyph numbers", "accented letters", "shifted alphabet"],
)
def test_is_garbled(text, expected):
    assert is_garbled(text) is expected


async def test_photographed_page_is_cited_on_the_right_lines(recognize_pdf, extract_pdf):
    original = compile_typst(SMALL_PAGE)
    expected_boxes = find_sentence(extract_pdf(original), QUOTE).boxes

    recognized = await recognize_pdf(photograph_pdf(original))

    boxes = find_sentence(extract_pdf(recognized), QUOTE).boxes
    # Lines are 0.056 of the page height apart.
    assert boxes == [pytest.approx(box, abs=0.02) for box in expected_boxes]


async def test_sideways_scan_is_turned_upright(recognize_pdf, extract_pdf):
    scan = edit_first_page(rasterize_pdf(compile_typst(SMALL_PAGE)), Rotate=90)

    left, top, right, bottom = find_sentence(extract_pdf(await recognize_pdf(scan)), QUOTE).boxes[0]

    assert right - left > bottom - top


async def test_scan_date_is_not_the_year(recognize_pdf, extract_pdf):
    recognized = await recognize_pdf(rasterize_pdf(compile_typst(SMALL_PAGE)))

    assert extract_pdf(recognized).metadata.year is None


async def test_other_pages_keep_their_text(recognize_pdf, extract_pdf):
    content = concatenate_pdfs(rasterize_pdf(compile_typst(SMALL_PAGE)), build_pdf(["Typed text."]))

    document = extract_pdf(await recognize_pdf(content))

    assert (find_chunk(document, QUOTE).page, find_chunk(document, "Typed text.").page) == (1, 2)


async def test_old_text_layer_is_replaced(recognize_pdf, extract_pdf):
    document = extract_pdf(await recognize_pdf(compile_typst(SMALL_PAGE)))

    assert "".join(chunk.text for chunk in document.chunks).count(QUOTE) == 1


async def test_progress_is_reported_for_each_page(recognize_pdf, progress_reports):
    await recognize_pdf(build_blank_pdf(2, page_size=(100, 100)), pages=[1, 2])

    assert progress_reports == [(1, 2), (2, 2)]


async def test_huge_page_is_recognized_at_a_lower_resolution(recognize_pdf, extract_pdf):
    operators = b"BT /F1 300 Tf 500 1000 Td (Naps and memory) Tj ET"

    recognized = await recognize_pdf(build_stream_pdf(operators, page_size=(14_000, 2000)))

    assert extract_pdf(recognized).chunks[0].text == "Naps and memory"


async def test_missing_language_fails(recognize_pdf):
    with pytest.raises(PdfError, match="ocr_failed"):
        await recognize_pdf(build_blank_pdf(1, page_size=(100, 100)), languages=["zzz"])


def test_tesseract_timeout_fails_the_page(write_pdf, tmp_path, monkeypatch):
    monkeypatch.setattr(ocr, "TESSERACT_TIMEOUT_SECONDS", 0.001)
    with pytest.raises(PdfError, match="processing_timeout"):
        ocr.recognize_page(write_pdf(build_blank_pdf(1, (100, 100))), 1, ["eng"], tmp_path)


async def test_failed_page_is_reported_and_does_not_fail_the_others(processor, write_pdf, tmp_path):
    path, missing_page = write_pdf(build_blank_pdf(1, (100, 100))), 2
    failed_pages = await processor.add_text_layer(
        path, tmp_path / "recognized.pdf", [1, missing_page], ["eng"], AsyncMock()
    )
    assert failed_pages == [missing_page]
