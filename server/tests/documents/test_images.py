from io import BytesIO

import pytest
from PIL import ExifTags, Image, ImageCms

from belltower.documents.errors import ImageError
from belltower.documents.images import MAX_IMAGE_BYTES, process_image


def encode_image(image, image_format, **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def decode_processed_image(content):
    return Image.open(BytesIO(process_image(content, 100).content))


@pytest.mark.parametrize(
    ("image_format", "media_type"),
    [("JPEG", "image/jpeg"), ("PNG", "image/png"), ("WEBP", "image/jpeg")],
)
def test_large_image_is_resized_to_the_maximum(image_format, media_type):
    result = process_image(encode_image(Image.new("RGB", (800, 400)), image_format), 100)

    assert (result.media_type, result.width, result.height) == (media_type, 100, 50)


def test_small_image_is_not_enlarged():
    assert decode_processed_image(encode_image(Image.new("RGB", (8, 4)), "PNG")).size == (8, 4)


def test_photo_is_rotated_by_its_exif_orientation():
    image = Image.new("L", (400, 200))
    image.paste(255, (0, 0, 200, 200))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    result = decode_processed_image(encode_image(image, "JPEG", exif=exif)).convert("L")

    assert result.size == (50, 100)
    assert (result.getpixel((25, 10)), result.getpixel((25, 90))) == (255, 0)


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
def test_metadata_is_stripped(image_format):
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSMapDatum: "secret"}
    profile = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()
    metadata = {"exif": exif, "comment": "secret", "xmp": b"secret", "icc_profile": profile}

    result = decode_processed_image(
        encode_image(Image.new("RGB", (8, 8)), image_format, **metadata)
    )

    assert [key for key in result.info if not key.startswith("jfif")] == []


def test_transparency_is_kept():
    content = encode_image(Image.new("RGBA", (8, 8), (0, 0, 0, 0)), "WEBP")

    assert decode_processed_image(content).getpixel((0, 0))[3] == 0


def test_16_bit_grayscale_keeps_its_brightness():
    content = encode_image(Image.new("I;16", (8, 8), 0x8000), "PNG")

    assert decode_processed_image(content).getpixel((0, 0)) == (128, 128, 128)


def test_file_over_the_size_limit_is_refused():
    with pytest.raises(ImageError, match="file_too_large"):
        process_image(bytes(MAX_IMAGE_BYTES + 1), 100)


def test_image_over_the_pixel_limit_is_refused_from_its_header():
    header = encode_image(Image.new("1", (10_000, 5_001)), "PNG")[:100]

    with pytest.raises(ImageError, match="too_many_pixels"):
        process_image(header, 100)


@pytest.mark.parametrize(
    "content",
    [
        b"",
        encode_image(Image.new("P", (8, 8)), "GIF"),
        encode_image(Image.linear_gradient("L"), "JPEG")[:600],
    ],
    ids=["empty", "gif", "truncated"],
)
def test_unreadable_image_is_refused(content):
    with pytest.raises(ImageError, match="unreadable_image"):
        process_image(content, 100)
