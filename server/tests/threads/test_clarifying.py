import pytest

from pincite.threads.clarifying import means_unnamed_paper
from tests.support.answer_library import CAFFEINE, NAPS, SPINDLES, add_paper
from tests.support.answers import (
    ask_question,
    create_thread,
    get_balance,
    open_question,
    read_all,
    stop_answer,
)
from tests.support.api import create_id, get_json


def list_cited_ids(answer):
    return list({citation["documentId"] for citation in answer["citations"]})


async def reply_to(client, card, content):
    return await ask_question(client, content, card["threadId"], replyTo=card["id"])


async def post_reply(client, card):
    body = {"id": create_id(), "content": NAPS.title, "replyTo": card["id"]}
    return await client.post(f"/threads/{card['threadId']}/messages", json=body)


@pytest.fixture
async def card(client, worker, library):
    return await ask_question(client, "Summarize it")


@pytest.mark.parametrize(
    "question",
    ["summarize it", "Summarize", "What is this paper about?", "What were the results?", "Explain"],
)
def test_question_without_subject_is_vague(question):
    assert means_unnamed_paper(question, has_candidates=False)


@pytest.mark.parametrize(
    "question",
    [
        "Summarize my library",
        "Summarize Okafor 2024",
        "Compare the results",
        "Does it help recall?",
        "What are the limitations of these papers?",
        "昼寝は記憶に効くか",
    ],
)
def test_question_with_subject_is_clear(question):
    assert not means_unnamed_paper(question, has_candidates=False)


@pytest.mark.parametrize("question", ["What were the results?", "Why is that?", "Tell me more"])
def test_question_about_papers_at_hand_is_clear(question):
    assert not means_unnamed_paper(question, has_candidates=True)


async def test_turn_ends_with_clarify_and_done(client, worker, library):
    events = await read_all(open_question(client, await create_thread(client), "Summarize it"))

    assert [(event.name, event.data["role"]) for event in events[-2:]] == [
        ("clarify", "clarify"),
        ("done", "clarify"),
    ]


async def test_options_are_newest_papers(card):
    assert card["options"] == [CAFFEINE.title, SPINDLES.title, NAPS.title]


async def test_papers_with_same_title_get_distinct_options(client, context, worker):
    for _ in range(2):
        await add_paper(context, client, NAPS)

    assert (await ask_question(client, "Summarize it"))["options"] == [
        NAPS.title,
        f"{NAPS.title} (2)",
    ]


@pytest.mark.parametrize("reply", [NAPS.title, "Okafor", "the nap study"])
async def test_reply_selects_paper(client, card, library, reply):
    assert list_cited_ids(await reply_to(client, card, reply)) == [library["Okafor"]]


async def test_chosen_paper_becomes_title(client, card):
    await reply_to(client, card, NAPS.title)

    assert (await get_json(client, f"/threads/{card['threadId']}"))["title"] == NAPS.title


async def test_vague_reply_gets_no_second_card(client, card):
    assert (await reply_to(client, card, "it"))["role"] == "assistant"


async def test_card_is_charged_with_its_answer(client, card):
    answer = await reply_to(client, card, NAPS.title)

    assert (card["creditsUsed"], answer["creditsUsed"], await get_balance(client)) == (0, 1, 99)


async def test_stop_cancels_card(client, card):
    assert (await stop_answer(client, card["id"]))["status"] == "stopped"
    assert (await post_reply(client, card)).json()["code"] == "clarify_closed"


async def test_card_takes_one_reply(client, card):
    await reply_to(client, card, NAPS.title)

    assert (await post_reply(client, card)).json()["code"] == "clarify_closed"


async def test_follow_up_means_paper_under_discussion(client, card, library):
    await reply_to(client, card, NAPS.title)

    answer = await ask_question(client, "What were its results?", card["threadId"])

    assert list_cited_ids(answer) == [library["Okafor"]]


async def test_scope_of_one_paper_needs_no_card(client, worker, library):
    thread_id = await create_thread(client, documentIds=[library["Tanaka"]])

    assert list_cited_ids(await ask_question(client, "Summarize it", thread_id)) == [
        library["Tanaka"]
    ]
