from flyday.request_guards import MEGABYTE

MAX_IMPORT_ROW_COUNT = 2000
MAX_IMPORT_COLUMN_COUNT = 200
MAX_FILE_BYTES = 5 * MEGABYTE
MAX_UNZIPPED_BYTES = 50 * MEGABYTE
MAX_SWING_LABEL_COUNT = 50
# A sheet can declare a million empty rows, so reading stops here and the preview says so.
MAX_SCANNED_ROW_NUMBER = 20_000
# The number of non-empty rows that are searched for the header.
HEADER_SEARCH_ROW_COUNT = 30
# Longer text is cut here. No mapped field accepts a cell of this length.
MAX_CELL_LENGTH = 2000
