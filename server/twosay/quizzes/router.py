from typing import Annotated

from fastapi import APIRouter, Header, Response

from twosay.dependencies import ReaderDep
from twosay.quizzes.bank_cache import get_encoded_bank
from twosay.quizzes.schemas import Bank

router = APIRouter(tags=["quizzes"])


@router.get("/quizzes", response_model=Bank, responses={304: {"description": "Unchanged bank"}})
async def get_bank(
    reader: ReaderDep,
    if_none_match: Annotated[str, Header()] = "",
    accept_encoding: Annotated[str, Header(include_in_schema=False)] = "",
) -> Response:
    bank = await get_encoded_bank(reader.context)
    headers = {
        "ETag": f"W/{bank.entity_tag}",
        "Cache-Control": "private, no-cache",
        "Vary": "Accept-Encoding",
    }
    if bank.entity_tag in if_none_match:
        return Response(status_code=304, headers=headers)
    if "gzip" in accept_encoding:
        headers["Content-Encoding"] = "gzip"
        return Response(bank.gzip_body, headers=headers, media_type="application/json")
    return Response(bank.body, headers=headers, media_type="application/json")
