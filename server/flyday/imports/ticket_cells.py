import re
from dataclasses import dataclass
from datetime import date
from functools import lru_cache

from flyday.cell_text import is_blank, quote_text
from flyday.imports.dates import parse_date
from flyday.imports.errors import CellError

NO_EXPIRY_TEXT = "no expiry"
HELD_WORDS = {"yes", "y", "true", "1", "✓", "✔", "held", NO_EXPIRY_TEXT}
NOT_HELD_WORDS = {"no", "n", "false", "0", "✗", "✘"}

# A name that contains a separator is written in double quotes, with its own quotes doubled.
TICKET_NAME_PATTERN = re.compile(r'\s*+(?:"((?:[^"]|"")++)"\s*+(?=[;,|]|$)|([^;,|]+))')


@dataclass(frozen=True)
class TicketCell:
    is_held: bool
    # False for a plain Yes, which must not erase an expiry date that the site has recorded.
    states_expiry: bool
    expiry_date: date | None = None


@lru_cache
def split_ticket_names(text: str) -> tuple[str, ...]:
    return tuple(
        quoted_name.replace('""', '"').strip() or plain_name.strip()
        for quoted_name, plain_name in TICKET_NAME_PATTERN.findall(text)
        if quoted_name.strip() or not is_blank(plain_name.strip())
    )


def parse_ticket_cell(text: str) -> TicketCell:
    """Parse a non-blank cell of a training matrix."""
    word = text.casefold()
    if word in HELD_WORDS or word in NOT_HELD_WORDS:
        return TicketCell(is_held=word in HELD_WORDS, states_expiry=word == NO_EXPIRY_TEXT)
    if not any(map(str.isdigit, text)):
        raise CellError(f"{quote_text(text)} isn't an expiry date, Yes or No.")
    return TicketCell(is_held=True, states_expiry=True, expiry_date=parse_date(text))


def is_ticket_cell(text: str) -> bool:
    try:
        parse_ticket_cell(text)
    except CellError:
        return False
    return True
