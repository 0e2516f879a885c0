from pathlib import Path

import pytest

from twosay.config import Settings

DOCUMENT_PATH = Path(__file__).parents[3] / "docs" / "configuration.md"


@pytest.mark.parametrize("value", ["ios,android", " ios, android, ", '["ios", "android"]'])
def test_list_setting_accepts_common_spellings(settings, monkeypatch, value):
    monkeypatch.setenv("TWOSAY_GOOGLE_CLIENT_IDS", value)

    parsed_settings = Settings(**settings.model_dump(exclude_unset=True))

    assert parsed_settings.google_client_ids == ["ios", "android"]


def test_each_setting_is_documented():
    document = DOCUMENT_PATH.read_text(encoding="utf-8")

    variables = [f"`TWOSAY_{name.upper()}`" for name in Settings.model_fields]

    assert [variable for variable in variables if variable not in document] == []
