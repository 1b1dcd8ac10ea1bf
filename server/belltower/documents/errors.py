"""Refusals whose cause the user can correct."""

# The exit statuses with which the image converter reports the cause of an ImageError.
EXIT_UNREADABLE = 3
EXIT_TOO_MANY_PIXELS = 4


class DocumentError(Exception):
    """`code` identifies the cause; `user_message` is shown to the user unchanged."""

    def __init__(self, code: str, user_message: str) -> None:
        super().__init__(f"code={code} user_message={user_message!r}")
        self.code = code
        self.user_message = user_message


class SpreadsheetError(DocumentError):
    """A spreadsheet is unreadable, ambiguous or over a limit."""


class ImageError(DocumentError):
    """An image is unreadable or over a limit."""


class DocumentLimitError(DocumentError):
    """A PDF was requested for more items than its limit."""
