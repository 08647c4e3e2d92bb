from dataclasses import replace

import pytest
from sqlalchemy import update

from dev.source_services import SamplePaperIndex
from pincite.integrations.paper_indexes.catalog import PaperCatalog
from pincite.integrations.paper_indexes.identifiers import PaperIdentifiers
from pincite.integrations.paper_indexes.types import PaperRecord
from pincite.models.document import Document
from pincite.sources.lookups import RECHECK_INTERVAL, RETRY_INTERVAL, run_due_lookups
from tests.support.api import add_document, get_json, save_record
from tests.support.sources import DOI, TITLE, FailingIndex, build_paper_pdf

RECORD = PaperRecord(TITLE, PaperIdentifiers(doi=DOI), ["Ada Okafor"], 2024, "Journal of Sleep")

pytestmark = pytest.mark.usefixtures("workers")


class RecordingIndex(SamplePaperIndex):
    def __init__(self, papers):
        super().__init__(papers)
        self.requests = []

    async def get_paper(self, identifiers):
        self.requests.append(identifiers)
        return await super().get_paper(identifiers)

    async def search_papers(self, query, limit):
        self.requests.append(query)
        return []


@pytest.fixture
def indexes():
    return [RecordingIndex([RECORD])]


@pytest.fixture
def services(services, indexes):
    return replace(services, sources=replace(services.sources, paper_catalog=PaperCatalog(indexes)))


async def look_up_document(context, client, document):
    await run_due_lookups(context)
    return await get_json(client, f"/documents/{document['id']}")


async def advance_time(context, duration):
    async with context.sessions.begin() as session:
        await session.execute(
            update(Document).values(lookup_due_at=Document.lookup_due_at - duration)
        )


async def test_record_completes_an_upload(client, context):
    upload = await add_document(client, build_paper_pdf())

    document = await look_up_document(context, client, upload)

    assert (document["venue"], document["authors"]) == (RECORD.venue, RECORD.authors)


async def test_record_with_another_title_is_ignored(client, context):
    upload = await add_document(client, build_paper_pdf(title="Coral bleaching in warm oceans"))

    assert await look_up_document(context, client, upload) == upload


async def test_user_edits_survive_the_lookup(client, context):
    upload = await add_document(client, build_paper_pdf(), title="My name for it")
    await save_record(client, "/documents", id=upload["id"], year=1999)

    document = await look_up_document(context, client, upload)

    assert (document["title"], document["year"]) == ("My name for it", 1999)
    assert document["venue"] == RECORD.venue


async def test_manuscript_without_an_identifier_reaches_no_index(client, context, indexes):
    await add_document(client, build_paper_pdf(doi=None))

    await run_due_lookups(context)

    assert indexes[0].requests == []


async def test_doi_typed_by_the_user_is_looked_up(client, context):
    upload = await add_document(client, build_paper_pdf(doi=None))
    await save_record(client, "/documents", id=upload["id"], doi=f"https://doi.org/{DOI.upper()}")

    assert (await look_up_document(context, client, upload))["venue"] == RECORD.venue


async def test_lookup_is_repeated_after_an_index_failed(client, context, indexes):
    upload = await add_document(client, build_paper_pdf())
    indexes[:] = [FailingIndex()]
    await run_due_lookups(context)
    indexes[:] = [SamplePaperIndex([RECORD])]

    await advance_time(context, RETRY_INTERVAL)

    assert (await look_up_document(context, client, upload))["venue"] == RECORD.venue


async def test_later_retraction_is_found(client, context, indexes):
    upload = await add_document(client, build_paper_pdf())
    await run_due_lookups(context)
    indexes[:] = [
        SamplePaperIndex([replace(RECORD, title=f"RETRACTED: {TITLE}", is_retracted=True)])
    ]

    await advance_time(context, RECHECK_INTERVAL)
    document = await look_up_document(context, client, upload)

    assert (document["isRetracted"], document["title"]) == (True, TITLE)
