"""Checks each badge at and just below its threshold, on rows inserted directly."""

from datetime import timedelta
from uuid import uuid4

import pytest

from tests.support.bank import get_quiz_id
from tests.support.databases import create_test_database
from tests.support.premium import get_badges, patch_start_date, put_photo
from twosay.badges.rules import Metric
from twosay.context import open_context
from twosay.models.couple import StreakDay
from twosay.models.discussion import Mismatch
from twosay.models.quiz import Quiz
from twosay.models.quiz_session import QuizSession

THRESHOLDS = {
    Metric.COUPLE_SESSIONS: {
        "first_match": 1,
        "high_five": 5,
        "regulars": 25,
        "dream_team": 50,
        "legends": 100,
    },
    Metric.BEST_MATCH_PERCENT: {"soulmate": 90, "two_peas": 100},
    Metric.LOW_MATCH_SESSIONS: {"opposites_attract": 1},
    Metric.GUESS_SESSIONS: {"first_hunch": 1, "detectives": 10, "fortune_tellers": 25},
    Metric.PERFECT_GUESSES: {"telepathy": 1, "open_book": 5},
    Metric.PERFECT_GUESSERS: {"same_wavelength": 2},
    Metric.CUSTOM_SESSIONS: {"author": 1, "storytellers": 10},
    Metric.CUSTOM_AUTHORS: {"pen_pals": 2},
    Metric.STREAK_DAYS: {"spark": 3, "on_fire": 7, "campfire": 30, "endless_summer": 100},
    Metric.FAMILIES_PLAYED: {"full_deck": 4},
    Metric.CATEGORIES_PLAYED: {"explorers": 6, "grand_tour": 12},
    Metric.MATCHING_ANSWERS: {"in_tune": 100, "starry_sky": 500},
    Metric.DISCUSSED_MISMATCHES: {"heart_to_heart": 1, "all_ears": 10, "night_owls": 50},
    Metric.DAYS_TOGETHER: {"hundred_days": 100, "five_hundred_days": 500, "thousand_days": 1000},
    Metric.PHOTO_ADDED: {"say_cheese": 1},
    Metric.START_DATE_SET: {"day_one": 1},
    Metric.ANNIVERSARY: {"anniversary": 1},
}
RULES = {
    code: (metric, threshold)
    for metric, badges in THRESHOLDS.items()
    for code, threshold in badges.items()
}


@pytest.fixture(scope="module")
async def database_url():
    """Bank quizzes cannot be deleted, so those added here stay out of the shared database."""
    async with create_test_database() as url:
        yield url


@pytest.fixture
def insert_rows(runtime):
    async def insert_rows(rows):
        async with open_context(runtime) as context:
            context.db_session.add_all(rows)
        return rows

    return insert_rows


@pytest.fixture
def insert_sessions(insert_rows, maya, clock):
    async def insert_sessions(mode, count=1, **columns):
        defaults = {
            "quiz_id": get_quiz_id(),
            "couple_id": maya.couple_id,
            "initiator_id": maya.id,
            "state": "complete",
            "question_ids": [],
            "question_count": 10,
            "match_count": 5,
            **dict.fromkeys(["created_at", "closes_at", "completed_at"], clock.now),
        }
        return await insert_rows(
            [QuizSession(id=uuid4(), mode=mode, **defaults | columns) for _ in range(count)]
        )

    return insert_sessions


def build_quiz(kind):
    fields = ["title", "description", "label_a", "label_b"]
    texts = {f"{field}_{language}": field for field in fields for language in ("en", "tr")}
    return Quiz(id=uuid4(), slug=uuid4().hex, kind=kind, **texts)


