import re

import pytest

from pincite.generation.engine import NO_SOURCE_TEXT
from pincite.generation.extractive.comparison import MAX_COMPARED_PAPERS
from pincite.retrieval.types import WebPage
from tests.support.answer_library import Paper
from tests.support.memory_library import (
    CAFFEINE_STUDY,
    NAP_TRIAL,
    SPINDLE_STUDY,
    ask,
    ask_follow_up,
    create_retriever,
    generate_deltas,
)


def list_headings(answer):
    return re.findall(r"^#### (.*)$", answer.content, re.MULTILINE)


def list_labels(answer):
    return [heading.split(" · ")[0] for heading in list_headings(answer)]


async def test_fact_starts_with_the_attributed_evidence():
    answer = await ask("What caffeine dose was given?")
    assert answer.content.startswith(
        "#### Tanaka 2021 · Methods\n\n"
        "> “We compared a caffeine dose of 200 mg with a placebo capsule.” [^1]"
    )


async def test_quantity_is_emphasized_for_a_how_many_question():
    answer = await ask("How many students were recruited?")
    assert "**84 students**" in answer.content


@pytest.mark.parametrize("question", ["What is the melting point of tungsten?", "?", "the"])
async def test_unrelated_question_finds_no_source(question):
    assert await ask(question) == (NO_SOURCE_TEXT, [])


@pytest.mark.parametrize("question", ["Do naps help?", "Summarize it", "Compare the papers"])
async def test_empty_library_finds_no_source(question):
    assert (await ask(question, papers=[])).content == NO_SOURCE_TEXT


async def test_weak_match_is_headed_closest_passages():
    sections = {f"Part {number}": f"Sleep was rated on day {number}." for number in range(30)}
    answer = await ask("Was sleep rated accurately?", [Paper("Diaries", "Ng", 2020, sections)])
    assert answer.content.startswith("### Closest passages\n\n#### Ng 2020")


async def test_long_question_on_one_paper_is_answered():
    question = (
        "How many students were recruited from the university campus? Kindly format your reply "
        "as an integer, omitting units, commas, decimals, footnotes, greetings and commentary."
    )
    assert "84 students" in (await ask(question, [NAP_TRIAL])).claims[0].quote


async def test_paper_text_is_escaped():
    paper = Paper("Costs", "Ng", 2020, {"Results": "The *cost* was $5 [^1] <b>a|b</b>."})
    answer = await ask("What was the cost?", [paper])
    assert r"“The \*cost\* was \$5 \[^1\] \<b\>a\|b\</b\>.”" in answer.content


async def test_overlong_sentence_is_quoted_in_part_with_an_ellipsis():
    text = "Melatonin was measured " + "in the morning and at night, " * 20 + "as planned."
    answer = await ask("When was melatonin measured?", [Paper("Assays", "Ng", 2020, {"A": text})])
    assert len(answer.claims[0].quote) <= 400
    assert "…” [^1]" in answer.content


async def test_summary_has_a_card_for_each_aspect():
    answer = await ask("Summarize this paper", [NAP_TRIAL])
    aspects = [heading.split(" · ")[1] for heading in list_headings(answer)]
    assert aspects == ["Aim", "Method", "Results", "Limitations"]


async def test_summary_names_the_aspect_that_it_did_not_find():
    answer = await ask("Summarize this paper", [CAFFEINE_STUDY])
    assert "No statement of the aim or limitations was found in Tanaka 2021." in answer.content


async def test_summary_of_a_text_without_aspects_quotes_its_opening():
    paper = Paper("Notes", "Ng", 2020, {"Monday": "Rain fell all day. The river rose."})
    answer = await ask("Summarize it", [paper])
    assert answer.claims[0].quote == "Rain fell all day."


@pytest.mark.parametrize(
    "question",
    [
        "Summarize Tanaka 2021",
        "summarize tanaka et al.",
        "Summarize “Caffeine does not replace rest”",
        "Summarize the caffeine paper",
        "What did Tanaka find?",
    ],
)
async def test_named_paper_limits_the_answer(question):
    assert set(list_labels(await ask(question))) == {"Tanaka 2021"}


async def test_aspect_is_found_without_shared_words():
    answer = await ask("What are the weaknesses?", [NAP_TRIAL])
    assert answer.claims[0].quote.startswith("One limitation")


