from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version
from typing import Any

import socketio
import structlog
from fastapi import FastAPI
from starlette.types import ASGIApp

from twosay.account.router import router as account_router
from twosay.adapters import Adapters
from twosay.auth.router import router as auth_router
from twosay.badges.router import router as badges_router
from twosay.body_limits import BodyLimitMiddleware
from twosay.cache_control import NoStoreMiddleware
from twosay.coach.classification.worker import train_in_background
from twosay.coach.router import router as coach_router
from twosay.coach.router import send_handler, socket_event_docs
from twosay.config import Settings
from twosay.couple_profile.router import router as couple_profile_router
from twosay.couples.router import router as couples_router
from twosay.custom_quizzes.router import router as custom_quizzes_router
from twosay.error_handlers import register_error_handlers
from twosay.errors import ErrorResponse
from twosay.feedback.router import router as feedback_router
from twosay.health.router import router as health_router
from twosay.home.router import router as home_router
from twosay.insights.router import router as insights_router
from twosay.invitations.router import router as invitations_router
from twosay.jobs import create_scheduler
from twosay.legal.router import router as legal_router
from twosay.log_config import configure_logging
from twosay.platform_auth.router import router as platform_auth_router
from twosay.quiz_sessions.router import router as quiz_sessions_router
from twosay.quizzes.router import router as quizzes_router
from twosay.realtime import SocketHandler, register_socket_handlers
from twosay.reports.router import router as reports_router
from twosay.request_logging import RequestLogMiddleware
from twosay.runtime import Runtime
from twosay.serving import configure_garbage_collector
from twosay.subscriptions.router import router as subscriptions_router
from twosay.users.router import router as users_router

logger = structlog.get_logger()

# Routes are matched in order, so the most frequently requested come first.
ROUTERS = [
    home_router,
    quiz_sessions_router,
    quizzes_router,
    feedback_router,
    insights_router,
    coach_router,
    auth_router,
    invitations_router,
    couples_router,
    custom_quizzes_router,
    reports_router,
    users_router,
    couple_profile_router,
    badges_router,
    subscriptions_router,
    platform_auth_router,
    account_router,
    legal_router,
    health_router,
]
SOCKET_HANDLERS: list[SocketHandler[Any]] = [send_handler]


def create_app(settings: Settings, adapters: Adapters) -> FastAPI:
    runtime = Runtime(settings, adapters)
    register_socket_handlers(runtime, SOCKET_HANDLERS)
    app = create_http_api()
    app.state.runtime = runtime
    app.mount("/socket.io", socketio.ASGIApp(runtime.socket_server))
    return app


def create_production_app() -> ASGIApp:
    """The factory that each worker of `twosay serve` calls."""
    settings = Settings()
    configure_logging(settings.log_level)
    app = create_app(settings, Adapters())
    configure_garbage_collector()
    return RequestLogMiddleware(app)


def create_http_api() -> FastAPI:
    """The routes without a runtime, which is enough to generate the OpenAPI document."""
    app = FastAPI(
        title="Twosay",
        version=version("twosay"),
        lifespan=_manage_lifespan,
        webhooks=socket_event_docs,
        docs_url=None,
        redoc_url=None,
        generate_unique_id_function=lambda route: route.name,
        responses={
            "4XX": {"model": ErrorResponse, "description": "Refused request"},
            "5XX": {"model": ErrorResponse, "description": "Server fault"},
        },
    )
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(NoStoreMiddleware)
    register_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app


@asynccontextmanager
async def _manage_lifespan(app: FastAPI) -> AsyncIterator[None]:
    runtime: Runtime = app.state.runtime
    scheduler = create_scheduler(runtime)
    scheduler.start()
    logger.info("worker_started", version=app.version, port=runtime.settings.port)
    with train_in_background():
        yield
    scheduler.shutdown()
    await runtime.socket_server.shutdown()
    await runtime.engine.dispose()
    logger.info("worker_stopped")
