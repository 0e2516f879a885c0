from email.message import EmailMessage
from email.utils import format_datetime, make_msgid

import aiosmtplib
import structlog

from twosay.context import Context
from twosay.errors import ApiError, ErrorCode
from twosay.localization import Language, LocalizedText
from twosay.templating import render_template

logger = structlog.get_logger()

SMTP_TIMEOUT_SECONDS = 10
MIN_PERMANENT_FAILURE_STATUS = 500

SUBJECT = LocalizedText(en="{code} is your Twosay code", tr="Twosay kodun: {code}")
INTRODUCTION = LocalizedText(
    en="Enter this code in Twosay to sign in.", tr="Giriş yapmak için bu kodu Twosay’e yaz."
)
FOOTER = LocalizedText(
    en="It works for 10 minutes. If you didn’t ask for it, you can ignore this e-mail.",
    tr="Kod 10 dakika geçerli. Sen istemediysen bu e-postayı dikkate almana gerek yok.",
)


async def send_sign_in_email(context: Context, email: str, code: str, language: Language) -> None:
    settings = context.settings
    try:
        await aiosmtplib.send(
            _build_message(context, email, code, language),
            recipients=[email],
            hostname=settings.smtp_host,
            port=settings.smtp_port,
            username=settings.smtp_username,
            password=settings.smtp_password.get_secret_value() if settings.smtp_password else None,
            use_tls=settings.smtp_security == "tls",
            start_tls=settings.smtp_security == "starttls",
            timeout=SMTP_TIMEOUT_SECONDS,
        )
    except (aiosmtplib.SMTPException, OSError) as error:
        if _is_permanent_rejection(error):
            raise ApiError(ErrorCode.EMAIL_REJECTED, "SMTP refused the recipient") from None
        # The exception's message can contain the recipient's address.
        logger.warning("smtp_send_failed", error_type=type(error).__name__)
        raise ApiError(ErrorCode.EMAIL_UNAVAILABLE, "The SMTP server is unavailable") from None


def _is_permanent_rejection(error: Exception) -> bool:
    return (
        isinstance(error, aiosmtplib.SMTPRecipientsRefused)
        and error.recipients[0].code >= MIN_PERMANENT_FAILURE_STATUS
    )


def _build_message(context: Context, email: str, code: str, language: Language) -> EmailMessage:
    introduction, footer = INTRODUCTION.get(language), FOOTER.get(language)
    message = EmailMessage()
    message["From"] = context.settings.smtp_sender
    message["To"] = email
    message["Subject"] = SUBJECT.get(language).format(code=code)
    message["Date"] = format_datetime(context.now)
    message["Message-ID"] = make_msgid(domain=context.settings.public_url.host)
    message.set_content(f"{introduction}\n\n{code}\n\n{footer}\n")
    html = render_template(
        "sign_in_email.html", language=language, introduction=introduction, code=code, footer=footer
    )
    message.add_alternative(html, subtype="html")
    return message