async def test_which_papers_has_one_card_for_each_matching_paper():
    answer = await ask("Which papers discuss naps?")
    assert sorted(list_labels(answer)) == ["Lindqvist 2022", "Okafor 2024"]


async def test_comparison_has_one_row_for_each_paper():
    answer = await ask("Compare the papers")
    first_cells = [line.split(" | ")[0] for line in answer.content.splitlines()[2:]]
    assert first_cells == ["| Okafor 2024", "| Lindqvist 2022", "| Tanaka 2021"]


async def test_comparison_cell_is_cited_or_not_reported():
    answer = await ask("Compare the dropout rates", [NAP_TRIAL, SPINDLE_STUDY])
    assert answer.content.splitlines() == [
        "| Paper | Dropout rates |",
        "| --- | --- |",
        "| Lindqvist 2022 | “The dropout rate was low.” [^1] |",
        "| Okafor 2024 | Not reported |",
    ]


async def test_comparison_names_the_papers_above_the_row_limit():
    papers = [NAP_TRIAL._replace(year=2000 + number) for number in range(MAX_COMPARED_PAPERS + 2)]
    answer = await ask("Compare the papers", papers)
    assert answer.content.endswith("Left out: Okafor 2008 and Okafor 2009.")


async def test_follow_up_with_a_pronoun_stays_on_the_cited_paper():
    answer = await ask_follow_up("What did Lindqvist find?", "Where did they recruit?")
    assert set(list_labels(answer)) == {"Lindqvist 2022"}


async def test_elliptical_follow_up_keeps_the_earlier_topic():
    answer = await ask_follow_up("Does a nap raise recall?", "What about adults?")
    assert "raised recall by only 9%" in answer.claims[0].quote


async def test_follow_up_naming_a_paper_repeats_the_question_for_it():
    answer = await ask_follow_up("What did Okafor find?", "And Tanaka 2021?")
    assert list_headings(answer) == ["Tanaka 2021 · Results"]


async def test_tell_me_more_repeats_no_quote():
    first_answer = await ask("What is known about recall?")
    answer = await ask_follow_up("What is known about recall?", "Tell me more")
    assert not set(answer.claims) & set(first_answer.claims)


async def test_independent_question_ignores_the_history():
    question = "What caffeine dose was given?"
    assert await ask_follow_up("What did Okafor find?", question) == await ask(question)


async def test_selection_is_explained_with_other_passages():
    answer = await ask("Explain this: “SWS lasted 12 minutes on average.”", [NAP_TRIAL])
    assert "Slow-wave sleep (SWS) was scored" in answer.content


async def test_selection_is_quoted_with_the_sentence_before_it():
    answer = await ask("Explain this passage: “The dropout rate was low.”", [SPINDLE_STUDY])
    assert answer.claims[0].quote.startswith("We recruited 61 adults")


async def test_passage_is_one_paragraph_of_attributed_quotations():
    answer = await ask("Write a paragraph about naps and recall", purpose="passage")
    assert re.fullmatch(r"(?:[^“\n]+ \(20\d\d\), “[^”]+” \[\^1\]){2}", answer.content)


async def test_web_page_is_quoted_under_its_host_name():
    retriever = create_retriever()
    page = WebPage("https://www.example.org/tea", "Tea", "Green tea contains theanine.")
    retriever.add_web_pages([page])
    deltas = [text async for text, _ in generate_deltas("What contains theanine?", retriever)]
    assert "".join(deltas).startswith("#### example.org\n\n> “Green tea contains theanine.”")


async def test_resume_after_any_delta_gives_the_same_text():
    deltas = [text async for text, _ in generate_deltas("Compare the samples", create_retriever())]
    for count in range(len(deltas) + 1):
        sent_text = "".join(deltas[:count])
        rest = await ask("Compare the samples", resume_text=sent_text)
        assert sent_text + rest.content == "".join(deltas)


async def test_resume_after_the_library_changed_repeats_no_block():
    sent_text = (await ask("Which papers discuss naps?", [SPINDLE_STUDY, CAFFEINE_STUDY])).content
    rest = await ask("Which papers discuss naps?", resume_text=sent_text)
    assert list_labels(rest) == ["Okafor 2024"]
