"""Routes that return a file."""

import re
from collections.abc import Callable
from io import BytesIO
from typing import Any

from apiflask import APIBlueprint
from apiflask.schemas import FileSchema
from flask import Response, send_file

PDF_MEDIA_TYPE = "application/pdf"
CSV_MEDIA_TYPE = "text/csv"
# Room for the multipart boundaries and headers around an uploaded file.
MULTIPART_OVERHEAD_BYTES = 64 * 1024


def declare_file_output(blueprint: APIBlueprint, media_type: str) -> Callable[[Any], Any]:
    return blueprint.output(FileSchema(type="string", format="binary"), content_type=media_type)


def send_attachment(content: bytes, media_type: str, title: str, extension: str) -> Response:
    """Respond with a download whose file name is made from the words of `title`."""
    file_stem = "-".join(re.findall(r"\w+", title))[:80] or "belltower"
    response = send_file(
        BytesIO(content), media_type, as_attachment=True, download_name=f"{file_stem}.{extension}"
    )
    response.headers["Cache-Control"] = "no-store"
    return response
