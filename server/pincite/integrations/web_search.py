"""Web search through the operator's SearXNG instance."""

import re
from dataclasses import dataclass
from typing import Protocol

import httpx2
from pydantic import BaseModel, ValidationError

from pincite.integrations.plain_text import normalize_text

TIMEOUT_SECONDS = 8.0
MAX_QUERY_LENGTH = 400
# SearXNG reads a word that starts with one of these characters as a command.
_COMMAND_PREFIX = re.compile(r"(?<!\S)[!:<]+")


class WebSearchError(Exception):
    pass


@dataclass(frozen=True, slots=True)
class WebSearchResult:
    url: str
    title: str
    snippet: str


class WebSearch(Protocol):
    async def search_web(self, query: str, limit: int) -> list[WebSearchResult]:
        """Returns at most `limit` results, best first, or raises WebSearchError."""


class _Result(BaseModel):
    url: str | None = None
    title: str | None = None
    content: str | None = None
    score: float = 0


class _Reply(BaseModel):
    results: list[_Result]
    unresponsive_engines: list[object] = []


class SearxngSearch:
    def __init__(self, http_client: httpx2.AsyncClient, base_url: str) -> None:
        self._http_client = http_client
        self._search_url = f"{base_url.rstrip('/')}/search"

    async def search_web(self, query: str, limit: int) -> list[WebSearchResult]:
        search_text = _COMMAND_PREFIX.sub("", normalize_text(query))[:MAX_QUERY_LENGTH].strip()
        if not search_text:
            return []
        reply = await self._fetch_reply(search_text)
        if not reply.results and reply.unresponsive_engines:
            raise WebSearchError("SearXNG has no results and reports unresponsive engines")
        return [
            WebSearchResult(
                url=result.url,
                title=normalize_text(result.title or result.url),
                snippet=normalize_text(result.content or ""),
            )
            for result in sorted(reply.results, key=lambda result: -result.score)
            if result.url and result.url.startswith(("http://", "https://"))
        ][:limit]

    async def _fetch_reply(self, search_text: str) -> _Reply:
        try:
            response = await self._http_client.get(
                self._search_url,
                params={"q": search_text, "format": "json", "pageno": 1},
                timeout=TIMEOUT_SECONDS,
            )
        except httpx2.HTTPError as error:
            raise WebSearchError(f"SearXNG request failed: {type(error).__name__}") from error
        if response.status_code == 403:
            raise WebSearchError("SearXNG returned 403; add json to its search.formats setting")
        if not response.is_success:
            raise WebSearchError(f"SearXNG returned HTTP status {response.status_code}")
        try:
            return _Reply.model_validate_json(response.content)
        except ValidationError as error:
            raise WebSearchError("SearXNG returned an unexpected body") from error
