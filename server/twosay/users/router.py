from fastapi import APIRouter

from twosay.dependencies import CallerDep, ContextDep
from twosay.users import service
from twosay.users.schemas import Me, MeUpdate

router = APIRouter(tags=["users"])


@router.get("/me")
async def get_me(caller: CallerDep) -> Me:
    return service.build_me(caller)


@router.patch("/me")
async def update_me(context: ContextDep, caller: CallerDep, body: MeUpdate) -> Me:
    await service.update_user(context, caller, body)
    return service.build_me(caller)
