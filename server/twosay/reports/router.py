from fastapi import APIRouter

from twosay.dependencies import CallerDep, ContextDep
from twosay.reports import service
from twosay.reports.schemas import ReportCreate

router = APIRouter(tags=["reports"])


@router.post("/reports", status_code=204)
async def create_report(context: ContextDep, caller: CallerDep, body: ReportCreate) -> None:
    """Keeps one copy of the text for the operator. The partner is not told."""
    await service.create_report(context, caller, body)
