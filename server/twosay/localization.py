import re
from enum import StrEnum

from pydantic import BaseModel, ConfigDict


class Language(StrEnum):
    EN = "en"
    TR = "tr"


class LocalizedText(BaseModel):
    model_config = ConfigDict(frozen=True)

    en: str
    tr: str

    def get(self, language: Language) -> str:
        return self.tr if language == Language.TR else self.en


def parse_accept_language(header: str) -> Language:
    """Returns the first supported language in `header`, which browsers order by preference."""
    match = re.search(rf"(?:^|,)\s*({'|'.join(Language)})\b", header.lower())
    return Language(match[1]) if match else Language.EN
