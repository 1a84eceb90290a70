"""The headers that sites use for each import field."""

import re
from collections.abc import Iterable

from flyday.imports.schemas import ImportField

# Each list is in order of preference, for a file that has both Mobile and Phone.
HEADERS_BY_FIELD: dict[ImportField, list[str]] = {
    "name": [
        *("name", "full name", "employee name", "worker name", "staff name", "member name"),
        *("crew member", "team member", "employee", "worker", "person", "personnel"),
    ],
    "firstName": ["first name", "given name", "given names", "forename", "first"],
    "lastName": ["last name", "surname", "family name", "last"],
    "phone": [
        *("whatsapp", "mobile", "mobile phone", "mob", "cell", "cell phone", "personal mobile"),
        *("work mobile", "phone", "contact phone", "telephone", "ph", "tel", "contact"),
    ],
    "role": [
        *("role", "position", "job title", "position title", "job role", "trade", "occupation"),
        *("classification", "designation", "job"),
    ],
    "crew": [
        *("crew", "crew name", "team", "team name", "panel", "work group", "shift crew"),
        *("group", "department", "dept"),
    ],
    "parent": [
        *("parent", "reports to", "reporting to", "supervisor", "supervisor name"),
        *("line manager", "manager", "team leader", "leading hand"),
    ],
    "tickets": [
        *("required tickets", "tickets required", "tickets", "competencies", "qualifications"),
        *("licences", "licenses", "certifications"),
    ],
    "swing": ["swing", "swing pattern", "roster pattern", "pattern", "rotation", "roster"],
    "firstDay": [
        *("first day", "first day on shift", "first day on", "first shift", "swing start"),
        *("swing start date", "roster start", "roster start date", "anchor date"),
    ],
}

# Drops what varies between "Mobile No.", "Mobile (required)" and "mobile_number".
IGNORED_HEADER_TEXT_PATTERN = re.compile(r"\([^()]*\)|[\W_]")
PHONE_SUFFIXES = ("", "number", "no", "num")


def get_header_key(header: str) -> str:
    return IGNORED_HEADER_TEXT_PATTERN.sub("", header.casefold())


# In order of preference within each field.
FIELDS_BY_HEADER_KEY: dict[str, ImportField] = {
    get_header_key(header + suffix): field
    for field, headers in HEADERS_BY_FIELD.items()
    for header in headers
    for suffix in (PHONE_SUFFIXES if field == "phone" else ("",))
}


def find_field_columns(headers: list[str]) -> dict[ImportField, int]:
    """Return the column index of the most preferred header of each field."""
    header_keys = [get_header_key(header) for header in headers]
    column_indexes: dict[ImportField, int] = {}
    for header_key, field in FIELDS_BY_HEADER_KEY.items():
        if header_key in header_keys:
            column_indexes.setdefault(field, header_keys.index(header_key))
    return column_indexes


def count_known_headers(cells: list[str]) -> int:
    return len(find_field_columns(cells))


def get_best_header_count(rows: Iterable[list[str]]) -> int:
    return max(map(count_known_headers, rows), default=0)
