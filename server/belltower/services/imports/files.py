from collections.abc import Sequence
from datetime import timedelta

from belltower.database import release_connection
from belltower.documents.spreadsheets.columns import Column
from belltower.documents.spreadsheets.reader import SpreadsheetRow, read_spreadsheet
from belltower.models.user import User
from belltower.services.rate_limits import RateLimit, enforce_rate_limit

# Previews count too, since parsing is most of the cost.
IMPORT_LIMIT = RateLimit("import", 60, timedelta(minutes=10))


def read_import_file(
    admin: User, content: bytes, columns: Sequence[Column]
) -> list[SpreadsheetRow]:
    """Parse an upload without a database connection. Call it before the first write or row lock."""
    enforce_rate_limit(IMPORT_LIMIT, admin.id)
    release_connection()
    return read_spreadsheet(content, columns)
