from flyday.errors import ApiError


class UnreadableFileError(ApiError):
    """message names the cause and the fix."""

    def __init__(self, message: str) -> None:
        super().__init__(422, "unreadable_file", message)


class FileLimitError(ApiError):
    """message names the limit and the fix."""

    def __init__(self, message: str) -> None:
        super().__init__(413, "too_large", message)


class CellError(ValueError):
    """An invalid cell. The message is shown to the user as an error of the cell's row."""
