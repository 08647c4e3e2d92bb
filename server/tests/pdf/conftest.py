import pytest

from pincite.pdf.extraction import extract_document
from pincite.pdf.processor import PdfProcessor
from tests.support.pdfs import compile_typst


@pytest.fixture(scope="session")
def processor():
    processor = PdfProcessor(process_count=2)
    yield processor
    processor.close()


@pytest.fixture
def write_pdf(tmp_path):
    def write_pdf(content):
        path = tmp_path / "paper.pdf"
        path.write_bytes(content)
        return path

    return write_pdf


@pytest.fixture
def extract_pdf(write_pdf):
    return lambda content: extract_document(write_pdf(content))


@pytest.fixture
def extract_typst(extract_pdf):
    return lambda source: extract_pdf(compile_typst(source))
