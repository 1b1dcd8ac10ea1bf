"""Filled shapes for certificate ornaments. Lengths are in points."""

import math
from collections.abc import Sequence

from reportlab.pdfgen.canvas import Canvas

Point = tuple[float, float]


def fill_polygon(canvas: Canvas, points: Sequence[Point], color: str) -> None:
    path = canvas.beginPath()
    path.moveTo(*points[0])
    for point in points[1:]:
        path.lineTo(*point)
    path.close()
    canvas.setFillColor(color)
    canvas.drawPath(path, stroke=0, fill=1)


def fill_circle(canvas: Canvas, center: Point, radius: float, color: str) -> None:
    canvas.setFillColor(color)
    canvas.circle(*center, radius, stroke=0, fill=1)


def build_star(
    center: Point, outer_radius: float, inner_radius: float, tip_count: int
) -> list[Point]:
    points = []
    for index in range(2 * tip_count):
        radius = inner_radius if index % 2 else outer_radius
        angle = math.pi * index / tip_count
        points.append((center[0] + radius * math.sin(angle), center[1] + radius * math.cos(angle)))
    return points


def fill_ribbons(canvas: Canvas, center: Point, color: str) -> None:
    """Draw the two tails that hang from a seal at `center`."""
    tail = ((2, -10), (24, -2), (42, -52), (28, -48), (20, -61))
    for side in (-1, 1):
        fill_polygon(canvas, [(center[0] + side * x, center[1] + y) for x, y in tail], color)
