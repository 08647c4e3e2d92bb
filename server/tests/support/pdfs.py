"""Builds the PDFs that tests upload and parse."""

import io
import json

import pikepdf
import pypdfium2
import typst

SCAN_DPI = 200
TEMPLATE = r"""
#let paper = json(bytes(sys.inputs.paper))
#set page(paper: "a4", margin: 25mm)
#set text(size: 11pt, hyphenate: false)
#set par(spacing: 1.5em)
#if paper.title != none { block(text(size: 20pt, weight: "bold", paper.title)) }
#if paper.authors.len() > 0 { par(paper.authors.join(", ")) }
#for (index, page-text) in paper.pages.enumerate() {
  if index > 0 { pagebreak() }
  for paragraph in page-text.split("\n\n") {
    if paragraph.starts-with("# ") { heading(paragraph.slice(2)) } else { par(paragraph) }
  }
}
"""


def compile_typst(source, **inputs):
    """Compiles with Typst's embedded fonts only, so that the layout is the same everywhere."""
    return typst.compile(source.encode(), sys_inputs=inputs, ignore_system_fonts=True, timestamp=0)


def build_pdf(pages, title="A Study of Sleep and Memory", authors=()):
    """Typesets one page per string. Blank lines separate paragraphs; `# ` starts a heading.

    Equal arguments give identical bytes.
    """
    paper = {"pages": list(pages), "title": title, "authors": list(authors)}
    return compile_typst(TEMPLATE, paper=json.dumps(paper))


def save_pdf(pdf, **options):
    output = io.BytesIO()
    pdf.save(output, **options)
    return output.getvalue()


def build_blank_pdf(page_count, page_size=(595, 842)):
    pdf = pikepdf.new()
    for _ in range(page_count):
        pdf.add_blank_page(page_size=page_size)
    return save_pdf(pdf)


def build_password_protected_pdf(user_password="secret"):
    pdf = pikepdf.open(io.BytesIO(build_pdf(["This text is encrypted."])))
    return save_pdf(pdf, encryption=pikepdf.Encryption(user=user_password, owner="owner"))


def rasterize_pdf(content, skew_degrees=0):
    """Replaces each page by its image, turned counterclockwise by `skew_degrees`."""
    images = [
        page.render(scale=SCAN_DPI / 72, grayscale=True)
        .to_pil()
        .rotate(skew_degrees, resample=3, fillcolor="white")
        for page in pypdfium2.PdfDocument(content)
    ]
    output = io.BytesIO()
    images[0].save(output, "PDF", resolution=SCAN_DPI, save_all=True, append_images=images[1:])
    return output.getvalue()


def build_scanned_pdf(pages, title="A Study of Sleep and Memory", skew_degrees=0):
    """Like `build_pdf`, without a text layer."""
    return rasterize_pdf(build_pdf(pages, title), skew_degrees)


def concatenate_pdfs(*contents):
    sources = [pikepdf.open(io.BytesIO(content)) for content in contents]
    pdf = pikepdf.new()
    for source in sources:
        pdf.pages.extend(source.pages)
    return save_pdf(pdf)
