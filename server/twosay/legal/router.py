from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from twosay.dependencies import ContextDep
from twosay.legal.service import render_document
from twosay.localization import Language

router = APIRouter(include_in_schema=False)


@router.get("/terms")
async def get_terms_page(context: ContextDep, language: Language = Language.EN) -> HTMLResponse:
    return HTMLResponse(render_document("terms", language, context.settings))


@router.get("/privacy")
async def get_privacy_page(context: ContextDep, language: Language = Language.EN) -> HTMLResponse:
    return HTMLResponse(render_document("privacy", language, context.settings))
