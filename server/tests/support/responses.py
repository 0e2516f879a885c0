def get_json(response):
    assert response.is_success, response.text
    return response.json()


def get_error(response):
    """Returns the HTTP status and the error code."""
    assert response.is_error, response.text
    return response.status_code, response.json()["code"]


def get_field_errors(response):
    """Returns the cause of a validation failure by field."""
    assert get_error(response) == (422, "validation_failed")
    return {error["field"]: error["cause"] for error in response.json()["details"]["fields"]}


async def get_items(user, path, **parameters):
    return get_json(await user.get(path, params=parameters))["items"]


async def get_home(user):
    return get_json(await user.get("/home"))


def get_ids(items):
    return [item["id"] for item in items]
