from fastapi import APIRouter

from twosay.dependencies import CallerDep, ContextDep
from twosay.insights import service
from twosay.insights.schemas import Insights

router = APIRouter(tags=["insights"])


@router.get("/insights")
async def get_insights(context: ContextDep, caller: CallerDep) -> Insights:
    return await service.load_insights(context, caller)
