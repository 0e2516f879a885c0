from collections.abc import Iterable, Sequence
from zlib import crc32

_CAPACITY = 2000


def _calculate_checksum(text: str) -> int:
    return crc32(text.encode())


class UsageHistory:
    """Tracks which texts a conversation has used. Updates `checksums` in place."""

    def __init__(self, checksums: list[int]) -> None:
        self._checksums = checksums

    def is_used(self, text: str) -> bool:
        return _calculate_checksum(text) in self._checksums

    def filter_unused(self, texts: Iterable[str]) -> list[str]:
        return [text for text in texts if not self.is_used(text)]

    def mark_used(self, text: str) -> None:
        checksum = _calculate_checksum(text)
        others = [other for other in self._checksums if other != checksum]
        self._checksums[:] = [*others, checksum][-_CAPACITY:]

    def take_least_recent(self, texts: Sequence[str]) -> str:
        """Mark and return the first unused of `texts`, or else the least recently used."""
        positions = {checksum: index for index, checksum in enumerate(self._checksums)}
        selected = min(texts, key=lambda text: positions.get(_calculate_checksum(text), -1))
        self.mark_used(selected)
        return selected
