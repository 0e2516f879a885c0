from collections.abc import Callable, Mapping
from dataclasses import dataclass, field
from datetime import UTC, datetime
from random import Random, SystemRandom
from typing import Protocol

from twosay.models.subscription import Store
from twosay.subscriptions.verifier import PurchaseVerifier


@dataclass(frozen=True)
class PushMessage:
    device_token: str
    body: str
    data: dict[str, str]


class PushSender(Protocol):
    async def send(self, message: PushMessage) -> None: ...


def get_current_time() -> datetime:
    return datetime.now(UTC)


@dataclass(frozen=True, kw_only=True)
class Adapters:
    """Dependencies that an entry point or a test can replace. The defaults are production's."""

    clock: Callable[[], datetime] = get_current_time
    random: Random = field(default_factory=SystemRandom)
    push_sender: PushSender | None = None
    # None selects the verifiers of the stores that `Settings` configures.
    purchase_verifiers: Mapping[Store, PurchaseVerifier] | None = None
