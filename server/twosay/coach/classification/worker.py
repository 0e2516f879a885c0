"""Keeps training and classification off the event loop."""

import asyncio
import pickle
import subprocess
import sys
from collections.abc import Iterator
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from functools import cache

from twosay.coach.classification.classified_message import ClassifiedMessage
from twosay.coach.classification.message_classifier import MessageClassifier
from twosay.coach.content import load_content
from twosay.localization import Language

_TRAINING_COMMAND = [sys.executable, "-m", "twosay.coach.classification.training"]

# With one thread, a message that arrives during training waits for it.
_executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="coach")


@cache
def _get_training_process() -> subprocess.Popen[bytes]:
    """Training in a thread would hold the GIL and slow every route for seconds."""
    return subprocess.Popen(_TRAINING_COMMAND, stdin=subprocess.DEVNULL, stdout=subprocess.PIPE)


@cache
def load_classifier() -> MessageClassifier:
    """Wait for training to finish. After a failure, the next call trains again."""
    process = _get_training_process()
    try:
        output, _ = process.communicate()
        if process.returncode != 0:
            raise subprocess.CalledProcessError(process.returncode, _TRAINING_COMMAND)
        classifier: MessageClassifier = pickle.loads(output)
    except Exception:
        _get_training_process.cache_clear()
        raise
    return classifier


@contextmanager
def train_in_background() -> Iterator[None]:
    """Start training, and stop it on exit if it is still running."""
    process = _get_training_process()
    _executor.submit(load_classifier)
    for language in Language:
        _executor.submit(load_content, language)
    try:
        yield
    finally:
        process.kill()
        process.wait()


async def classify_message(text: str, language: Language) -> ClassifiedMessage:
    return await asyncio.get_running_loop().run_in_executor(
        _executor, lambda: load_classifier().classify_message(text, language)
    )
