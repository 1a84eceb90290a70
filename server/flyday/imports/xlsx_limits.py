"""Bounds the time and memory that openpyxl can spend on one XML part of a workbook."""

from xml.parsers.expat import ExpatError, ParserCreate

from flyday.cooperation import CooperativeBuffer
from flyday.imports.errors import FileLimitError

# A little over 2,000 rows by 200 columns. A cell takes up to 3 XML elements.
MAX_VALUE_COUNT = 420_000
MAX_STREAMED_ELEMENT_COUNT = 3 * MAX_VALUE_COUNT
# openpyxl frees a row or a shared string once it has read it, and retains every other element.
MAX_RETAINED_ELEMENT_COUNT = 150_000
STREAMED_PART_PREFIXES = ("xl/worksheets/sheet", "xl/sharedStrings")
FREED_TAGS = ("row", "si")
VALUE_TAGS = ("c", "si")
CHUNK_BYTES = 16 * 1024
SIZE_FIX = "Copy just the crew list into a new workbook and import that."


def create_element_limit_error() -> FileLimitError:
    return FileLimitError(f"This workbook has too many cells or styles to read. {SIZE_FIX}")


def remove_namespace_prefix(tag: str) -> str:
    return tag.rpartition(":")[2]


class ElementCounter:
    """Expat handlers that raise FileLimitError at the first element past a limit."""

    def __init__(self) -> None:
        self.element_count = 0
        self.value_count = 0
        self.retained_count = 0
        # retained_count at the start of each open element.
        self.earlier_retained_counts: list[int] = []

    def handle_start_tag(self, tag: str, _attributes: object) -> None:
        self.earlier_retained_counts.append(self.retained_count)
        self.element_count += 1
        self.retained_count += 1
        if remove_namespace_prefix(tag) in VALUE_TAGS:
            self.value_count += 1
        if (
            self.element_count > MAX_STREAMED_ELEMENT_COUNT
            or self.value_count > MAX_VALUE_COUNT
            or self.retained_count > MAX_RETAINED_ELEMENT_COUNT
        ):
            raise create_element_limit_error()

    def handle_end_tag(self, tag: str) -> None:
        earlier_retained_count = self.earlier_retained_counts.pop()
        if remove_namespace_prefix(tag) in FREED_TAGS:
            self.retained_count = earlier_retained_count


def refuse_doctype(*_: object) -> None:
    raise ExpatError("An xlsx part must not have a DOCTYPE, which can declare entities")


def is_part_small(part: bytes) -> bool:
    """Return whether part is within every limit, without parsing it."""
    return part.count(b"<") - part.count(b"</") <= MAX_RETAINED_ELEMENT_COUNT


def validate_large_part(part_name: str, part: bytes) -> None:
    if not part_name.startswith(STREAMED_PART_PREFIXES):
        raise create_element_limit_error()
    counter, parser, buffer = ElementCounter(), ParserCreate(), CooperativeBuffer(part)
    parser.StartDoctypeDeclHandler = refuse_doctype
    parser.StartElementHandler = counter.handle_start_tag
    parser.EndElementHandler = counter.handle_end_tag
    while chunk := buffer.read(CHUNK_BYTES):
        parser.Parse(chunk)
