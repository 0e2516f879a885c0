async def test_private_response_forbids_caching(user):
    response = await user.get("/home")

    assert response.headers["cache-control"] == "no-store"


async def test_route_keeps_its_own_cache_control_header(user):
    response = await user.get("/quizzes")

    assert response.headers["cache-control"] == "private, no-cache"
