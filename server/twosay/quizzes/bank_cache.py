"""Keeps the encoded bank in memory until the database reports another revision."""

import asyncio
import gzip
import hashlib
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select

from twosay.context import Context
from twosay.models.quiz import BankRevision
from twosay.quizzes.service import load_bank

_SELECT_REVISION = select(BankRevision.revision)


@dataclass(frozen=True)
class EncodedBank:
    entity_tag: str
    body: bytes
    gzip_body: bytes


# Holds one entry. Revisions are random, so an entry cannot be mistaken for another database's.
_banks_by_revision: dict[UUID, EncodedBank] = {}
# Without it, every request that arrives during a reload would start its own.
_reload_lock = asyncio.Lock()


async def get_encoded_bank(context: Context) -> EncodedBank:
    # The revision is read first: an edit between the two reads then causes a reload, not staleness.
    revision = (await context.execute_statement(_SELECT_REVISION)).scalar_one()
    async with _reload_lock:
        if revision not in _banks_by_revision:
            body = (await load_bank(context)).model_dump_json().encode()
            _banks_by_revision.clear()
            _banks_by_revision[revision] = EncodedBank(
                entity_tag=f'"{hashlib.sha256(body).hexdigest()[:32]}"',
                body=body,
                gzip_body=gzip.compress(body, mtime=0),
            )
        return _banks_by_revision[revision]
