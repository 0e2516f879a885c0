"""Deletes the files that remain when the server stops between a commit and a file operation."""

from uuid import UUID

from sqlalchemy import select

from twosay.context import Context, open_context
from twosay.models.couple import Couple


async def delete_orphaned_photos(context: Context) -> None:
    rows = await context.db_session.execute(
        select(Couple.id, Couple.photo_id).where(Couple.photo_id.is_not(None))
    )
    photo_ids = {row.id: row.photo_id for row in rows}
    for couple_id in await context.runtime.photo_storage.find_couples_with_other_files(photo_ids):
        async with open_context(context.runtime) as couple_context:
            await _delete_orphaned_files(couple_context, couple_id)


async def _delete_orphaned_files(context: Context, couple_id: UUID) -> None:
    storage = context.runtime.photo_storage
    # The lock waits for an upload or an unlink that has written a file and not yet committed.
    couple = await context.db_session.get(Couple, couple_id, with_for_update={"key_share": True})
    if couple:
        await storage.delete_other_files(couple_id, couple.photo_id)
    # Without the marker, a server that is started on the wrong database would delete every photo.
    elif await storage.has_deletion_marker(couple_id):
        await storage.delete_couple_photos(couple_id)
