from fastapi import APIRouter

from twosay.badges import service
from twosay.badges.schemas import BadgeList, SeenBadges
from twosay.dependencies import CallerDep, ContextDep

router = APIRouter(tags=["badges"])


@router.get("/badges")
async def list_badges(context: ContextDep, caller: CallerDep) -> BadgeList:
    caller.require_premium()
    return BadgeList(items=await service.list_badges(context, caller))


@router.post("/badges/seen", status_code=204)
async def mark_badges_seen(context: ContextDep, caller: CallerDep, body: SeenBadges) -> None:
    """Removes the badges from the caller's `unseenBadges` on Home, and not from the partner's."""
    caller.require_premium()
    await service.mark_badges_seen(context, caller, body.codes)
