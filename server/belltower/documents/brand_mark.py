"""The bell-tower mark, with the geometry of assets/mark.svg."""

from collections.abc import Sequence
from itertools import pairwise

from reportlab.pdfgen.canvas import Canvas

Outline = Sequence[Sequence[tuple[float, float]]]

VIEW_BOX_SIZE = 96
# The right half of each outline, with x measured from the axis of symmetry and y from the top.
# After the starting point, a segment of one point is a line and one of three is a Bézier curve.
ROOF: Outline = (
    [(0, 3)],
    [(4, 15), (14, 24), (28, 29)],
    [(31, 30), (30.3, 34), (27, 34)],
    [(0, 34)],
)
ARCH: Outline = (
    [(0, 37.5)],
    [(24, 37.5)],
    [(24, 83)],
    [(16.5, 83)],
    [(16.5, 59.5)],
    [(16.5, 50.4), (9.1, 43), (0, 43)],
)
BELL: Outline = (
    [(0, 49)],
    [(1.1, 49), (2, 49.9), (2, 51.6)],
    [(6.4, 52.5), (9, 56.2), (9, 61)],
    [(9, 66), (10, 68), (12, 70.2)],
    [(12.8, 71.1), (12.2, 72.5), (11, 72.5)],
    [(0, 72.5)],
)
CLAPPER: Outline = ([(0, 74.5)], [(4, 74.5)], [(4, 76.7), (2.2, 78.5), (0, 78.5)])
BASE: Outline = ([(0, 86.5)], [(27, 86.5)], [(31, 86.5), (31, 92.5), (27, 92.5)], [(0, 92.5)])


def _mirror_outline(outline: Outline) -> Outline:
    """Return the segments of the left half, from the end of `outline` back to its start."""
    segments = [[previous[-1], *segment[:-1]] for previous, segment in pairwise(outline)]
    return [[(-x, y) for x, y in reversed(points)] for points in reversed(segments)]


def draw_brand_mark(
    canvas: Canvas, center_x: float, center_y: float, size: float, color: str
) -> None:
    path = canvas.beginPath()
    for outline in (ROOF, ARCH, BELL, CLAPPER, BASE):
        path.moveTo(*outline[0][0])
        for points in (*outline[1:], *_mirror_outline(outline)):
            coordinates = [coordinate for point in points for coordinate in point]
            if len(points) == 1:
                path.lineTo(*coordinates)
            else:
                path.curveTo(*coordinates)
        path.close()
    canvas.saveState()
    canvas.translate(center_x, center_y + size / 2)
    canvas.scale(size / VIEW_BOX_SIZE, -size / VIEW_BOX_SIZE)
    canvas.setFillColor(color)
    canvas.drawPath(path, stroke=0, fill=1)
    canvas.restoreState()
