from dev.sample_papers import build_sample_pdf


def test_nap_recall_has_its_methods_on_page_two_of_three(extract_pdf):
    document = extract_pdf(build_sample_pdf("nap-recall"))

    methods_pages = {chunk.page for chunk in document.chunks if "Methods" in chunk.headings}
    assert (methods_pages, document.page_count) == ({2}, 3)
