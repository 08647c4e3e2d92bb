"""Helpers for tests of links, lookups and imports."""

from dev.source_services import SampleUrlFetcher
from pincite.integrations.paper_indexes.types import PaperIndexError
from pincite.integrations.url_fetcher import FetchedResource
from tests.support.api import create_id, get_json, wait_until, wait_until_processed
from tests.support.pdfs import build_pdf

TITLE = "Afternoon naps and the recall of word pairs"
DOI = "10.5555/naps.2024"


class FailingIndex:
    name = "Failing"

    async def search_papers(self, query, limit):
        raise PaperIndexError("HTTP status 503")

    async def get_paper(self, identifiers):
        raise PaperIndexError("HTTP status 503")


class ScriptedFetcher(SampleUrlFetcher):
    """Serves `bodies` by URL, and the sample pages otherwise."""

    def __init__(self):
        super().__init__()
        self.bodies = {}
        self.on_fetch = None

    async def fetch_url(self, url, **limits):
        if self.on_fetch:
            await self.on_fetch()
        if url in self.bodies:
            return FetchedResource(url, self.bodies[url], "text/html")
        return await super().fetch_url(url, **limits)


def build_paper_pdf(title=TITLE, text="Naps improve recall.", doi=DOI):
    body = "Participants learned forty word pairs and were tested after a nap or a rest. " * 3
    paragraphs = [doi and f"https://doi.org/{doi}", text, body]
    return build_pdf(["\n\n".join(filter(None, paragraphs))], title=title)


async def post_link(client, url, **fields):
    body = {"id": create_id(), "url": url, "source": "link"} | fields
    return await client.post("/documents/link", json=body)


async def add_link(client, url, **fields):
    """Adds a link and returns its document once processed. Needs the `workers` fixture."""
    document = (await post_link(client, url, **fields)).raise_for_status().json()
    return await wait_until_processed(client, document["id"])


async def post_import(client, text, **fields):
    return await client.post(
        "/imports",
        data={"id": create_id()} | fields,
        files={"file": ("library.bib", text.encode())},
    )


async def finish_import(client, text):
    """Imports `text` and returns the final progress. Needs the `workers` fixture."""
    import_id = (await post_import(client, text)).raise_for_status().json()["id"]

    async def get_final_progress():
        progress = await get_json(client, f"/imports/{import_id}")
        return None if progress["pendingCount"] else progress

    return await wait_until(get_final_progress)


async def list_live_documents(client):
    documents = (await get_json(client, "/documents"))["items"]
    return [document for document in documents if document["deletedAt"] is None]
