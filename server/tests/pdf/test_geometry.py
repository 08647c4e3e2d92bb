import io

import pytest
from PIL import Image

from tests.pdf.helpers import FILLER, edit_first_page, find_sentence, read_boxed_text
from tests.support.pdfs import build_pdf, compile_typst

# Sorted, because PDFium lists the lines of sideways text in no useful order.
QUOTE_CHARACTERS = sorted(FILLER.replace(" ", ""))
PARAGRAPH = f"It starts here. {FILLER} It ends here."


def read_cited_characters(extract_pdf, content):
    return sorted(read_boxed_text(content, 1, find_sentence(extract_pdf(content), FILLER).boxes))


def test_sentence_has_one_box_per_line(extract_pdf):
    document = extract_pdf(build_pdf([FILLER]))

    assert len(find_sentence(document, FILLER).boxes) == 2


@pytest.mark.parametrize("rotation", [0, 90, 180, 270])
def test_boxes_cover_exactly_the_sentence_on_a_rotated_page(extract_pdf, rotation):
    content = edit_first_page(build_pdf([PARAGRAPH]), Rotate=rotation)

    assert read_cited_characters(extract_pdf, content) == QUOTE_CHARACTERS


def test_boxes_are_relative_to_the_crop_box(extract_pdf):
    content = edit_first_page(build_pdf([PARAGRAPH]), CropBox=[40, 400, 560, 820], Rotate=90)

    assert read_cited_characters(extract_pdf, content) == QUOTE_CHARACTERS


@pytest.mark.parametrize("angle", [90, -90])
def test_boxes_cover_sideways_text(extract_pdf, angle):
    content = compile_typst(
        f"#v(5cm) #rotate({angle}deg, reflow: true, box(width: 9cm)[{PARAGRAPH}])"
    )

    assert read_cited_characters(extract_pdf, content) == QUOTE_CHARACTERS


def test_text_outside_the_crop_box_is_ignored(extract_pdf):
    content = edit_first_page(build_pdf([FILLER]), CropBox=[0, 0, 595, 400])

    assert extract_pdf(content).chunks == []


def test_thumbnail_has_the_shape_of_the_first_page(extract_pdf):
    thumbnail = Image.open(io.BytesIO(extract_pdf(build_pdf([FILLER])).thumbnail_jpeg))

    assert (thumbnail.format, thumbnail.size) == ("JPEG", (227, 320))
