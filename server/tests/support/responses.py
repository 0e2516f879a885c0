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
