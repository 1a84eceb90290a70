"""Bounds the work that an xlsx archive can cause, before openpyxl parses it."""

import re
from io import BytesIO
from zipfile import ZIP_DEFLATED, ZIP_STORED, BadZipFile, ZipFile, ZipInfo

from flyday.cooperation import CooperativeBuffer, iterate_cooperatively
from flyday.imports.errors import FileLimitError
from flyday.imports.limits import MAX_UNZIPPED_BYTES
from flyday.imports.xlsx_limits import (
    SIZE_FIX,
    is_part_small,
    validate_large_part,
    validate_small_part,
)
from flyday.request_guards import MEGABYTE

# These can be large, and reading cell values does not need them.
UNUSED_PART_PREFIXES = ("xl/calcChain", "xl/pivotCache", "xl/media")
# openpyxl reads a plain string value in about half the time of an inline string.
INLINE_STRING_PATTERN = re.compile(rb't="inlineStr"><is><t>([^<]*)</t></is>')


def read_part(archive: ZipFile, entry: ZipInfo) -> bytes:
    # zipfile bounds its output only for these methods, and only when read is given a size.
    if entry.compress_type not in (ZIP_STORED, ZIP_DEFLATED):
        raise BadZipFile(f"{entry.filename} has unsupported compress_type={entry.compress_type}")
    with archive.open(entry) as part_file:
        part = part_file.read(entry.file_size)
    if is_part_small(part):
        validate_small_part(part)
        return INLINE_STRING_PATTERN.sub(lambda match: b't="str"><v>%b</v>' % match[1], part)
    validate_large_part(entry.filename, part)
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
            # openpyxl skips an empty picture on a chart sheet, but fails on a missing one.
            is_unused = entry.filename.startswith(UNUSED_PART_PREFIXES)
            output_archive.writestr(entry.filename, b"" if is_unused else read_part(archive, entry))
    return output
