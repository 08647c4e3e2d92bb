from uuid import UUID

from sqlalchemy import update

from pincite.models.document import Document
from tests.support.api import save_record

QUOTE = "Participants who napped recalled 21% more word pairs the next morning."


def build_citation(document_id, **fields):
    """Cites page 2 of `NAPS`, with labels and boxes that the server has to replace."""
    return {
        "n": 1,
        "kind": "document",
        "title": "Client title",
        "sourceLabel": "Client label",
        "quote": QUOTE,
        "contextBefore": "",
        "contextAfter": "",
        "section": None,
        "documentId": document_id,
        "fileVersion": 1,
        "page": 2,
        "pageLabel": "999",
        "bbox": [[0, 0, 1, 1]],
        "url": None,
    } | fields


def build_content(body="Naps help [^1].", *citations):
    return {"title": "Background", "body": body, "citations": list(citations)}


async def save_draft(client, body="Naps help [^1].", *citations, **fields):
    return await save_record(client, "/drafts", **build_content(body, *citations) | fields)


async def post_json(client, path, body):
    return (await client.post(path, json=body)).raise_for_status().json()


async def update_document(context, document_id, **values):
    async with context.sessions.begin() as session:
        await session.execute(update(Document).filter_by(id=UUID(document_id)).values(**values))
