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
