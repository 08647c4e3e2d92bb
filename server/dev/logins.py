"""New accounts for one-tap sign-in."""

import asyncio
from enum import StrEnum
from pathlib import Path
from tempfile import TemporaryDirectory
from uuid import UUID, uuid4

from sqlalchemy import select

from dev.sample_papers import SAMPLE_PAPERS, build_sample_pdf
from pincite.accounts.service import find_or_create_user
from pincite.auth.schemas import SessionResponse
from pincite.auth.sessions import create_session
from pincite.context import Context
from pincite.credits.service import set_monthly_credits
from pincite.documents.schemas import DocumentUpload
from pincite.documents.uploads import create_uploaded_document
from pincite.models.credit_entry import CreditReason
from pincite.models.document import Document, ProcessingStatus

POLL_SECONDS = 0.05
INDEXING_TIMEOUT_SECONDS = 10


class LoginKind(StrEnum):
    EMPTY = "empty"
    SAMPLE = "sample"
    NO_CREDITS = "no_credits"


async def create_login(context: Context, kind: LoginKind) -> SessionResponse:
    async with context.sessions.begin() as session:
        user = await find_or_create_user(session, f"researcher-{uuid4().hex[:6]}@example.org")
        if kind is LoginKind.NO_CREDITS:
            set_monthly_credits(session, user, 0, CreditReason.ANSWER)
        login = await create_session(context, session, user)
    if kind is not LoginKind.EMPTY:
        await add_sample_papers(context, user.id)
    return login


async def add_sample_papers(context: Context, user_id: UUID) -> None:
    with TemporaryDirectory() as directory:
        for paper in reversed(SAMPLE_PAPERS):
            path = Path(directory) / f"{paper.name}.pdf"
            path.write_bytes(await asyncio.to_thread(build_sample_pdf, paper.name))
            upload = DocumentUpload(id=uuid4(), source="upload", title=None)
            await create_uploaded_document(context, user_id, upload, path, path.name)
    await wait_until_indexed(context, user_id)


async def wait_until_indexed(context: Context, user_id: UUID) -> None:
    """Returns after INDEXING_TIMEOUT_SECONDS at the latest; the app shows any remaining work."""
    pending_query = select(Document.id).filter_by(
        user_id=user_id, processing=ProcessingStatus.INDEXING
    )
    for _ in range(round(INDEXING_TIMEOUT_SECONDS / POLL_SECONDS)):
        async with context.sessions() as session:
            if await session.scalar(pending_query) is None:
                return
        await asyncio.sleep(POLL_SECONDS)
