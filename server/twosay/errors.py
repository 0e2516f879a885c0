from enum import StrEnum
from typing import Self

from twosay.schemas import Schema


class ErrorCode(StrEnum):
    """Every error that the API returns. The app has a translation for each."""

    http_status: int

    def __new__(cls, value: str, http_status: int) -> Self:
        member = str.__new__(cls, value)
        member._value_ = value
        member.http_status = http_status
        return member

    # Any route
    BAD_REQUEST = "bad_request", 400
    UNAUTHENTICATED = "unauthenticated", 401
    PREMIUM_REQUIRED = "premium_required", 403
    NOT_FOUND = "not_found", 404
    METHOD_NOT_ALLOWED = "method_not_allowed", 405
    CONFLICT = "conflict", 409
    REQUEST_TOO_LARGE = "request_too_large", 413
    VALIDATION_FAILED = "validation_failed", 422
    RATE_LIMITED = "rate_limited", 429
    INTERNAL_ERROR = "internal_error", 500
    SERVICE_UNAVAILABLE = "service_unavailable", 503

    # Sign-in
    SIGN_IN_CODE_INCORRECT = "sign_in_code_incorrect", 400
    SIGN_IN_CODE_EXPIRED = "sign_in_code_expired", 400
    SIGN_IN_ATTEMPTS_EXHAUSTED = "sign_in_attempts_exhausted", 400
    EMAIL_REJECTED = "email_rejected", 422
    EMAIL_UNAVAILABLE = "email_unavailable", 503
    IDENTITY_TOKEN_INVALID = "identity_token_invalid", 400
    IDENTITY_PROVIDER_UNAVAILABLE = "identity_provider_unavailable", 503
    EMAIL_SIGN_IN_REQUIRED = "email_sign_in_required", 409

    # Linking
    INVITATION_NOT_FOUND = "invitation_not_found", 404
    INVITATION_EXPIRED = "invitation_expired", 410
    OWN_INVITATION = "own_invitation", 409
    DISPLAY_NAME_REQUIRED = "display_name_required", 409
    ALREADY_LINKED = "already_linked", 409
    NOT_LINKED = "not_linked", 409

    # Couple profile
    START_DATE_IN_FUTURE = "start_date_in_future", 422
    PHOTO_TOO_LARGE = "photo_too_large", 413
    PHOTO_UNSUPPORTED = "photo_unsupported", 415

    # Subscriptions
    PURCHASE_INVALID = "purchase_invalid", 422
    PURCHASE_PENDING = "purchase_pending", 409
    PURCHASE_OWNED_BY_ANOTHER_ACCOUNT = "purchase_owned_by_another_account", 409
    STORE_UNAVAILABLE = "store_unavailable", 503

    # Quiz sessions
    QUIZ_NOT_FOUND = "quiz_not_found", 404
    SESSION_NOT_FOUND = "session_not_found", 404
    SESSION_EXPIRED = "session_expired", 410
    SESSION_NOT_COMPLETE = "session_not_complete", 409
    ANSWERS_INCOMPLETE = "answers_incomplete", 409
    ANSWERS_LOCKED = "answers_locked", 409
    UNKNOWN_QUESTION = "unknown_question", 422
    REMINDER_NOT_ALLOWED = "reminder_not_allowed", 409

    # Coach
    COACH_LIMIT_REACHED = "coach_limit_reached", 429


class FieldErrorCause(StrEnum):
    REQUIRED = "required"
    BLANK = "blank"
    TOO_LONG = "too_long"
    TOO_FEW = "too_few"
    TOO_MANY = "too_many"
    CONTROL_CHARACTER = "control_character"
    DUPLICATE = "duplicate"
    INVALID = "invalid"


class FieldError(Schema):
    """`field` is a dotted path such as `questions.2.text`; `limit` is the violated length."""

    field: str
    cause: FieldErrorCause
    limit: int | None = None


class ErrorDetails(Schema):
    retry_after_seconds: int | None = None
    attempts_left: int | None = None
    fields: tuple[FieldError, ...] = ()


class ErrorResponse(Schema):
    code: ErrorCode
    message: str
    details: ErrorDetails


class ApiError(Exception):
    """A refusal that is returned to the client. It rolls the transaction back."""

    def __init__(self, code: ErrorCode, message: str, details: ErrorDetails | None = None) -> None:
        super().__init__(message)
        self.code = code
        self.details = details or ErrorDetails()

    def to_response(self) -> ErrorResponse:
        return ErrorResponse(code=self.code, message=str(self), details=self.details)


class FailedAttemptError(ApiError):
    """A refusal that commits the transaction, so that failed-attempt counters persist."""


class InvalidFieldError(ApiError):
    """A validation failure that a request schema cannot detect on its own."""

    def __init__(self, field: str, cause: FieldErrorCause, message: str) -> None:
        details = ErrorDetails(fields=(FieldError(field=field, cause=cause),))
        super().__init__(ErrorCode.VALIDATION_FAILED, message, details)
