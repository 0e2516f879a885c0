from fastapi import APIRouter

from twosay.account import service
from twosay.account.schemas import AccountExport
from twosay.dependencies import CallerDep, ContextDep

router = APIRouter(tags=["account"])


@router.get("/me/export")
async def export_account(context: ContextDep, caller: CallerDep) -> AccountExport:
    return await service.export_account(context, caller)


@router.delete("/me", status_code=204)
async def delete_account(context: ContextDep, caller: CallerDep) -> None:
    """Also unlinks the couple. A store subscription keeps billing until it is cancelled there."""
    await service.delete_account(context, caller.user, caller.couple)
