"""The child process of `process_image`: reads an image on stdin and writes one on stdout."""

import sys
from contextlib import suppress
from io import BytesIO

from PIL import Image, ImageCms, ImageOps

from belltower.documents.errors import EXIT_TOO_MANY_PIXELS, EXIT_UNREADABLE

MAX_PIXEL_COUNT = 50_000_000
INPUT_FORMATS = ("JPEG", "PNG", "WEBP")
JPEG_QUALITY = 85


def convert_image(content: bytes, max_side_pixels: int) -> bytes:
    """Raises DecompressionBombError, before decoding, for more than `MAX_PIXEL_COUNT` pixels."""
    image: Image.Image = Image.open(BytesIO(content), formats=INPUT_FORMATS)
    if image.width * image.height > MAX_PIXEL_COUNT:
        raise Image.DecompressionBombError(f"size={image.size} exceeds {MAX_PIXEL_COUNT} pixels")
    has_alpha = image.has_transparency_data
    output_format = "PNG" if has_alpha or image.format == "PNG" else "JPEG"
    output_mode = "RGBA" if has_alpha else "RGB"
    scale = min(1, max_side_pixels / max(image.size))
    # A JPEG can be decoded at a fraction of its size.
    image.draft(None, (max(1, round(image.width * scale)), max(1, round(image.height * scale))))
    if image.mode == "I;16":
        # `convert` clips 16-bit samples instead of scaling them.
        image = image.point(lambda sample: sample / 256).convert("L")
    if image.mode not in (output_mode, "CMYK"):
        image = image.convert(output_mode)
    image.thumbnail((max_side_pixels, max_side_pixels), Image.Resampling.LANCZOS)
    ImageOps.exif_transpose(image, in_place=True)
    image = _convert_to_srgb(image, output_mode)
    image.info.clear()
    output = BytesIO()
    image.save(output, output_format, quality=JPEG_QUALITY)
    return output.getvalue()


def _convert_to_srgb(image: Image.Image, mode: str) -> Image.Image:
    if profile := image.info.get("icc_profile"):
        # Viewers ignore a profile that is damaged or does not fit the pixels, and so does this.
        with suppress(ImageCms.PyCMSError):
            srgb = ImageCms.createProfile("sRGB")
            image = (
                ImageCms.profileToProfile(image, BytesIO(profile), srgb, outputMode=mode) or image
            )
    return image.convert(mode)


def main() -> None:
    max_side_pixels = int(sys.argv[1])
    try:
        sys.stdout.buffer.write(convert_image(sys.stdin.buffer.read(), max_side_pixels))
    except Image.DecompressionBombError:
        sys.exit(EXIT_TOO_MANY_PIXELS)
    except (OSError, SyntaxError, ValueError):
        sys.exit(EXIT_UNREADABLE)


if __name__ == "__main__":
    main()
