"""Restricts the development server, which has test logins, to the local network."""

import socket
from ipaddress import IPv4Address, ip_address

import psutil
from starlette.middleware.cors import CORSMiddleware
from starlette.responses import PlainTextResponse
from starlette.types import ASGIApp, Receive, Scope, Send

LOCAL_ORIGIN_PATTERN = (
    r"https?://(localhost|\[::1\]|(127\.\d+|10\.\d+|192\.168|172\.(1[6-9]|2\d|3[01]))\.\d+\.\d+)"
    r"(:\d+)?"
)


def find_local_address() -> str:
    """Returns the address at which a phone on the same network most likely reaches this host."""
    addresses = [
        IPv4Address(address.address)
        for name, interface in psutil.net_if_stats().items()
        for address in psutil.net_if_addrs().get(name, [])
        # A point-to-point interface is a VPN tunnel.
        if interface.isup and address.family == socket.AF_INET and not address.ptp
    ]
    candidates = [
        str(address)
        for address in addresses
        if address.is_private and not (address.is_loopback or address.is_link_local)
    ]
    # This host has the first address of a network only as the gateway of containers or VMs.
    return min(candidates, key=lambda address: address.endswith(".1"), default="localhost")


def restrict_to_local_network(app: ASGIApp) -> ASGIApp:
    """Refuses public client addresses, and allows CORS for a browser preview on a local origin."""
    app_with_cors = CORSMiddleware(
        app,
        allow_origin_regex=LOCAL_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["ETag", "Retry-After"],
    )

    async def handle_connection(scope: Scope, receive: Receive, send: Send) -> None:
        client = scope.get("client")
        if client and not ip_address(client[0]).is_private:
            response = PlainTextResponse("The development server is local-network only", 403)
            await response(scope, receive, send)
        else:
            await app_with_cors(scope, receive, send)

    return handle_connection
