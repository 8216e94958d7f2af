"""The API's application factory."""

from collections.abc import AsyncIterator, Callable
from contextlib import AbstractAsyncContextManager, asynccontextmanager, nullcontext

from fastapi import FastAPI
from fastapi.middleware import Middleware
from fastapi.middleware.gzip import GZipMiddleware
from uvicorn.middleware.proxy_headers import ProxyHeadersMiddleware

from namiar.accounts.router import router as accounts_router
from namiar.awards.router import router as awards_router
from namiar.cpv.router import router as cpv_router
from namiar.database import SessionFactory, open_database
from namiar.error_handlers import register_error_handlers
from namiar.errors import ErrorResponse
from namiar.events.listener import open_event_hub
from namiar.events.router import router as events_router
from namiar.explanations.router import router as explanations_router
from namiar.health.router import router as health_router
from namiar.matching.index_cache import OpenTenderIndexCache
from namiar.matching.router import router as matching_router
from namiar.middleware import BodyLimitMiddleware, RequestContextMiddleware
from namiar.notifications.router import router as notifications_router
from namiar.plans.router import router as plans_router
from namiar.profiles.router import router as profiles_router
from namiar.services import Services
from namiar.settings import Settings
from namiar.tenders.router import router as tenders_router
from namiar.workspace.router import router as workspace_router

# Routes are matched in this order, so the most requested come first.
ROUTERS = (
    workspace_router,
    tenders_router,
    matching_router,
    plans_router,
    profiles_router,
    accounts_router,
    explanations_router,
    awards_router,
    cpv_router,
    notifications_router,
    events_router,
    health_router,
)

# Higher levels cost several times the CPU time and save few bytes of JSON.
GZIP_LEVEL = 3
GZIP_MIN_BYTES = 1000

ServicesFactory = Callable[[SessionFactory], AbstractAsyncContextManager[Services]]


def create_app(settings: Settings, services: Services) -> FastAPI:
    """Create the API on `services`, which the caller opens and closes."""
    return create_app_with_services_factory(settings, lambda _: nullcontext(services))


def create_app_with_services_factory(settings: Settings, open_services: ServicesFactory) -> FastAPI:
    """Create the API on services that its lifespan opens and closes."""

    @asynccontextmanager
    async def run_lifespan(app: FastAPI) -> AsyncIterator[None]:
        async with (
            open_database(settings) as session_factory,
            open_services(session_factory) as services,
            OpenTenderIndexCache(session_factory) as tender_index_cache,
            open_event_hub(
                database_url=settings.database_url, session_factory=session_factory
            ) as event_hub,
        ):
            app.state.session_factory = session_factory
            app.state.services = services
            app.state.tender_index_cache = tender_index_cache
            app.state.event_hub = event_hub
            yield

    app = FastAPI(
        title="Namiar",
        version="1.0.0",
        lifespan=run_lifespan,
        # The document is in the repository, and FastAPI's pages for it load scripts from a CDN.
        openapi_url=None,
        generate_unique_id_function=lambda route: route.name,
        responses={"default": {"model": ErrorResponse}},
        middleware=[
            Middleware(RequestContextMiddleware),
            Middleware(ProxyHeadersMiddleware, trusted_hosts=settings.trusted_proxies),
            Middleware(GZipMiddleware, minimum_size=GZIP_MIN_BYTES, compresslevel=GZIP_LEVEL),
            Middleware(BodyLimitMiddleware),
        ],
    )
    app.state.settings = settings
    register_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app
