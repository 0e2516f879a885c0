"""Converts exceptions to the API's one error shape, for HTTP and socket clients alike."""

from collections.abc import Sequence

import psycopg.errors
import pydantic_core
import sqlalchemy.exc
import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.orm.exc import StaleDataError
from starlette.exceptions import HTTPException

from twosay.body_limits import BodyTooLargeError
from twosay.errors import ApiError, ErrorCode, ErrorDetails, FieldError, FieldErrorCause
from twosay.exception_logging import log_exception

logger = structlog.get_logger()

CAUSES_BY_ERROR_TYPE = {
    "missing": FieldErrorCause.REQUIRED,
    "blank": FieldErrorCause.BLANK,
    "string_too_long": FieldErrorCause.TOO_LONG,
    "too_short": FieldErrorCause.TOO_FEW,
    "too_long": FieldErrorCause.TOO_MANY,
    "control_character": FieldErrorCause.CONTROL_CHARACTER,
    "duplicate": FieldErrorCause.DUPLICATE,
}
CODES_BY_HTTP_STATUS = {404: ErrorCode.NOT_FOUND, 405: ErrorCode.METHOD_NOT_ALLOWED}


def register_error_handlers(app: FastAPI) -> None:
    for exception_type in (
        ApiError,
        RequestValidationError,
        HTTPException,
        sqlalchemy.exc.IntegrityError,
        sqlalchemy.exc.OperationalError,
        sqlalchemy.exc.TimeoutError,
        StaleDataError,
        Exception,
    ):
        app.add_exception_handler(exception_type, _handle_exception)


def convert_exception(exception: Exception) -> ApiError:
    match exception:
        case ApiError():
            return exception
        case RequestValidationError():
            # The first element of `loc` is the request part: body, query or path.
            return convert_validation_errors(exception.errors(), path_start_index=1)
        case BodyTooLargeError():
            return ApiError(exception.code, exception.detail)
        case HTTPException():
            code = CODES_BY_HTTP_STATUS.get(exception.status_code, ErrorCode.BAD_REQUEST)
            return ApiError(code, exception.detail)
        case sqlalchemy.exc.IntegrityError(
            orig=psycopg.errors.ForeignKeyViolation() | psycopg.errors.UniqueViolation() as cause
        ):
            constraint = cause.diag.constraint_name
            return ApiError(ErrorCode.CONFLICT, f"A concurrent write violated {constraint=}")
        case StaleDataError():
            return ApiError(ErrorCode.CONFLICT, "A concurrent request deleted the updated row")
        case sqlalchemy.exc.OperationalError() | sqlalchemy.exc.TimeoutError():
            error_type = type(exception.__cause__ or exception).__name__
            logger.warning("database_unavailable", error_type=error_type)
            return ApiError(ErrorCode.SERVICE_UNAVAILABLE, "The database is unavailable")
        case _:
            log_exception("unhandled_exception", exception)
            return ApiError(ErrorCode.INTERNAL_ERROR, "Unhandled server error")


def convert_validation_errors(
    errors: Sequence[pydantic_core.ErrorDetails], path_start_index: int = 0
) -> ApiError:
    fields = []
    messages = []
    for error in errors:
        field = ".".join(map(str, error["loc"][path_start_index:])) or "body"
        constraints = error.get("ctx", {})
        fields.append(
            FieldError(
                field=field,
                cause=CAUSES_BY_ERROR_TYPE.get(error["type"], FieldErrorCause.INVALID),
                limit=constraints.get("max_length", constraints.get("min_length")),
            )
        )
        messages.append(f"{field}: {error['msg']}")
    return ApiError(
        ErrorCode.VALIDATION_FAILED, "; ".join(messages), ErrorDetails(fields=tuple(fields))
    )


async def _handle_exception(request: Request, exception: Exception) -> JSONResponse:
    error = convert_exception(exception)
    headers = dict(exception.headers or {}) if isinstance(exception, HTTPException) else {}
    if error.details.retry_after_seconds is not None:
        headers["Retry-After"] = str(error.details.retry_after_seconds)
    if error.code is ErrorCode.UNAUTHENTICATED:
        headers["WWW-Authenticate"] = "Bearer"
    return JSONResponse(
        error.to_response().model_dump(mode="json"), error.code.http_status, headers
    )
