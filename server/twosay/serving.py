import gc
import signal
import sys

import uvicorn

from twosay.config import Settings
from twosay.log_config import configure_logging
from twosay.runtime import MAX_SOCKET_MESSAGE_BYTES

SHUTDOWN_TIMEOUT_SECONDS = 20
# Longer than nginx's 60 s, so that the proxy never reuses a connection that is being closed.
KEEP_ALIVE_TIMEOUT_SECONDS = 75
# A worker answers no health check while it imports, which is slow on a busy host.
WORKER_HEALTH_CHECK_TIMEOUT_SECONDS = 30
# Net allocations between collections. The default of 700 is less than concurrent requests hold.
GARBAGE_COLLECTION_THRESHOLD = 50_000


def run_server(factory_path: str, settings: Settings, workers: int = 1) -> None:
    """Serves until SIGTERM or SIGINT. Each worker calls the `module:function` of `factory_path`."""
    configure_logging(settings.log_level)
    install_sigterm_handler()
    uvicorn.run(
        factory_path,
        factory=True,
        host=settings.host,
        port=settings.port,
        workers=workers,
        forwarded_allow_ips=[str(network) for network in settings.trusted_proxies],
        log_config=None,
        access_log=False,
        server_header=False,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
        timeout_keep_alive=KEEP_ALIVE_TIMEOUT_SECONDS,
        timeout_worker_healthcheck=WORKER_HEALTH_CHECK_TIMEOUT_SECONDS,
        ws_max_size=MAX_SOCKET_MESSAGE_BYTES,
        # Events are too small to gain from compression, whose buffers cost memory per socket.
        ws_per_message_deflate=False,
    )


def configure_garbage_collector() -> None:
    """Call once the app is built. By default, full collections pause the worker under load."""
    gc.freeze()
    gc.set_threshold(GARBAGE_COLLECTION_THRESHOLD)


def install_sigterm_handler() -> None:
    """Uvicorn raises SIGTERM again after its shutdown; the default action would skip cleanup."""
    signal.signal(signal.SIGTERM, lambda *_: sys.exit(0))
