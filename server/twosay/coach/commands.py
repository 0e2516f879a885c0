import codecs
import sys

import typer
from pydantic import ValidationError

from twosay.coach.classification.worker import load_classifier
from twosay.coach.labels import SafetyCategory
from twosay.error_handlers import convert_validation_errors
from twosay.localization import Language
from twosay.schemas import Schema


class ClassificationInput(Schema):
    text: str
    language: Language


class ClassificationOutput(Schema):
    safety_category: SafetyCategory
    topic_ids: list[str]


def classify_messages() -> None:
    """Print {safetyCategory, topicIds} for each JSON line of {text, language} on standard input."""
    for line_number, line in enumerate(sys.stdin.buffer, start=1):
        if line.isspace():
            continue
        try:
            row = ClassificationInput.model_validate_json(line.removeprefix(codecs.BOM_UTF8))
        except ValidationError as error:
            typer.echo(f"Line {line_number}: {convert_validation_errors(error.errors())}", err=True)
            raise typer.Exit(2) from None
        message = load_classifier().classify_message(row.text, row.language)
        output = ClassificationOutput(
            safety_category=message.safety.category, topic_ids=message.best_topic_ids
        )
        typer.echo(output.model_dump_json())
