"""Merges the bundled question bank into the database, which is the source of truth.

A row whose values no longer match its `imported_hash` was edited there and is never overwritten.
"""

import hashlib
import json
from collections import Counter
from enum import StrEnum
from uuid import UUID, uuid5

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from twosay.localization import LocalizedText
from twosay.models.badge import Badge
from twosay.models.quiz import ImportedContent, Question, Quiz, Trait
from twosay.quizzes.content_files import Content, ContentEntry

# Ids derive from keys, so that an imported row has the same id in every database.
ID_NAMESPACE = UUID("6f1d3c1e-5a0b-4c47-9d53-2b8e7a4f90c2")

ColumnValues = dict[str, object]


class ImportOutcome(StrEnum):
    ADDED = "added"
    UPDATED = "updated"
    RETIRED = "retired"
    UNCHANGED = "unchanged"
    EDIT_KEPT = "kept as edited"


def derive_content_id(key: str) -> UUID:
    return uuid5(ID_NAMESPACE, key)


async def import_content(db_session: AsyncSession, content: Content) -> Counter[ImportOutcome]:
    await db_session.execute(select(func.pg_advisory_xact_lock(func.hashtext("import_content"))))

    traits = {trait.tag: _flatten_entry(trait) for trait in content.traits}
    counts = await _merge_rows(db_session, Trait, "tag", traits)

    badges = {
        badge.code: _flatten_entry(badge, id=derive_content_id(badge.code), position=position)
        for position, badge in enumerate(content.badges, start=1)
    }
    counts += await _merge_rows(db_session, Badge, "code", badges)

    quizzes = {
        quiz.slug: _flatten_entry(quiz, id=derive_content_id(quiz.slug), position=quiz.order)
        for quiz in content.quizzes
    }
    counts += await _merge_rows(db_session, Quiz, "slug", quizzes)

    quiz_rows = await db_session.execute(select(Quiz.slug, Quiz.id).where(Quiz.slug.in_(quizzes)))
    quiz_ids = {row.slug: row.id for row in quiz_rows}
    questions = {
        question.key: _flatten_entry(
            question,
            id=derive_content_id(question.key),
            quiz_id=quiz_ids[quiz.slug],
            is_custom=False,
            position=position,
        )
        for quiz in content.quizzes
        for position, question in enumerate(quiz.questions, start=1)
    }
    return counts + await _merge_rows(db_session, Question, "key", questions)


def _flatten_entry(entry: ContentEntry, **extra_values: object) -> ColumnValues:
    values: ColumnValues = {"is_retired": False, **extra_values}
    for field, value in entry:
        if isinstance(value, LocalizedText):
            values |= {f"{field}_{language}": text for language, text in value}
        else:
            values[field] = value
    return values


async def _merge_rows(
    db_session: AsyncSession,
    model: type[ImportedContent],
    key_column: str,
    values_by_key: dict[str, ColumnValues],
) -> Counter[ImportOutcome]:
    # The row locks keep an edit from committing between the comparison and the update.
    rows = await db_session.scalars(
        select(model).where(getattr(model, key_column).is_not(None)).with_for_update(key_share=True)
    )
    rows_by_key = {getattr(row, key_column): row for row in rows}
    counts = Counter(_merge_row(row, values_by_key.get(key)) for key, row in rows_by_key.items())
    for key, values in values_by_key.items():
        if key not in rows_by_key:
            row = model(id=values["id"]) if "id" in values else model()
            _write_values(row, values)
            db_session.add(row)
            counts[ImportOutcome.ADDED] += 1
    await db_session.flush()
    return counts


def _merge_row(row: ImportedContent, values: ColumnValues | None) -> ImportOutcome:
    """`values` is None if the files no longer contain the row."""
    previous_hash = row.imported_hash
    if previous_hash != _calculate_hash(row):
        return ImportOutcome.EDIT_KEPT
    _write_values(row, values or _read_values(row) | {"is_retired": True})
    if row.imported_hash == previous_hash:
        return ImportOutcome.UNCHANGED
    return ImportOutcome.UPDATED if values else ImportOutcome.RETIRED


def _read_values(row: ImportedContent) -> ColumnValues:
    names = set(row.__table__.columns.keys()) - {"id", "imported_hash"}
    return {name: getattr(row, name) for name in names}


def _write_values(row: ImportedContent, values: ColumnValues) -> None:
    for name in _read_values(row):
        setattr(row, name, values.get(name))
    row.imported_hash = _calculate_hash(row)


def _calculate_hash(row: ImportedContent) -> str:
    # Nulls are omitted, so that adding a nullable column does not mark every row as edited.
    values = {name: value for name, value in _read_values(row).items() if value is not None}
    return hashlib.sha256(json.dumps(values, sort_keys=True, default=str).encode()).hexdigest()
