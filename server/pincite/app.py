from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from pincite.accounts.endpoints import router as account_router
from pincite.auth.endpoints import router as auth_router
from pincite.collections.endpoints import router as collection_router
from pincite.context import open_context
from pincite.documents.endpoints import router as document_router
from pincite.documents.file_endpoints import router as document_file_router
from pincite.drafts.endpoints import router as draft_router
from pincite.highlights.endpoints import router as highlight_router
from pincite.imports.endpoints import router as import_router
from pincite.purchases.endpoints import router as purchase_router
from pincite.search.endpoints import router as search_router
from pincite.services import Services
from pincite.settings import Settings
from pincite.sources.endpoints import router as source_router
from pincite.sync.endpoints import router as sync_router
from pincite.threads.endpoints import router as thread_router
from pincite.web.body_limit import BodyLimitMiddleware
from pincite.web.error_handlers import register_error_handlers
from pincite.web.health import router as health_router
from pincite.web.request_log import RequestLogMiddleware

ROUTERS = [
    health_router,
    auth_router,
    account_router,
    purchase_router,
    sync_router,
    source_router,
    document_router,
    document_file_router,
    collection_router,
    highlight_router,
    import_router,
    search_router,
    thread_router,
    draft_router,
]
ERROR_RESPONSE = {
    "description": "A failure.",
    "content": {"application/json": {"schema": {"$ref": "#/components/schemas/ErrorResponse"}}},
}


def create_app(settings: Settings, services: Services) -> FastAPI:
    @asynccontextmanager
    async def manage_context(app: FastAPI) -> AsyncIterator[None]:
        async with open_context(settings, services) as app.state.context:
            yield

    app = FastAPI(
        title="Pincite",
        version="1",
        lifespan=manage_context,
        generate_unique_id_function=lambda route: route.name,
        separate_input_output_schemas=False,
        # The default documentation pages load their scripts from a CDN.
        docs=None,
    )
    for router in ROUTERS:
        app.include_router(router, responses={"default": ERROR_RESPONSE})
    register_error_handlers(app)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(RequestLogMiddleware)
    app.add_middleware(
        CORSMiddleware,
        allow_origins=settings.cors_origins,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Accept-Ranges", "Content-Range", "ETag", "Retry-After"],
    )
    return app
