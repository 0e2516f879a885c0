"""FastAPI dependencies. All are async, because FastAPI runs a sync one in a worker thread."""

from collections.abc import AsyncIterator
from dataclasses import dataclass
from ipaddress import IPv6Address, IPv6Network
from typing import Annotated
from uuid import UUID

from fastapi import BackgroundTasks, Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from twosay.auth.caller import Caller, authenticate_token, load_caller_ids
from twosay.auth.tokens import decode_token
from twosay.context import Context
from twosay.errors import ApiError, ErrorCode

IPV6_SUBSCRIBER_PREFIX_LENGTH = 64

bearer_scheme = HTTPBearer(auto_error=False)
CredentialsDep = Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)]


async def get_context(
    request: Request, background_tasks: BackgroundTasks
) -> AsyncIterator[Context]:
    context = Context(request.app.state.runtime)
    async with context.begin_transaction():
        yield context
    background_tasks.add_task(context.run_commit_callbacks)


# With the default scope the commit would follow the response, and a failed commit would be a 200.
ContextDep = Annotated[Context, Depends(get_context, scope="function")]


def _require_token(credentials: HTTPAuthorizationCredentials | None) -> str:
    if credentials is None:
        raise ApiError(ErrorCode.UNAUTHENTICATED, "The Authorization header has no bearer token")
    return credentials.credentials


async def get_caller(context: ContextDep, credentials: CredentialsDep) -> Caller:
    return await authenticate_token(context, _require_token(credentials))


CallerDep = Annotated[Caller, Depends(get_caller)]


@dataclass(frozen=True)
class Reader:
    context: Context
    user_id: UUID
    couple_id: UUID | None


async def get_reader(request: Request, credentials: CredentialsDep) -> AsyncIterator[Reader]:
    """Replaces both `ContextDep` and `CallerDep` in a route that neither writes nor locks.

    Under READ COMMITTED each statement has its own snapshot, so BEGIN and COMMIT would only add
    two round trips.
    """
    context = Context(request.app.state.runtime, is_autocommit=True)
    auth_session_id = decode_token(_require_token(credentials), context.settings.token_secret)
    async with context.db_session:
        yield Reader(context, *await load_caller_ids(context, auth_session_id))


ReaderDep = Annotated[Reader, Depends(get_reader, scope="function")]


async def get_client_address(request: Request) -> str:
    """The subject of per-IP rate limits. One IPv6 subscriber controls a whole /64 network."""
    host = request.client.host if request.client else ""
    try:
        address = IPv6Address(host)
    except ValueError:
        return host
    network = IPv6Network((int(address), IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False)
    return str(address.ipv4_mapped or network)


ClientAddressDep = Annotated[str, Depends(get_client_address)]
