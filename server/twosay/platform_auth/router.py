from fastapi import APIRouter

from twosay.auth.schemas import AccessToken
from twosay.dependencies import ClientAddressDep, ContextDep
from twosay.platform_auth import service
from twosay.platform_auth.schemas import PlatformSignInRequest

router = APIRouter(tags=["auth"])


@router.post("/auth/platform")
async def sign_in_with_platform(
    context: ContextDep, client_address: ClientAddressDep, body: PlatformSignInRequest
) -> AccessToken:
    return await service.sign_in_with_platform(context, body, client_address)
