import pytest

from twosay.coach.content import load_content
from twosay.coach.normalization import fold_text
from twosay.localization import Language


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("İLİŞKİM", "iliskim"),
        ("KISKANÇ kıskanç", "kiskanc kiskanc"),
        ("I\u0307lis\u0327ki", "iliski"),
        ("I don’t, I don't!", "i dont i dont"),
        ("sooooo\n tired...", "so tired"),
        ("sui\u200bcide", "suicide"),
    ],
)
def test_fold_text(text, expected):
    assert fold_text(text) == expected


@pytest.mark.parametrize(
    ("language", "informal_text", "formal_text"),
    [
        (Language.EN, "idk if my gf does not care", "I don't know if my husband doesn't care"),
        (Language.TR, "kocam bişey demiyo", "Sevgilim bir şey demiyor"),
    ],
)
def test_informal_text_normalizes_like_formal_text(language, informal_text, formal_text):
    normalize_text = load_content(language).normalizer.normalize_text
    assert normalize_text(informal_text) == normalize_text(formal_text)
