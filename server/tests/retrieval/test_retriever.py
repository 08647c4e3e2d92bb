import pytest

from pincite.retrieval.candidates import CANDIDATE_PARAGRAPH_COUNT, MAX_FULL_SCAN_PARAGRAPHS
from pincite.retrieval.context import CHARACTERS_PER_TOKEN
from tests.support.answer_library import Paper
from tests.support.memory_library import (
    NAP_TRIAL,
    PAPERS,
    SPINDLE_STUDY,
    build_source,
    create_retriever,
)


def build_long_paper(sentence, paragraph_count):
    sections = {f"Day {number}": sentence for number in range(paragraph_count)}
    return Paper("A long diary", "Ng", 2020, sections)


@pytest.mark.parametrize(
    ("question", "expected_text"),
    [
        ("How many minutes did slow-wave sleep last?", "SWS lasted 12 minutes"),
        ("What did the technicans do?", "two technicians"),
        ("How many volunteers were there?", "84 students"),
    ],
    ids=["abbreviation", "misspelling", "related term"],
)
async def test_evidence_in_other_words_ranks_first(question, expected_text):
    passages = await create_retriever([NAP_TRIAL]).build_context([question])
    assert expected_text in max(passages, key=lambda passage: passage.confidence).text


async def test_passages_do_not_overlap():
    passages = await create_retriever().search_passages("recruited adults", limit=20)
    sentence_ids = [sentence_id for passage in passages for sentence_id in passage.sentence_ids]
    assert len(sentence_ids) == len(set(sentence_ids)) > 0


async def test_evidence_is_found_in_a_scope_too_large_to_read_whole():
    papers = [build_long_paper("Sleep was normal.", MAX_FULL_SCAN_PARAGRAPHS), *PAPERS]
    passages = await create_retriever(papers).search_passages("Who scored the sleep?")
    assert "two technicians" in passages[0].text


async def test_one_paper_cannot_crowd_out_the_mentions_of_others():
    paragraph_count = MAX_FULL_SCAN_PARAGRAPHS + CANDIDATE_PARAGRAPH_COUNT
    papers = [build_long_paper("A nap followed a nap.", paragraph_count), *PAPERS]
    assert len(await create_retriever(papers).find_mentions("nap")) == 3


async def test_context_stays_within_its_token_budget():
    passages = await create_retriever().build_context(["recall"], token_budget=50)
    assert 0 < sum(len(passage.text) for passage in passages) <= 50 * CHARACTERS_PER_TOKEN


async def test_context_is_in_reading_order():
    passages = await create_retriever([NAP_TRIAL]).build_context(["limitation"])
    assert [passage.section for passage in passages] == list(NAP_TRIAL.text_by_heading)


async def test_context_has_a_share_for_each_source():
    sources = [build_source(NAP_TRIAL), build_source(SPINDLE_STUDY)]
    passages = await create_retriever().build_context(["headband"], 60, sources)
    assert {passage.source for passage in passages} == set(sources)


async def test_context_for_a_summary_has_the_results():
    passages = await create_retriever([NAP_TRIAL]).build_context(["Summarize it"], 100)
    assert "Results" in [passage.section for passage in passages]
