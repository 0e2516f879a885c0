from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from twosay.dependencies import ContextDep
from twosay.schemas import Schema

router = APIRouter(tags=["health"])


class Health(Schema):
    status: Literal["ok"]


@router.get("/health")
async def get_health(context: ContextDep) -> Health:
    """Returns 503 while the database is unreachable."""
    await context.db_session.execute(select(1))
    return Health(status="ok")
