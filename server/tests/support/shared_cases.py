"""Cases for the rules that exist in both the app and the server."""

import json
from pathlib import Path

import pytest

CASES_DIRECTORY = Path(__file__).parents[3] / "test-cases"


def parametrize_shared_cases(name):
    cases = json.loads((CASES_DIRECTORY / f"{name}.json").read_bytes())["cases"]
    return pytest.mark.parametrize("case", cases, ids=lambda case: case["name"])
