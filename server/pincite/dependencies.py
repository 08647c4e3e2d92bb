from collections.abc import AsyncIterator
from typing import Annotated, cast

from fastapi import Depends, Request
from sqlalchemy.ext.asyncio import AsyncSession

from pincite.context import Context


async def get_context(request: Request) -> Context:
    return cast(Context, request.app.state.context)


AppContext = Annotated[Context, Depends(get_context)]


async def open_transaction(context: AppContext) -> AsyncIterator[AsyncSession]:
    async with context.sessions.begin() as session:
        yield session


# Function scope commits before the response is sent, and frees the connection before a stream.
DatabaseSession = Annotated[AsyncSession, Depends(open_transaction, scope="function")]
