"""Each pytest process has one migrated database. Each test starts with no user in it."""

from dataclasses import replace

import pytest
from sqlalchemy import delete

from dev.database import delete_redis_keys, open_temporary_database
from dev.services import create_dev_services
from dev.settings import load_dev_settings
from pincite.app import create_app
from pincite.context import open_context
from pincite.integrations.rate_limiter import RateLimiter
from pincite.integrations.storage import create_storage
from pincite.models.auth import SignInCode
from pincite.models.user import User
from tests.support.api import create_client, sign_in
from tests.support.servers import run_workers, serve_app


@pytest.fixture(scope="session")
async def shared_context():
    defaults = load_dev_settings()
    with open_temporary_database(str(defaults.database_url), str(defaults.redis_url)) as url:
        settings = load_dev_settings(database_url=url, pdf_process_count=2)
        async with open_context(settings, create_dev_services(settings)) as context:
            yield context


@pytest.fixture(scope="session")
def shared_app(shared_context):
    return create_app(shared_context.settings, shared_context.services)


@pytest.fixture
def setting_overrides():
    """Override this fixture to change settings."""
    return {}


@pytest.fixture
def settings(shared_context, setting_overrides, tmp_path, monkeypatch):
    monkeypatch.setenv("DEV_ANSWER_DELAY_MS", "0")
    defaults = {
        "database_url": shared_context.settings.database_url,
        "storage_url": (tmp_path / "storage").as_uri(),
        "pdf_process_count": 2,
    }
    return load_dev_settings(**defaults | setting_overrides)


@pytest.fixture
def services(settings):
    """Override this fixture to replace a service."""
    return create_dev_services(settings)


@pytest.fixture
async def context(shared_context, settings, services):
    yield replace(
        shared_context,
        settings=settings,
        services=services,
        storage=create_storage(settings),
        rate_limiter=RateLimiter(shared_context.redis.connection_pool, settings),
    )
    async with shared_context.sessions.begin() as session:
        await session.execute(delete(User))
        await session.execute(delete(SignInCode))
    delete_redis_keys(str(settings.redis_url), settings.redis_namespace)


@pytest.fixture
def app(shared_app, context):
    shared_app.state.context = context
    return shared_app


@pytest.fixture
async def anonymous_client(app):
    async with create_client(app) as client:
        yield client


@pytest.fixture
async def client(app, context):
    """Signed in as a new user, whose id is `client.user_id`."""
    async with create_client(app) as client:
        await sign_in(context, client, "ada@example.org")
        yield client


@pytest.fixture
async def other_client(app, context):
    async with create_client(app) as client:
        await sign_in(context, client, "ben@example.org")
        yield client


@pytest.fixture
async def workers(context):
    """Runs every queue's jobs during the test. A test calls periodic jobs itself."""
    async with run_workers(context):
        yield


@pytest.fixture
async def server_url(app):
    """The app behind uvicorn, for streams, which the ASGI transport would buffer."""
    async with serve_app(app) as url:
        yield url
