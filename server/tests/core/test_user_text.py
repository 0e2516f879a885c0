from typing import Annotated

import pytest
from pydantic import TypeAdapter, ValidationError

from twosay.user_text import UserText

SINGLE_LINE = TypeAdapter(Annotated[str, UserText(5)])
MULTILINE = TypeAdapter(Annotated[str, UserText(5, is_multiline=True)])


@pytest.mark.parametrize(
    ("typed_text", "expected_text"),
    [
        ("\ufeff abcde\u00a0\n", "abcde"),
        ("😀" * 5, "😀" * 5),
        ("a\r\nb\tc", "a b c"),
        ("👩‍💻", "👩‍💻"),
    ],
)
def test_text_is_normalized(typed_text, expected_text):
    assert SINGLE_LINE.validate_python(typed_text) == expected_text


def test_multiline_text_keeps_line_breaks():
    assert MULTILINE.validate_python("a\r\nb") == "a\nb"


@pytest.mark.parametrize(
    ("typed_text", "expected_error_type"),
    [
        (" \u200b ", "blank"),
        ("abcdef", "string_too_long"),
        ("a\0", "control_character"),
        ("a\x1b", "control_character"),
        ("a\ud83d", "control_character"),
        (5, "string_type"),
    ],
    ids=ascii,
)
def test_invalid_text_is_refused_with_its_cause(typed_text, expected_error_type):
    with pytest.raises(ValidationError) as raised:
        MULTILINE.validate_python(typed_text)

    assert raised.value.errors()[0]["type"] == expected_error_type
