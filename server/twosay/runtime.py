import asyncio
import logging

import socketio
from sqlalchemy.ext.asyncio import async_sessionmaker

from twosay.adapters import Adapters
from twosay.config import Settings
from twosay.couple_profile.photo_storage import PhotoStorage
from twosay.database import create_engine
from twosay.platform_auth.identity_tokens import create_identity_verifiers
from twosay.subscriptions.stores import create_purchase_verifiers

MAX_SOCKET_MESSAGE_BYTES = 64 * 1024
MAX_CONCURRENT_EMAILS = 8
MAX_CONCURRENT_PHOTO_ENCODINGS = 2
REDIS_CHANNEL = "twosay"
REDIS_CONNECT_TIMEOUT_SECONDS = 2


class Runtime:
    """The resources that one server process shares between requests."""

    def __init__(self, settings: Settings, adapters: Adapters) -> None:
        self.settings = settings
        self.adapters = adapters
        self.engine = create_engine(settings)
        self.autocommit_engine = self.engine.execution_options(isolation_level="AUTOCOMMIT")
        self.create_db_session = async_sessionmaker(self.engine, expire_on_commit=False)
        self.socket_server = _create_socket_server(settings)
        # A send holds a database connection, so a stalled SMTP server could exhaust the pool.
        self.email_semaphore = asyncio.Semaphore(MAX_CONCURRENT_EMAILS)
        # A decoded photo at the pixel limit occupies 200 MB.
        self.photo_semaphore = asyncio.Semaphore(MAX_CONCURRENT_PHOTO_ENCODINGS)
        self.photo_storage = PhotoStorage(settings.photo_directory)
        self.identity_verifiers = create_identity_verifiers(settings)
        self.purchase_verifiers = adapters.purchase_verifiers or create_purchase_verifiers(settings)


def _create_socket_server(settings: Settings) -> socketio.AsyncServer:
    client_manager = None
    if settings.redis_url:
        client_manager = socketio.AsyncRedisManager(
            settings.redis_url,
            channel=REDIS_CHANNEL,
            redis_options={"socket_connect_timeout": REDIS_CONNECT_TIMEOUT_SECONDS},
        )
    return socketio.AsyncServer(
        async_mode="asgi",
        client_manager=client_manager,
        transports=["websocket"],
        max_http_buffer_size=MAX_SOCKET_MESSAGE_BYTES,
        # Sockets authenticate with a token, never a cookie, so the origin grants nothing.
        cors_allowed_origins="*",
        # The default loggers add handlers of their own, which would print exception messages.
        logger=logging.getLogger("socketio"),
        engineio_logger=logging.getLogger("engineio"),
    )
