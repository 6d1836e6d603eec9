import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import APIRouter, FastAPI
from sqlalchemy import select
from starlette.middleware.body_limit import RequestBodyLimitMiddleware

from gatecue.accounts.account_router import router as account_router
from gatecue.accounts.auth_router import router as auth_router
from gatecue.addresses.router import router as addresses_router
from gatecue.database import DatabaseSession
from gatecue.entries.router import router as entries_router
from gatecue.error_handlers import BodyLimitResponseMiddleware, add_error_handlers
from gatecue.errors import ErrorCode, declare_errors
from gatecue.events.listener import EventListener
from gatecue.events.router import router as events_router
from gatecue.geocoding.router import router as geocoding_router
from gatecue.imports.router import router as imports_router
from gatecue.rate_limits import RateLimiter
from gatecue.settings import get_settings

# An address of maximum length is about 52 kB when every character is an escaped surrogate pair.
MAX_BODY_BYTES = 64 * 1024

health_router = APIRouter(tags=["health"])


@health_router.get("/health", status_code=204)
@health_router.head("/health", status_code=204, operation_id="check_health_head")
def check_health(session: DatabaseSession) -> None:
    session.execute(select(1))


@asynccontextmanager
async def run_event_listener(app: FastAPI) -> AsyncIterator[None]:
    listener_task = asyncio.create_task(app.state.event_listener.listen_forever())
    yield
    listener_task.cancel()
    await asyncio.wait([listener_task])


def create_app() -> FastAPI:
    settings = get_settings()
    app = FastAPI(
        title="GateCue API",
        version=version("gatecue"),
        lifespan=run_event_listener,
        # The documentation pages load scripts from a CDN; traces would record query strings.
        docs=None,
        telemetry={"tracing": False},
        generate_unique_id_function=lambda route: route.name,
        responses=declare_errors(
            ErrorCode.VALIDATION_FAILED, ErrorCode.REQUEST_TOO_LARGE, ErrorCode.SERVICE_UNAVAILABLE
        ),
    )
    app.state.database_semaphore = asyncio.Semaphore(settings.database_pool_size)
    app.state.rate_limiter = RateLimiter(settings)
    app.state.event_listener = EventListener(settings.database_url)

    add_error_handlers(app)
    app.add_middleware(RequestBodyLimitMiddleware, max_body_size=MAX_BODY_BYTES)
    app.add_middleware(BodyLimitResponseMiddleware)

    for public_router in (health_router, auth_router, events_router):
        app.include_router(public_router)
    for authenticated_router in (
        account_router,
        imports_router,
        addresses_router,
        entries_router,
        geocoding_router,
    ):
        app.include_router(
            authenticated_router,
            responses=declare_errors(ErrorCode.UNAUTHORIZED, ErrorCode.ACCOUNT_DELETED),
        )
    return app
