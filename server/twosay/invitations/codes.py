import re
from random import Random

from twosay.user_text import normalize_identifier

# I, L, O, 0 and 1 are omitted, because they are easily misread.
CODE_ALPHABET = "ABCDEFGHJKMNPQRSTUVWXYZ23456789"
CODE_LENGTH = 6


def generate_code(random: Random) -> str:
    return "".join(random.choice(CODE_ALPHABET) for _ in range(CODE_LENGTH))


def parse_code(text: str) -> str | None:
    """Returns the code in `text`, ignoring case and separators, or None if it is malformed."""
    code = re.sub(r"[\W_]", "", normalize_identifier(text)).upper()
    return code if len(code) == CODE_LENGTH and set(code) <= set(CODE_ALPHABET) else None
