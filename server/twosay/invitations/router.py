from typing import Annotated

from fastapi import APIRouter, Header
from fastapi.responses import HTMLResponse

from twosay.couples.schemas import CoupleSummary
from twosay.dependencies import CallerDep, ClientAddressDep, ContextDep
from twosay.invitations import joining, service
from twosay.invitations.codes import parse_code
from twosay.invitations.schemas import InvitationDetails, InvitationPreview
from twosay.localization import Language, parse_accept_language
from twosay.templating import render_template

router = APIRouter(tags=["invitations"])


@router.post("/invitations")
async def create_invitation(context: ContextDep, caller: CallerDep) -> InvitationDetails:
    """Replaces the caller's previous invitation, if any."""
    return await service.create_invitation(context, caller.user)


@router.delete("/invitations", status_code=204)
async def cancel_invitation(context: ContextDep, caller: CallerDep) -> None:
    await service.cancel_invitation(context, caller.user)


@router.post("/invitations/{code}/open")
async def open_invitation(
    context: ContextDep, caller: CallerDep, client_address: ClientAddressDep, code: str
) -> InvitationPreview:
    return await joining.open_invitation(context, caller.user, code, client_address)


@router.post("/invitations/{code}/accept")
async def accept_invitation(
    context: ContextDep, caller: CallerDep, client_address: ClientAddressDep, code: str
) -> CoupleSummary:
    """Repeating a successful request returns the same couple."""
    return await joining.accept_invitation(context, caller.user, code, client_address)


@router.get("/join/{code}", response_class=HTMLResponse, include_in_schema=False)
async def get_join_page(
    code: str, language: Language | None = None, accept_language: Annotated[str, Header()] = ""
) -> HTMLResponse:
    """Does not use the database, because messengers fetch links to build previews."""
    parsed_code = parse_code(code)
    html = render_template(
        "join.html", code=parsed_code, language=language or parse_accept_language(accept_language)
    )
    return HTMLResponse(html, 200 if parsed_code else 404, {"Vary": "Accept-Language"})