@pytest.fixture
def set_metric(maya, deniz, clock, insert_rows, insert_sessions):
    """Creates activity that gives `metric` that `value`, with near misses that must not count."""
    today = clock.now.date()

    async def set_value(metric, value):
        match metric:
            case Metric.COUPLE_SESSIONS | Metric.GUESS_SESSIONS | Metric.CUSTOM_SESSIONS:
                mode = metric.removesuffix("_sessions")
                await insert_sessions(mode, value)
                await insert_sessions(mode, state="waitingPartner", completed_at=None)
                await insert_sessions("daily", daily_date=today)
            case Metric.BEST_MATCH_PERCENT:
                await insert_sessions("couple", match_count=value // 10)
                await insert_sessions("couple", question_count=9, match_count=9)
                await insert_sessions("custom", match_count=10)
                await insert_sessions("guess", match_count=10)
            case Metric.LOW_MATCH_SESSIONS:
                await insert_sessions("couple", match_count=3 if value else 4)
                await insert_sessions("guess", match_count=0)
            case Metric.PERFECT_GUESSES:
                await insert_sessions("guess", value, match_count=10)
                await insert_sessions("guess", match_count=9)
                await insert_sessions("couple", match_count=10)
            case Metric.PERFECT_GUESSERS | Metric.CUSTOM_AUTHORS:
                mode = "guess" if metric is Metric.PERFECT_GUESSERS else "custom"
                for user in [maya, deniz][:value]:
                    await insert_sessions(mode, 2, initiator_id=user.id, match_count=10)
            case Metric.FAMILIES_PLAYED | Metric.CATEGORIES_PLAYED:
                kind = "swipe" if metric is Metric.FAMILIES_PLAYED else "category"
                solo_quiz, *quizzes = await insert_rows(
                    [build_quiz(kind) for _ in range(value + 1)]
                )
                await insert_sessions("solo", quiz_id=solo_quiz.id, couple_id=None)
                for quiz in quizzes:
                    await insert_sessions("couple", 2, quiz_id=quiz.id)
            case Metric.MATCHING_ANSWERS:
                await insert_sessions("couple", value - 1, match_count=1)
                await insert_sessions("daily", daily_date=today, match_count=1)
                await insert_sessions("guess")
            case Metric.STREAK_DAYS:
                await insert_rows(
                    [StreakDay(couple_id=maya.couple_id, day=today, streak_length=value)]
                )
            case Metric.DISCUSSED_MISMATCHES:
                [session] = await insert_sessions("couple")
                columns = {
                    "quiz_session_id": session.id,
                    "couple_id": maya.couple_id,
                    "is_guess": False,
                    "created_at": clock.now,
                }
                times = [clock.now] * value + [None]
                await insert_rows(
                    [Mismatch(question_id=uuid4(), discussed_at=time, **columns) for time in times]
                )
            case Metric.DAYS_TOGETHER:
                await patch_start_date(maya, today - timedelta(days=value))
            case Metric.ANNIVERSARY:
                await patch_start_date(maya, "2026-03-10" if value else "2026-03-11")
            case Metric.START_DATE_SET if value:
                await patch_start_date(maya, today)
            case Metric.PHOTO_ADDED if value:
                await put_photo(maya)

    return set_value


async def test_catalog_has_36_badges_and_new_couple_has_one(maya):
    badges = await get_badges(maya)

    assert len(badges) == 36
    assert set(badges) == {"linked", *RULES}
    assert [code for code, badge in badges.items() if badge["unlockedAt"]] == ["linked"]


@pytest.mark.parametrize("code", RULES)
async def test_badge_unlocks_at_threshold(maya, set_metric, code):
    await set_metric(*RULES[code])

    assert (await get_badges(maya))[code]["unlockedAt"] == "2027-03-10T12:00:00Z"


@pytest.mark.parametrize("code", RULES)
async def test_badge_stays_locked_just_below_threshold(maya, set_metric, code):
    metric, threshold = RULES[code]
    value = threshold - (10 if metric is Metric.BEST_MATCH_PERCENT else 1)

    await set_metric(metric, value)

    badge = (await get_badges(maya))[code]
    assert (badge["unlockedAt"], badge["progress"], badge["threshold"]) == (None, value, threshold)
