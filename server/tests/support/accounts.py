"""An account with one record of every kind, and a way to read all of its rows."""

from sqlalchemy import text

from pincite.models.metadata import load_metadata
from tests.support.answers import ask_question, create_thread
from tests.support.api import add_document, create_id, save_record
from tests.support.pdfs import build_pdf

TOPIC = "Zebrafish larvae sleep at night"


async def fill_account(client, marker):
    """Returns the records' ids by path parameter. Each record's text contains `marker`."""
    pdf = build_pdf([f"{TOPIC} in the {marker} laboratory."], title=f"The {marker} study")
    collection = await save_record(client, "/collections", name=marker)
    document = await add_document(client, pdf, collectionId=collection["id"])
    highlight = await save_record(
        client,
        "/highlights",
        documentId=document["id"],
        page=1,
        quads=[],
        text=marker,
        color="blue",
    )
    thread_id = await create_thread(client)
    message = await ask_question(client, f"{TOPIC} in the {marker} laboratory?", thread_id)
    draft = await save_record(
        client, "/drafts", title=marker, body=f"{marker} [^1]", citations=message["citations"]
    )
    import_id = create_id()
    bibliography = f"@book{{{marker}, title = {{A {marker} book}}}}".encode()
    await client.post("/imports", data={"id": import_id}, files={"file": bibliography})
    purchase = {"productId": "credits_500", "storeTransactionId": f"dev-{marker}"}
    await client.post("/purchases", json=purchase)
    return {
        "collection_id": collection["record"]["id"],
        "document_id": document["id"],
        "highlight_id": highlight["record"]["id"],
        "thread_id": thread_id,
        "message_id": message["id"],
        "draft_id": draft["record"]["id"],
        "import_id": import_id,
    }


async def dump_tables(context):
    """Returns every row of every table as JSON text, by table name."""
    async with context.sessions() as session:
        return {
            name: sorted(await session.scalars(text(f"SELECT to_json(t)::text FROM {name} t")))
            for name in load_metadata().tables
        }
