from fastapi import APIRouter, Response, UploadFile

from twosay.couple_profile import service
from twosay.couple_profile.photo_encoding import MAX_PHOTO_BYTES
from twosay.couple_profile.schemas import CoupleProfile, CoupleProfileUpdate
from twosay.dependencies import CallerDep, ContextDep
from twosay.errors import ApiError, ErrorCode

router = APIRouter(tags=["couple profile"])


@router.get("/couple")
async def get_couple_profile(context: ContextDep, caller: CallerDep) -> CoupleProfile:
    caller.require_premium()
    return service.build_profile(context, caller.require_couple())


@router.patch("/couple")
async def update_couple_profile(
    context: ContextDep, caller: CallerDep, body: CoupleProfileUpdate
) -> CoupleProfile:
    caller.require_premium()
    couple = await service.set_start_date(context, caller, body.start_date)
    return service.build_profile(context, couple)


@router.get(
    "/couple/photo",
    response_class=Response,
    responses={
        200: {"content": {"image/jpeg": {"schema": {"type": "string", "format": "binary"}}}}
    },
)
async def get_couple_photo(context: ContextDep, caller: CallerDep) -> Response:
    caller.require_premium()
    couple = caller.require_couple()
    content = await service.read_photo(context, couple)
    if content is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"couple_id={couple.id} has no photo")
    return Response(content, media_type="image/jpeg")


@router.put("/couple/photo")
async def upload_couple_photo(
    context: ContextDep, caller: CallerDep, file: UploadFile
) -> CoupleProfile:
    """Accepts JPEG, PNG or WebP of up to 10 MB and 50 megapixels."""
    caller.require_premium()
    couple = await service.save_photo(context, caller, await file.read(MAX_PHOTO_BYTES + 1))
    return service.build_profile(context, couple)


@router.delete("/couple/photo", status_code=204)
async def delete_couple_photo(context: ContextDep, caller: CallerDep) -> None:
    """Needs no premium, and succeeds if there is no photo."""
    await service.delete_photo(context, caller)
