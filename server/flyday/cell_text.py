"""The text of spreadsheet cells, as imports read it and as exports must write it."""

import re
import unicodedata

MAX_EXCERPT_LENGTH = 40
NO_VALUE_WORDS = {"", "-", "–", "—", "n/a", "#n/a", "na", "nil", "none", "null"}

# The zero-width joiners, U+200C and U+200D, are absent because some scripts spell names with them.
INVISIBLE_CHARACTER_PATTERN = re.compile(
    r"[\x00-\x08\x0e-\x1f\x7f\xad\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ud800-\udfff\ufeff]"
)
SPECIAL_WHITESPACE_PATTERN = re.compile(r" ?[^\S ]\s*")


def clean_text(text: str) -> str:
    """Remove invisible characters, turn line breaks into spaces and compose accents."""
    if text.isascii() and text.isprintable():
        return text.strip()
    visible_text = INVISIBLE_CHARACTER_PATTERN.sub("", text)
    return unicodedata.normalize("NFC", SPECIAL_WHITESPACE_PATTERN.sub(" ", visible_text)).strip()


def is_blank(text: str) -> bool:
    """Return whether an optional cell is empty or holds a placeholder such as N/A."""
    return text.casefold() in NO_VALUE_WORDS


def get_match_key(text: str) -> str:
    """Return a key that is equal for texts that differ only in case, spacing or apostrophe."""
    return " ".join(text.casefold().replace("’", "'").split())


def get_excerpt(text: str) -> str:
    return text if len(text) <= MAX_EXCERPT_LENGTH else f"{text[: MAX_EXCERPT_LENGTH - 1]}…"


def quote_text(text: str) -> str:
    return f"“{get_excerpt(text)}”"
