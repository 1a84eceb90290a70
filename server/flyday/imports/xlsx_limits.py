"""Bounds the time and memory that openpyxl can spend on one XML part of a workbook."""

from collections.abc import Container
from contextlib import suppress
from xml.parsers.expat import ExpatError, ParserCreate, XMLParserType

from flyday.cooperation import CooperativeBuffer
from flyday.imports.errors import FileLimitError
from flyday.imports.limits import MAX_SCANNED_ROW_NUMBER
from flyday.request_guards import MEGABYTE

# A little over 2,000 rows by 200 columns. A cell takes up to 3 XML elements.
MAX_VALUE_COUNT = 420_000
MAX_STREAMED_ELEMENT_COUNT = 3 * MAX_VALUE_COUNT
# openpyxl frees a row or a shared string once it has read it, and retains every other element.
MAX_RETAINED_ELEMENT_COUNT = 150_000
# A cell has up to 3 attributes and a row about 10. openpyxl retains those of a row.
MAX_ATTRIBUTE_COUNT = 3 * MAX_VALUE_COUNT + 10 * MAX_SCANNED_ROW_NUMBER
MAX_UNPARSED_ATTRIBUTE_COUNT = 300_000
MAX_ATTRIBUTE_NAME_COUNT = 1000
# Expat builds all of a tag's attributes before it calls a handler.
MAX_TAG_BYTES = MEGABYTE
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

    def __init__(self, freed_tags: Container[str]) -> None:
        self.freed_tags = freed_tags
        self.attribute_count = 0
        self.attribute_names: set[str] = set()
        self.element_count = 0
        self.value_count = 0
        self.row_count = 0
        self.retained_count = 0
        # retained_count at the start of each open element.
        self.earlier_retained_counts: list[int] = []

    def handle_start_tag(self, tag: str, attributes: dict[str, str]) -> None:
        local_name = remove_namespace_prefix(tag)
        self.earlier_retained_counts.append(self.retained_count)
        self.element_count += 1
        self.retained_count += 1
        self.value_count += local_name in VALUE_TAGS
        self.row_count += local_name == "row"
        # Formatting a whole sheet gives attributes to a million rows, which are not read.
        if local_name != "row" or self.row_count <= MAX_SCANNED_ROW_NUMBER:
            self.attribute_count += len(attributes)
        self.attribute_names.update(attributes)
        if (
            self.element_count > MAX_STREAMED_ELEMENT_COUNT
            or self.value_count > MAX_VALUE_COUNT
            or self.retained_count > MAX_RETAINED_ELEMENT_COUNT
            or self.attribute_count > MAX_ATTRIBUTE_COUNT
            or len(self.attribute_names) > MAX_ATTRIBUTE_NAME_COUNT
        ):
            raise create_element_limit_error()

    def handle_end_tag(self, tag: str) -> None:
        earlier_retained_count = self.earlier_retained_counts.pop()
        if remove_namespace_prefix(tag) in self.freed_tags:
            self.retained_count = earlier_retained_count


def refuse_doctype(*_: object) -> None:
    raise ValueError("An xlsx part must not have a DOCTYPE, which can declare entities")


def create_parser() -> XMLParserType:
    """defusedxml would also refuse entities, but it makes openpyxl parse in Python."""
    parser = ParserCreate()
    parser.StartDoctypeDeclHandler = refuse_doctype
    return parser


def is_part_small(part: bytes) -> bool:
    """Return whether part is within every limit, without parsing it."""
    return (
        part.count(b"<") - part.count(b"</") <= MAX_RETAINED_ELEMENT_COUNT
        and part.count(b"=") <= MAX_UNPARSED_ATTRIBUTE_COUNT
    )


def validate_small_part(part: bytes) -> None:
    # A part need not be XML. If openpyxl reads a malformed one, it stops at the same error.
    with suppress(ExpatError):
        create_parser().Parse(part)


def validate_large_part(part_name: str, part: bytes) -> None:
    counter = ElementCounter(FREED_TAGS if part_name.startswith(STREAMED_PART_PREFIXES) else ())
    parser, buffer = create_parser(), CooperativeBuffer(part)
    parser.StartElementHandler = counter.handle_start_tag
    parser.EndElementHandler = counter.handle_end_tag
    while chunk := buffer.read(CHUNK_BYTES):
        parser.Parse(chunk)
        if buffer.tell() - parser.CurrentByteIndex > MAX_TAG_BYTES:
            raise create_element_limit_error()
