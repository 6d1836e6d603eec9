from gatecue.errors import ErrorCode


class SpreadsheetError(Exception):
    """The file as a whole cannot be imported."""

    def __init__(self, code: ErrorCode) -> None:
        super().__init__(code.value)
        self.code = code
