from email.utils import parseaddr
from functools import cache
from typing import Literal

from pydantic import TypeAdapter

from twosay.config import Settings
from twosay.localization import Language
from twosay.quizzes.content_files import CONTENT_DIRECTORY, ContentEntry, read_yaml
from twosay.templating import render_template

DocumentName = Literal["terms", "privacy"]


class Section(ContentEntry):
    heading: str
    paragraphs: list[str]
    items: tuple[str, ...] = ()


class Document(ContentEntry):
    title: str
    updated: str
    summary: str
    contact_heading: str
    sections: list[Section]


def render_document(name: DocumentName, language: Language, settings: Settings) -> str:
    _, sender_email = parseaddr(settings.smtp_sender)
    return render_template(
        "legal.html",
        document=_load_translations(name)[language],
        language=language,
        operator_name=settings.operator_name,
        operator_email=settings.operator_email or sender_email,
    )


@cache
def _load_translations(name: DocumentName) -> dict[Language, Document]:
    content = read_yaml(CONTENT_DIRECTORY / "legal" / f"{name}.yaml")
    return TypeAdapter(dict[Language, Document]).validate_python(content)
