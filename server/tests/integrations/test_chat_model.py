import pytest

from dev.model_server import encode_delta, encode_ending, encode_event
from pincite.integrations.chat_model import ChatModel, ChatModelError, ChatPrompt
from tests.support.model_server import ScriptedModel, create_error_reply, encode_text
from tests.support.servers import serve_app


@pytest.fixture(scope="module")
async def server():
    server = ScriptedModel()
    async with serve_app(server.app) as server.url:
        yield server


@pytest.fixture
def read_completion(server):
    """Returns a function that has one client read a scripted reply as (text, ChatEnd)."""
    server.reset()
    chat_model = ChatModel(url=f"{server.url}/v1", name="test")

    async def read_completion(*replies):
        server.replies.extend(replies)
        prompt = ChatPrompt("Rules", "Question", max_tokens=10)
        *texts, end = [item async for item in chat_model.stream_completion(prompt)]
        return "".join(texts), end

    return read_completion


@pytest.mark.parametrize("field_name", ["reasoning", "reasoning_content"])
async def test_ignores_reasoning_field_and_pings(read_completion, field_name):
    reasoning = encode_delta(content=None, **{field_name: "Let me see"})

    text, _ = await read_completion([reasoning, b": ping\n\n", *encode_text("Yes")])

    assert text == "Yes"


async def test_reports_usage(read_completion):
    _, end = await read_completion(encode_text("Yes", prompt_tokens=15, completion_tokens=156))

    assert (end.usage.total_tokens, end.is_truncated) == (171, False)


async def test_tolerates_missing_usage(read_completion):
    text, end = await read_completion([encode_delta("stop", content="Yes")])

    assert (text, end.usage) == ("Yes", None)


async def test_learns_that_server_omits_opening_think_tag(read_completion):
    await read_completion(encode_text("Let me see", "</think>", "Yes"))

    text, _ = await read_completion(encode_text("Let me see", "</think>", "No"))

    assert text == "No"


async def test_drops_reasoning_options_that_server_rejects(read_completion, server):
    await read_completion(create_error_reply(400, "invalid reasoning_effort"), encode_text("Yes"))

    assert ["reasoning_effort" in request for request in server.requests] == [True, False]


@pytest.mark.parametrize(
    ("reply", "expected_code"),
    [
        (create_error_reply(400, "exceeds the available context size"), "context_overflow"),
        (create_error_reply(400, "This model's maximum context length is 8"), "context_overflow"),
        (create_error_reply(401, "invalid key"), "model_unavailable"),
        ([encode_event({"error": {"message": "out of memory"}})], "model_unavailable"),
        ([encode_delta(content="The stream is cut")], "model_unavailable"),
        ([encode_ending(1, 1, "abort")], "model_unavailable"),
        ([b"data: <html>\n\n"], "model_unavailable"),
    ],
)
async def test_raises_error_with_code(read_completion, reply, expected_code):
    with pytest.raises(ChatModelError) as raised:
        await read_completion(reply)

    assert raised.value.code == expected_code


async def test_error_does_not_repeat_a_prompt_that_the_server_quotes(read_completion):
    with pytest.raises(ChatModelError) as raised:
        await read_completion(create_error_reply(400, "invalid input: Question"))

    assert "Question" not in str(raised.value)
