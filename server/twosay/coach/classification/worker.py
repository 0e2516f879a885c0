"""Keeps training and classification off the event loop."""

import asyncio
import pickle
import subprocess
import sys
from concurrent.futures import ThreadPoolExecutor
from functools import cache
from typing import TYPE_CHECKING

from twosay.coach.classification.classified_message import ClassifiedMessage
from twosay.coach.content import load_content
from twosay.localization import Language

# Importing scikit-learn takes a second, which start-up and other commands should not wait for.
if TYPE_CHECKING:
    from twosay.coach.classification.message_classifier import MessageClassifier

# With one thread, a message that arrives during training waits for it.
_executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="coach")


@cache
def load_classifier() -> "MessageClassifier":
    """Train in a child process: a thread would hold the GIL and slow every route for seconds."""
    command = [sys.executable, "-m", "twosay.coach.classification.training"]
    classifier: MessageClassifier = pickle.loads(subprocess.check_output(command))
    return classifier


def start_training() -> None:
    _executor.submit(load_classifier)
    for language in Language:
        _executor.submit(load_content, language)


async def classify_message(text: str, language: Language) -> ClassifiedMessage:
    return await asyncio.get_running_loop().run_in_executor(
        _executor, lambda: load_classifier().classify_message(text, language)
    )
