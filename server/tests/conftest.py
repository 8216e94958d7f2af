import io
import logging
import secrets
from contextlib import redirect_stderr

import httpx
import hypothesis
import pytest
import structlog
from sqlalchemy import text

from dev.databases import create_temporary_database
from dev.stand_ins.mailer import PrintingMailer
from namiar.app import create_app
from namiar.database import open_database
from namiar.logging_config import configure_logging
from namiar.metadata import metadata
from namiar.services import Services
from namiar.settings import Settings
from tests.factories import create_authorization_headers, create_user
from tests.fakes import EmptyBulletinClient, FakeAiClient
from tests.servers import serve_app

hypothesis.settings.register_profile(
    "seeded",
    derandomize=True,
    deadline=None,
    database=None,
    suppress_health_check=list(hypothesis.HealthCheck),
)
hypothesis.settings.load_profile("seeded")


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database("namiar_test") as url:
        yield url


@pytest.fixture
def settings(database_url):
    return Settings(
        database_url=database_url,
        secret_key=secrets.token_urlsafe(),
        public_url="https://api.example.com",
        password_hash_rounds=4,
        bulletin_request_interval_seconds=0,
    )


@pytest.fixture
async def session_factory(settings):
    """A session factory on the test database, with every table empty."""
    statements = [f"DELETE FROM {table.name}" for table in reversed(metadata.sorted_tables)]
    async with open_database(settings) as factory:
        async with factory.begin() as session:
            await session.execute(text(";".join(statements)))
        yield factory


@pytest.fixture
async def session(session_factory):
    async with session_factory() as session:
        yield session


@pytest.fixture
def ai_client():
    return FakeAiClient()


@pytest.fixture
def bulletin_client():
    return EmptyBulletinClient()


@pytest.fixture
def mailer():
    return PrintingMailer()


@pytest.fixture
def push_gateway():
    """Not configured. A test module that needs one overrides this fixture."""
    return None


@pytest.fixture
def entitlement_service():
    """Not configured. A test module that needs one overrides this fixture."""
    return None


@pytest.fixture
def services(ai_client, bulletin_client, mailer, push_gateway, entitlement_service):
    return Services(
        ai_client=ai_client,
        bulletin_client=bulletin_client,
        mailer=mailer,
        push_gateway=push_gateway,
        entitlement_service=entitlement_service,
    )


@pytest.fixture
async def app(settings, services, session_factory):
    app = create_app(settings, services)
    async with app.router.lifespan_context(app):
        yield app


@pytest.fixture
async def anonymous_client(app):
    transport = httpx.ASGITransport(app)
    async with httpx.AsyncClient(transport=transport, base_url="http://testserver") as client:
        yield client


@pytest.fixture
async def user(session):
    return await create_user(session)


@pytest.fixture
async def client(app, session, user, settings):
    """An HTTP client that is signed in as `user`."""
    async with httpx.AsyncClient(
        transport=httpx.ASGITransport(app),
        base_url="http://testserver",
        headers=await create_authorization_headers(session, user, settings),
    ) as client:
        yield client


@pytest.fixture
async def base_url(app):
    """The address at which Uvicorn serves `app`."""
    async with serve_app(app) as url:
        yield url


@pytest.fixture
def log_stream():
    """Applies the production logging configuration, and captures its output."""
    root_logger = logging.getLogger()
    handlers, level = root_logger.handlers[:], root_logger.level
    with redirect_stderr(io.StringIO()) as stream:
        configure_logging()
    yield stream
    structlog.reset_defaults()
    logging.basicConfig(handlers=handlers, level=level, force=True)
