from fastapi import APIRouter

from twosay.couples import service
from twosay.dependencies import CallerDep, ContextDep

router = APIRouter(tags=["couples"])


@router.delete("/couple", status_code=204)
async def unlink_couple(context: ContextDep, caller: CallerDep) -> None:
    """Deletes all shared data. Succeeds without a couple, so that it can be repeated."""
    if caller.couple:
        await service.unlink_couple(context, caller.couple)
