from io import BytesIO
from pathlib import Path

from PIL import Image, ImageDraw, ImageFont

from belltower import documents

# Pillow draws without anti-aliasing, so the canvas is twice the size of the result.
PIXELS_PER_METER = 7
FONT_PATH = Path(documents.__file__).parent / "font_files" / "NotoSans_600SemiBold.ttf"

Point = tuple[float, float]
Size = tuple[float, float]


class PlanCanvas:
    """Draws in metres east and south of an origin."""

    def __init__(self, top_left: Point, size: Size, color: str) -> None:
        self._top_left = top_left
        width, height = (round(side * PIXELS_PER_METER) for side in size)
        self._image = Image.new("RGB", (width, height), color)
        self._draw = ImageDraw.Draw(self._image)

    def draw_box(
        self, center: Point, size: Size, radius: float, fill: str | None, outline: str | None = None
    ) -> None:
        (x, y), (width, height) = center, size
        start = self._convert_to_pixels((x - width / 2, y - height / 2))
        end = self._convert_to_pixels((x + width / 2, y + height / 2))
        radius_pixels = round(radius * PIXELS_PER_METER)
        self._draw.rounded_rectangle((start, end), radius_pixels, fill, outline, PIXELS_PER_METER)

    def draw_circle(
        self, center: Point, radius: float, fill: str | None, outline: str | None = None
    ) -> None:
        center_pixels = self._convert_to_pixels(center)
        self._draw.circle(center_pixels, radius * PIXELS_PER_METER, fill, outline, PIXELS_PER_METER)

    def draw_line(self, start: Point, end: Point, width: float, color: str) -> None:
        points = [self._convert_to_pixels(start), self._convert_to_pixels(end)]
        self._draw.line(points, color, round(width * PIXELS_PER_METER))

    def draw_label(self, center: Point, text: str, height: float, color: str) -> None:
        font = ImageFont.truetype(FONT_PATH, height * PIXELS_PER_METER)
        self._draw.text(self._convert_to_pixels(center), text, color, font, anchor="mm")

    def encode_png(self) -> BytesIO:
        content = BytesIO()
        self._image.reduce(2).save(content, "PNG", compress_level=1)
        content.seek(0)
        return content

    def _convert_to_pixels(self, point: Point) -> tuple[int, int]:
        left, top = self._top_left
        x, y = point
        return round((x - left) * PIXELS_PER_METER), round((y - top) * PIXELS_PER_METER)
