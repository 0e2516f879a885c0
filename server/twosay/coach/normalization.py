import re
import unicodedata
from collections.abc import Mapping

_APOSTROPHES = re.compile("['`\u00b4\u2018\u2019\u02bc]")
# Combining marks left by NFKD, and zero-width characters.
_INVISIBLE_CHARACTERS = re.compile("[\u0300-\u036f\u200b-\u200d]")
_REPEATED_LETTERS = re.compile(r"([a-z])\1{2,}")
_WORD_OR_EMOJI = re.compile("[^\\W_]+|[\u2600-\u27bf\U0001f300-\U0001faff]")
_SENTENCE = re.compile(r"[^.!?;…\n]+[.!?;…]*")

STEM_LENGTH = 5


def fold_text(text: str) -> str:
    """Return the words of `text` in lower case, without diacritics, separated by single spaces.

    Turkish is often typed without diacritics, so all four of its forms of the letter I become "i".
    """
    decomposed = unicodedata.normalize("NFKD", _APOSTROPHES.sub("", text))
    lowered = _INVISIBLE_CHARACTERS.sub("", decomposed).lower().replace("\u0131", "i")
    return " ".join(_WORD_OR_EMOJI.findall(_REPEATED_LETTERS.sub(r"\1", lowered)))


def split_sentences(text: str) -> list[str]:
    return _SENTENCE.findall(text.strip())


def get_stems(normalized_text: str) -> list[str]:
    """Truncate each word to `STEM_LENGTH`, which removes most English and Turkish suffixes."""
    return [word[:STEM_LENGTH] for word in normalized_text.split()]


class Normalizer:
    """Folds text and applies one language's whole-word `rewrites` in order."""

    def __init__(self, rewrites: Mapping[str, str]) -> None:
        self._rewrites = [
            (re.compile(rf"(?<!\S)(?:{pattern})(?!\S)"), replacement)
            for pattern, replacement in rewrites.items()
        ]

    def normalize_text(self, text: str) -> str:
        normalized_text = fold_text(text)
        for pattern, replacement in self._rewrites:
            normalized_text = pattern.sub(replacement, normalized_text)
        return normalized_text
