from fastapi import APIRouter

from twosay.dependencies import CallerDep, ContextDep
from twosay.home.schemas import Home
from twosay.home.service import load_home

router = APIRouter(tags=["home"])


@router.get("/home")
async def get_home(context: ContextDep, caller: CallerDep) -> Home:
    return await load_home(context, caller)
