from datetime import date

import pytest

from twosay.couple_profile.dates import is_anniversary


@pytest.mark.parametrize(
    ("start_date", "today", "expected"),
    [
        ("2024-06-15", "2025-06-15", True),
        ("2024-06-15", "2025-06-14", False),
        ("2024-06-15", "2025-06-16", False),
        ("2024-06-15", "2024-06-15", False),
        ("2024-02-29", "2025-02-28", True),
        ("2024-02-29", "2025-03-01", False),
        ("2024-02-29", "2028-02-28", False),
        ("2024-02-29", "2028-02-29", True),
    ],
)
def test_is_anniversary(start_date, today, expected):
    assert is_anniversary(date.fromisoformat(start_date), date.fromisoformat(today)) is expected
