"""Validation and re-encoding of uploaded images."""

import subprocess
import sys
import threading
from dataclasses import dataclass
from io import BytesIO

from belltower.documents.errors import EXIT_TOO_MANY_PIXELS, EXIT_UNREADABLE, ImageError

MAX_IMAGE_BYTES = 10 * 1024 * 1024
CONVERSION_TIMEOUT_SECONDS = 12

_conversion_lock = threading.Lock()


@dataclass(frozen=True)
class ProcessedImage:
    content: bytes
    media_type: str
    width: int
    height: int


def process_image(content: bytes, max_side_pixels: int) -> ProcessedImage:
    """Return a JPEG, PNG or WebP upright, in sRGB, without metadata and never enlarged.

    The result is a PNG if the input is one or has transparency, otherwise a JPEG.
    Raises ImageError if `content` is unreadable or over a limit.
    """
    # Imported on first use, to keep Pillow out of an idle worker's memory.
    from PIL import Image

    from belltower.documents import image_converter

    if len(content) > MAX_IMAGE_BYTES:
        raise ImageError("file_too_large", "This image is larger than 10 MB. Choose a smaller one.")
    # Decoding 50 megapixels takes hundreds of megabytes and seconds of CPU. One child process at
    # a time keeps both out of the server's worker.
    command = [sys.executable, "-m", image_converter.__name__, str(max_side_pixels)]
    try:
        with _conversion_lock:
            result = subprocess.run(
                command,
                input=content,
                capture_output=True,
                timeout=CONVERSION_TIMEOUT_SECONDS,
                check=False,
            )
    except subprocess.TimeoutExpired as cause:
        raise ImageError(
            "image_timeout", "This image took too long to prepare. Choose a smaller one."
        ) from cause
    _check_exit_status(result)
    with Image.open(BytesIO(result.stdout)) as image:
        return ProcessedImage(result.stdout, Image.MIME[str(image.format)], *image.size)


def _check_exit_status(result: subprocess.CompletedProcess[bytes]) -> None:
    if result.returncode == EXIT_TOO_MANY_PIXELS:
        raise ImageError(
            "too_many_pixels", "This image has more than 50 megapixels. Choose a smaller one."
        )
    if result.returncode == EXIT_UNREADABLE:
        raise ImageError(
            "unreadable_image", "We couldn't open this image. Choose a JPEG, PNG or WebP file."
        )
    if result.returncode:
        raise RuntimeError(
            f"image_converter failed with returncode={result.returncode} stderr={result.stderr!r}"
        )
