from fastapi import APIRouter

from twosay.auth import service
from twosay.auth.auth_sessions import revoke_auth_sessions
from twosay.auth.schemas import (
    AccessToken,
    SignInCodeReceipt,
    SignInCodeRequest,
    SignInVerification,
    SignOutRequest,
)
from twosay.dependencies import CallerDep, ClientAddressDep, ContextDep

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/code")
async def send_sign_in_code(
    context: ContextDep, client_address: ClientAddressDep, body: SignInCodeRequest
) -> SignInCodeReceipt:
    """Responds alike for known and unknown addresses."""
    await service.send_sign_in_code(context, body.email, body.language, client_address)
    return SignInCodeReceipt(resend_after_seconds=service.RESEND_AFTER_SECONDS)


@router.post("/verify")
async def verify_sign_in_code(
    context: ContextDep, client_address: ClientAddressDep, body: SignInVerification
) -> AccessToken:
    return await service.verify_sign_in_code(context, body.email, body.code, client_address)


@router.post("/logout", status_code=204)
async def sign_out(
    context: ContextDep, caller: CallerDep, body: SignOutRequest | None = None
) -> None:
    auth_session_id = None if body and body.all_devices else caller.auth_session_id
    await revoke_auth_sessions(context, caller.user.id, auth_session_id)
