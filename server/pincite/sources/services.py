"""The outside services through which papers and web pages are found and fetched."""

from dataclasses import dataclass

import httpx2
from limits.aio.storage import RedisStorage
from limits.aio.strategies import MovingWindowRateLimiter
from redis.asyncio import Redis

from pincite.integrations.paper_indexes.arxiv import ArxivIndex
from pincite.integrations.paper_indexes.catalog import PaperCatalog
from pincite.integrations.paper_indexes.crossref import CrossrefIndex
from pincite.integrations.paper_indexes.europe_pmc import EuropePmcIndex
from pincite.integrations.paper_indexes.gateway import IndexGateway
from pincite.integrations.paper_indexes.openalex import OpenAlexIndex
from pincite.integrations.paper_indexes.types import PaperIndex
from pincite.integrations.url_fetcher import USER_AGENT, HttpUrlFetcher, UrlFetcher
from pincite.integrations.web_search import SearxngSearch, WebSearch
from pincite.settings import PaperIndexName, Settings


@dataclass(frozen=True, slots=True)
class SourceServices:
    url_fetcher: UrlFetcher
    paper_catalog: PaperCatalog
    # None without SEARXNG_URL.
    web_search: WebSearch | None


def create_source_services(settings: Settings) -> SourceServices:
    """Opens no connection; each client connects on first use."""
    http_client = httpx2.AsyncClient(headers={"User-Agent": USER_AGENT})
    searxng_url = settings.searxng_url
    return SourceServices(
        url_fetcher=HttpUrlFetcher(),
        paper_catalog=PaperCatalog(_create_paper_indexes(settings, http_client)),
        web_search=SearxngSearch(http_client, str(searxng_url)) if searxng_url else None,
    )


def create_index_gateway(
    http_client: httpx2.AsyncClient, redis_url: str, key_prefix: str
) -> IndexGateway:
    storage = RedisStorage(f"async+{redis_url}", implementation="redispy")
    return IndexGateway(
        http_client, Redis.from_url(redis_url), MovingWindowRateLimiter(storage), key_prefix
    )


def _create_paper_indexes(settings: Settings, http_client: httpx2.AsyncClient) -> list[PaperIndex]:
    gateway = create_index_gateway(http_client, str(settings.redis_url), settings.redis_namespace)
    api_key = settings.openalex_api_key
    # Ordered by the quality of their metadata.
    indexes: dict[PaperIndexName, PaperIndex] = {
        "crossref": CrossrefIndex(gateway, settings.contact_email),
        "europepmc": EuropePmcIndex(gateway),
        "arxiv": ArxivIndex(gateway),
        "openalex": OpenAlexIndex(gateway, api_key.get_secret_value() if api_key else None),
    }
    return [index for name, index in indexes.items() if name in settings.paper_indexes]
