"""The sample school's plan. Positions are metres east and south of the Main Courtyard."""

from werkzeug.datastructures import FileStorage

from belltower.schemas.campus_plan import PlanBoundsInput
from belltower.services.campus.campus_plan import replace_plan_image, set_plan_bounds
from dev.seed.plan_canvas import PlanCanvas, Point
from dev.seed.venues import BUILDING_COORDINATES, OUTDOOR_VENUES

METERS_PER_LATITUDE_DEGREE = 111_080
METERS_PER_LONGITUDE_DEGREE = 82_400
BOUNDS = PlanBoundsInput(north=42.3433, south=42.3362, east=-71.2057, west=-71.2143)
COORDINATES = BUILDING_COORDINATES | {name: (lat, lng) for name, lat, lng, _ in OUTDOOR_VENUES}

GROUND_COLOR = "#EDE9E2"
PATH_COLOR = "#F9F7F3"
WHITE_COLOR = "#FFFFFF"
WALL_COLOR = "#DAD5CA"
LABEL_COLOR = "#5B5968"
LAWN_COLOR = "#DDF0E2"
TREE_COLOR = "#C2E2CB"
LAWN_LABEL_COLOR = "#17603A"
WATER_COLOR = "#D3E6F7"
COURT_COLOR = "#DCDAF5"

LABEL_HEIGHT_METERS = 11
TREE_POSITIONS = (
    *((x, -168) for x in (-200, -168, -136, -104, -72, -40)),
    *((x, y) for x in (-208, 208) for y in (-90, -60, -30, 156, 186, 216)),
    *((x, 322) for x in (-200, -168, -136, -104, -72, -40)),
    *((side * x, y) for side in (-1, 1) for x, y in ((262, -120), (300, 50), (270, 240))),
    *((-190, -255), (-160, -275), (-55, -262), (60, -258), (92, -276), (180, -260)),
    *((-185, 400), (-160, 432), (-42, 440), (60, 440), (150, 392), (186, 420)),
)


def seed_campus_plan() -> None:
    left, top = _project_coordinate(BOUNDS.north, BOUNDS.west)
    right, bottom = _project_coordinate(BOUNDS.south, BOUNDS.east)
    canvas = PlanCanvas((left, top), (right - left, bottom - top), GROUND_COLOR)
    _draw_parkland(canvas)
    _draw_paths(canvas)
    _draw_buildings(canvas)
    _draw_playing_field(canvas)
    _draw_kitchen_garden(canvas)
    _draw_courts_and_car_park(canvas)
    replace_plan_image(FileStorage(canvas.encode_png()))
    set_plan_bounds(BOUNDS)


def _project_coordinate(lat: float, lng: float) -> Point:
    origin_lat, origin_lng = COORDINATES["Main Courtyard"]
    return (
        (lng - origin_lng) * METERS_PER_LONGITUDE_DEGREE,
        (origin_lat - lat) * METERS_PER_LATITUDE_DEGREE,
    )


def _draw_parkland(canvas: PlanCanvas) -> None:
    canvas.draw_box((0, 415), (440, 100), 36, LAWN_COLOR)
    canvas.draw_box((-95, 410), (84, 44), 21, WATER_COLOR)
    canvas.draw_box((-116, -152), (204, 60), 20, LAWN_COLOR)
    canvas.draw_label((-116, -140), "Front Lawn", 9, LAWN_LABEL_COLOR)
    for index, position in enumerate(TREE_POSITIONS):
        canvas.draw_circle(position, 7 + index % 3, TREE_COLOR)


def _draw_paths(canvas: PlanCanvas) -> None:
    canvas.draw_line((0, -215), (0, 500), 14, PATH_COLOR)
    for y, width in ((0, 14), (122, 11), (348, 9)):
        canvas.draw_line((-360, y), (360, y), width, PATH_COLOR)
    for y in (-61, 61, 183):
        canvas.draw_line((-40, y), (40, y), 7, PATH_COLOR)
    canvas.draw_line((-40, 268), (40, 268), 7, PATH_COLOR)
    canvas.draw_circle((0, 0), 28, PATH_COLOR)
    canvas.draw_circle((0, 0), 20, None, WALL_COLOR)
    canvas.draw_line((-360, -215), (360, -215), 26, WHITE_COLOR)
    canvas.draw_label((-110, -215), "Northfield Road", 10, LABEL_COLOR)


def _draw_buildings(canvas: PlanCanvas) -> None:
    for name, coordinate in BUILDING_COORDINATES.items():
        x, y = _project_coordinate(*coordinate)
        canvas.draw_box((x, y + 4), (132, 84), 8, WALL_COLOR)
        canvas.draw_box((x, y + 2), (132, 84), 8, WHITE_COLOR, WALL_COLOR)
        canvas.draw_label((x, y + 30), name, LABEL_HEIGHT_METERS, LABEL_COLOR)


def _draw_playing_field(canvas: PlanCanvas) -> None:
    x, y = _project_coordinate(*COORDINATES["North Playing Field"])
    canvas.draw_box((x, y + 2), (176, 94), 40, LAWN_COLOR)
    canvas.draw_box((x, y - 4), (112, 52), 2, None, WHITE_COLOR)
    canvas.draw_line((x, y - 30), (x, y + 22), 1, WHITE_COLOR)
    for offset in (-48, 48):
        canvas.draw_box((x + offset, y - 4), (16, 26), 0, None, WHITE_COLOR)
    canvas.draw_label((x, y + 34), "North Playing Field", LABEL_HEIGHT_METERS, LAWN_LABEL_COLOR)


def _draw_kitchen_garden(canvas: PlanCanvas) -> None:
    x, y = _project_coordinate(*COORDINATES["Kitchen Garden"])
    canvas.draw_box((x, y + 9), (132, 66), 12, LAWN_COLOR)
    for x_offset in (-41, 41):
        for y_offset in (-12, 0, 12):
            canvas.draw_box((x + x_offset, y + y_offset), (32, 7), 3, TREE_COLOR)
    canvas.draw_label((x, y + 30), "Kitchen Garden", LABEL_HEIGHT_METERS, LAWN_LABEL_COLOR)


def _draw_courts_and_car_park(canvas: PlanCanvas) -> None:
    canvas.draw_box((99, 270), (132, 66), 8, COURT_COLOR)
    for x in (59, 99, 139):
        canvas.draw_box((x, 263), (28, 36), 1, None, WHITE_COLOR)
        canvas.draw_line((x - 14, 263), (x + 14, 263), 1, WHITE_COLOR)
    canvas.draw_label((99, 292), "Tennis Courts", 9, LABEL_COLOR)
    canvas.draw_line((0, -152), (40, -152), 11, PATH_COLOR)
    canvas.draw_box((110, -152), (154, 60), 8, PATH_COLOR)
    for x in range(47, 180, 14):
        canvas.draw_line((x, -178), (x, -163), 1, WALL_COLOR)
        canvas.draw_line((x, -141), (x, -126), 1, WALL_COLOR)
    canvas.draw_label((110, -152), "Visitor Parking", 9, LABEL_COLOR)
