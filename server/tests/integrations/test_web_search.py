import httpx2
import pytest

from pincite.integrations.web_search import SearxngSearch, WebSearchError


def create_search(response, requests=None):
    def handle_request(request):
        if requests is not None:
            requests.append(request)
        return response

    client = httpx2.AsyncClient(transport=httpx2.MockTransport(handle_request))
    return SearxngSearch(client, "https://searx.example/")


async def test_results_are_ordered_by_score():
    results = [
        {"url": "https://example.org/low", "title": "Low", "content": "", "score": 0.5},
        {"url": "https://example.org/high", "title": "High", "content": "Text", "score": 2},
    ]
    search = create_search(httpx2.Response(200, json={"results": results}))

    assert [result.title for result in await search.search_web("sleep", 5)] == ["High", "Low"]


async def test_command_prefixes_are_removed_from_the_query():
    requests = []
    search = create_search(httpx2.Response(200, json={"results": []}), requests)

    await search.search_web("!!g :fr <3 ratio 1:2", 5)

    assert requests[0].url.params["q"] == "g fr 3 ratio 1:2"


@pytest.mark.parametrize(
    "response",
    [
        httpx2.Response(200, json={"results": [], "unresponsive_engines": [["brave", "timeout"]]}),
        httpx2.Response(200, text="<html></html>"),
        httpx2.Response(403),
        httpx2.Response(500, json={"error": "search error"}),
    ],
)
async def test_failed_search_raises(response):
    with pytest.raises(WebSearchError):
        await create_search(response).search_web("sleep", 5)
