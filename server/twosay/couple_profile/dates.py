import calendar
from datetime import date


def count_days_together(start_date: date, today: date) -> int:
    # A partner east of the couple's time zone can pick a start_date that is one day after today.
    return max((today - start_date).days, 0)


def is_anniversary(start_date: date, today: date) -> bool:
    """A start_date of 29 February recurs on 28 February in common years."""
    _, last_day = calendar.monthrange(today.year, start_date.month)
    anniversary = date(today.year, start_date.month, min(start_date.day, last_day))
    return today == anniversary and today.year > start_date.year
