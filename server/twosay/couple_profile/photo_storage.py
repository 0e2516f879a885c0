import asyncio
import os
import shutil
from contextlib import suppress
from dataclasses import dataclass
from pathlib import Path
from uuid import UUID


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

    def _get_path(self, couple_id: UUID, photo_id: UUID) -> Path:
        return self.directory / str(couple_id) / f"{photo_id}.jpg"


def _write_file(path: Path, content: bytes) -> None:
    path.parent.mkdir(mode=0o700, parents=True, exist_ok=True)
    with path.open("wb") as file:
        file.write(content)
        # The content must be on disk before the commit that refers to it.
        file.flush()
        os.fsync(file.fileno())
