from tests.support.shared_cases import parametrize_shared_cases
from twosay.quiz_sessions.scoring import calculate_match_percent, find_matches


@parametrize_shared_cases("scoring")
def test_find_matches(case):
    first, second = (dict(enumerate(case[key])) for key in ("firstChoices", "secondChoices"))

    assert len(find_matches(first, second)) == case["matchCount"]


@parametrize_shared_cases("scoring")
def test_calculate_match_percent(case):
    assert (
        calculate_match_percent(case["matchCount"], case["questionCount"]) == case["matchPercent"]
    )
