import re
import unicodedata
from dataclasses import dataclass

from pydantic import GetCoreSchemaHandler
from pydantic_core import CoreSchema, PydanticCustomError, core_schema

# The set that JavaScript's String.prototype.trim removes, so that the app counts the same length.
WHITESPACE = (
    "\t\n\v\f\r \u00a0\u1680\u2000\u2001\u2002\u2003\u2004\u2005\u2006\u2007\u2008\u2009\u200a"
    "\u2028\u2029\u202f\u205f\u3000\ufeff"
)
ZERO_WIDTH_CHARACTERS = "\u200b\u200c\u200d\u200e\u200f\u2060"
# C0 and C1 controls except tab and line feed, and unpaired surrogates, which UTF-8 cannot encode.
CONTROL_CHARACTER_PATTERN = re.compile(r"[\x00-\x08\x0b-\x1f\x7f-\x9f\ud800-\udfff]")


def normalize_identifier(text: str) -> str:
    """Maps full-width characters to ASCII, and drops the invisible ones that a paste can carry."""
    normalized_text = unicodedata.normalize("NFKC", text)
    return "".join(
        character for character in normalized_text if unicodedata.category(character) != "Cf"
    ).strip()


@dataclass(frozen=True)
class UserText:
    """Annotation for typed text, as in `Annotated[str, UserText(max_length=280)]`.

    `max_length` counts code points after trimming. Unless `is_multiline` is set, a pasted line
    break or tab becomes a space.
    """

    max_length: int
    is_multiline: bool = False

    def __get_pydantic_core_schema__(
        self, source_type: type, handler: GetCoreSchemaHandler
    ) -> CoreSchema:
        return core_schema.no_info_before_validator_function(
            self._normalize_text, core_schema.str_schema(min_length=1, max_length=self.max_length)
        )

    def _normalize_text(self, value: object) -> object:
        if not isinstance(value, str):
            return value
        text = re.sub(r"\r\n?", "\n", value.strip(WHITESPACE))
        if not text.strip(WHITESPACE + ZERO_WIDTH_CHARACTERS):
            raise PydanticCustomError("blank", "Text has no visible character")
        if CONTROL_CHARACTER_PATTERN.search(text):
            raise PydanticCustomError("control_character", "Text contains a control character")
        return text if self.is_multiline else re.sub(r"[\t\n]", " ", text)
