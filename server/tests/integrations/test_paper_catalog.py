import asyncio

from pincite.integrations.paper_indexes.catalog import PaperCatalog
from pincite.integrations.paper_indexes.identifiers import PaperIdentifiers
from pincite.integrations.paper_indexes.types import PaperRecord
from tests.support.sources import FailingIndex

DOI = PaperIdentifiers(doi="10.5555/sleep")
ARXIV_ID = PaperIdentifiers(arxiv_id="2401.01234")
PAPER = PaperRecord("Sleep and memory", DOI, ["Ada Okafor"])


class FixedIndex:
    name = "Fixed"

    def __init__(self, *records):
        self.records = list(records)

    async def search_papers(self, query, limit):
        return self.records

    async def get_paper(self, identifiers):
        return self.records[0]


class StalledIndex:
    name = "Stalled"

    async def search_papers(self, query, limit):
        await asyncio.Event().wait()


async def search_indexes(*indexes):
    return (await PaperCatalog(indexes).search_papers("sleep", 10)).papers


async def test_search_returns_the_others_when_indexes_fail_or_stall():
    catalog = PaperCatalog([FailingIndex(), StalledIndex(), FixedIndex(PAPER)], 0.01)

    result = await catalog.search_papers("sleep", 10)

    assert (result.papers, result.failed_indexes) == ([PAPER], ["Failing", "Stalled"])


async def test_records_with_one_doi_are_merged():
    open_copy = PaperRecord("Sleep & memory", DOI, pdf_urls=["https://example.org/a.pdf"])

    [paper] = await search_indexes(FixedIndex(PAPER), FixedIndex(open_copy))

    assert (paper.title, paper.pdf_urls) == (PAPER.title, open_copy.pdf_urls)


async def test_preprint_is_merged_by_title_and_first_author():
    preprint = PaperRecord("Sleep and Memory.", ARXIV_ID, ["A. Okafor"])

    [paper] = await search_indexes(FixedIndex(PAPER), FixedIndex(preprint))

    assert paper.identifiers == DOI.merge(ARXIV_ID)


async def test_same_title_with_another_doi_stays_separate():
    other_paper = PaperRecord(PAPER.title, PaperIdentifiers(doi="10.5555/other"), PAPER.authors)

    assert len(await search_indexes(FixedIndex(PAPER), FixedIndex(other_paper))) == 2


async def test_paper_found_by_two_indexes_ranks_first():
    other_paper = PaperRecord("Naps", ARXIV_ID)

    papers = await search_indexes(FixedIndex(other_paper, PAPER), FixedIndex(PAPER))

    assert papers == [PAPER, other_paper]


async def test_lookup_ignores_a_record_with_another_title():
    misfiled = PaperRecord("Coral bleaching", DOI, pdf_urls=["https://example.org/coral.pdf"])

    result = await PaperCatalog([FixedIndex(PAPER), FixedIndex(misfiled)]).look_up_paper(DOI)

    assert result.papers == [PAPER]
