"""Bounds the work that an xlsx archive can cause, before openpyxl parses it."""

from io import BytesIO
from zipfile import ZIP_DEFLATED, ZIP_STORED, BadZipFile, ZipFile, ZipInfo

from flyday.cooperation import CooperativeBuffer, iterate_cooperatively
from flyday.imports.errors import FileLimitError
from flyday.imports.limits import MAX_UNZIPPED_BYTES
from flyday.request_guards import MEGABYTE

# A little over 2,000 rows by 200 columns. A cell takes up to 3 XML elements.
MAX_PART_CELL_COUNT = 420_000
MAX_CELL_PART_ELEMENT_COUNT = 3 * MAX_PART_CELL_COUNT
# openpyxl builds an object per element of the other parts, such as the styles.
MAX_OTHER_PART_ELEMENT_COUNT = 150_000
CELL_PART_PREFIXES = ("xl/worksheets/sheet", "xl/sharedStrings", "xl/calcChain", "xl/pivotCache")
SIZE_FIX = "Copy just the crew list into a new workbook and import that."


def is_part_oversized(part_name: str, part: bytes) -> bool:
    element_count = part.count(b"<") - part.count(b"</")
    if not part_name.startswith(CELL_PART_PREFIXES):
        return element_count > MAX_OTHER_PART_ELEMENT_COUNT
    return element_count > MAX_CELL_PART_ELEMENT_COUNT or part.count(b"<c") > MAX_PART_CELL_COUNT


def read_part(archive: ZipFile, entry: ZipInfo) -> bytes:
    # zipfile bounds its output only for these methods, and only when read is given a size.
    if entry.compress_type not in (ZIP_STORED, ZIP_DEFLATED):
        raise BadZipFile(f"{entry.filename} has unsupported compress_type={entry.compress_type}")
    with archive.open(entry) as part_file:
        part = part_file.read(entry.file_size)
    if is_part_oversized(entry.filename, part):
        raise FileLimitError(f"This workbook has too many cells or styles to read. {SIZE_FIX}")
    return part


def decompress_archive(content: bytes) -> CooperativeBuffer:
    """Return an uncompressed copy of the archive, in which no entry can understate its size."""
    output = CooperativeBuffer()
    with ZipFile(BytesIO(content)) as archive, ZipFile(output, "w", ZIP_STORED) as output_archive:
        if sum(entry.file_size for entry in archive.infolist()) > MAX_UNZIPPED_BYTES:
            raise FileLimitError(
                f"This workbook unzips to more than {MAX_UNZIPPED_BYTES // MEGABYTE} MB, "
                f"which is the limit. {SIZE_FIX}"
            )
        for entry in iterate_cooperatively(archive.infolist()):
            output_archive.writestr(entry.filename, read_part(archive, entry))
    return output
