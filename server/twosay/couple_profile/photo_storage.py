import asyncio
import os
import shutil
from collections.abc import Mapping
from contextlib import suppress
from dataclasses import dataclass
from pathlib import Path
from uuid import UUID

DELETION_MARKER_NAME = "deletion-marker"
UUID_GLOB = "-".join("[0-9a-f]" * length for length in (8, 4, 4, 4, 12))


@dataclass(frozen=True)
class PhotoStorage:
    """Each couple has a subdirectory, so an unlink also removes files of uncommitted uploads."""

    directory: Path

    async def read_photo(self, couple_id: UUID, photo_id: UUID) -> bytes | None:
        """Returns None if the file is missing, as after a concurrent replacement."""
        try:
            return await asyncio.to_thread(self._get_path(couple_id, photo_id).read_bytes)
        except FileNotFoundError:
            return None

    async def write_photo(self, couple_id: UUID, photo_id: UUID, content: bytes) -> None:
        await asyncio.to_thread(_write_file, self._get_path(couple_id, photo_id), content)

    async def delete_photo(self, couple_id: UUID, photo_id: UUID) -> None:
        await asyncio.to_thread(self._get_path(couple_id, photo_id).unlink, missing_ok=True)

    async def delete_couple_photos(self, couple_id: UUID) -> None:
        with suppress(FileNotFoundError):
            await asyncio.to_thread(shutil.rmtree, self.directory / str(couple_id))

    async def write_deletion_marker(self, couple_id: UUID) -> None:
        """Lets the cleanup job delete the couple's directory once the couple is gone."""
        # Most couples have no directory, and a full disk must not prevent an unlink.
        with suppress(OSError):
            await asyncio.to_thread(self._get_marker_path(couple_id).touch)

    async def has_deletion_marker(self, couple_id: UUID) -> bool:
        return await asyncio.to_thread(self._get_marker_path(couple_id).exists)

    async def find_couples_with_other_files(self, photo_ids: Mapping[UUID, UUID]) -> list[UUID]:
        """`photo_ids` holds the current photo by couple id."""

        def scan_directory() -> list[UUID]:
            couple_ids = [UUID(path.name) for path in self.directory.glob(UUID_GLOB)]
            return [
                couple_id
                for couple_id in couple_ids
                if self._list_other_files(couple_id, photo_ids.get(couple_id))
            ]

        return await asyncio.to_thread(scan_directory)

    async def delete_other_files(self, couple_id: UUID, photo_id: UUID | None) -> None:
        for path in await asyncio.to_thread(self._list_other_files, couple_id, photo_id):
            await asyncio.to_thread(path.unlink, missing_ok=True)

    def _list_other_files(self, couple_id: UUID, photo_id: UUID | None) -> list[Path]:
        photo_path = self._get_path(couple_id, photo_id) if photo_id else None
        return [path for path in (self.directory / str(couple_id)).glob("*") if path != photo_path]

    def _get_marker_path(self, couple_id: UUID) -> Path:
        return self.directory / str(couple_id) / DELETION_MARKER_NAME

    def _get_path(self, couple_id: UUID, photo_id: UUID) -> Path:
        return self.directory / str(couple_id) / f"{photo_id}.jpg"


def _write_file(path: Path, content: bytes) -> None:
    path.parent.mkdir(mode=0o700, parents=True, exist_ok=True)
    with path.open("wb") as file:
        file.write(content)
        # The content must be on disk before the commit that refers to it.
        file.flush()
        os.fsync(file.fileno())
