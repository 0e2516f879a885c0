import pytest

from tests.support.responses import get_error, get_field_errors, get_json
from tests.support.users import create_couple, create_user


@pytest.fixture
async def premium_user(app):
    return await create_user(app, is_premium=True)


async def update_me(user, **changes):
    get_json(await user.patch("/me", json=changes))
    return await get_me(user)


async def get_me(user):
    return get_json(await user.get("/me"))


@pytest.mark.parametrize(
    "changes",
    [{"displayName": "<b>{{count}}</b>"}, {"language": "tr"}, {"timeZone": "Asia/Calcutta"}],
)
async def test_update_changes_only_the_given_field(user, changes):
    previous_me = await get_me(user)

    assert await update_me(user, **changes) == previous_me | changes


@pytest.mark.parametrize(
    ("field", "value", "expected_cause"),
    [
        ("displayName", "  ", "blank"),
        ("displayName", "x" * 31, "too_long"),
        ("timeZone", "Mars/Olympus", "invalid"),
        ("customColor", "pink", "invalid"),
        ("pushToken", "a\0b", "invalid"),
        ("hasAcceptedDisclaimer", False, "invalid"),
    ],
)
async def test_invalid_value_is_refused_with_its_cause(user, field, value, expected_cause):
    assert get_field_errors(await user.patch("/me", json={field: value})) == {field: expected_cause}


async def test_disclaimer_keeps_the_time_of_its_first_acceptance(app, clock):
    user = await create_user(app, disclaimer_accepted_at=None)
    await update_me(user, hasAcceptedDisclaimer=True)
    clock.advance(hours=1)

    me = await update_me(user, hasAcceptedDisclaimer=True)

    assert me["disclaimerAcceptedAt"] == "2027-03-10T12:00:00Z"


@pytest.mark.parametrize("changes", [{"themeId": "midnight"}, {"customColor": "#112233"}])
async def test_free_user_cannot_choose_a_premium_theme(user, changes):
    assert get_error(await user.patch("/me", json=changes)) == (403, "premium_required")


async def test_free_user_can_choose_rose(app):
    user = await create_user(app, theme_id="ocean")

    assert (await update_me(user, themeId="rose"))["themeId"] == "rose"


async def test_premium_user_can_choose_a_custom_color(premium_user):
    me = await update_me(premium_user, themeId="custom", customColor="#aa33cc")

    assert (me["effectiveThemeId"], me["customColor"]) == ("custom", "#AA33CC")


async def test_custom_theme_requires_a_color(premium_user):
    response = await premium_user.patch("/me", json={"themeId": "custom"})

    assert get_field_errors(response) == {"customColor": "required"}


async def test_lapse_reverts_the_effective_theme_and_keeps_the_choice(premium_user, clock):
    await update_me(premium_user, themeId="midnight")
    clock.advance(days=30)

    me = await get_me(premium_user)

    assert (me["isPremium"], me["themeId"], me["effectiveThemeId"]) == (False, "midnight", "rose")


async def test_premium_covers_the_partner_only_while_linked(app):
    maya, deniz = await create_couple(app, is_premium=True)
    assert (await get_me(deniz))["isPremium"]

    await maya.delete("/couple")

    assert not (await get_me(deniz))["isPremium"]
