from datetime import timedelta

from sqlalchemy import select
from werkzeug.datastructures import FileStorage

from belltower.database import db_session, get_scoped_school_id
from belltower.errors import ConflictError, InvalidInputError
from belltower.models.campus_plan import CampusPlan
from belltower.schemas.campus_plan import CampusPlanDetail, PlanBounds, PlanBoundsInput, PlanImage
from belltower.services.administration.school_locks import lock_school
from belltower.services.images import delete_unused_image, store_image
from belltower.services.rate_limits import RateLimit, enforce_rate_limit

# A phone decodes the whole overlay, which takes 26 MB at this size.
MAX_PLAN_SIDE_PIXELS = 2560
MAX_PLAN_SPAN_DEGREES = 0.1
PLAN_UPLOAD_LIMIT = RateLimit("campus_plan_upload", 60, timedelta(hours=1))


def get_campus_plan() -> CampusPlanDetail:
    plan = _find_plan()
    if plan is None:
        return CampusPlanDetail()
    return CampusPlanDetail(
        image=PlanImage.model_validate(plan.image),
        bounds=None if plan.north is None else PlanBounds.model_validate(plan),
    )


def replace_plan_image(upload: FileStorage) -> CampusPlanDetail:
    """Store the school's plan. A new version of the image keeps the bounds."""
    enforce_rate_limit(PLAN_UPLOAD_LIMIT, get_scoped_school_id())
    image = store_image(upload, MAX_PLAN_SIDE_PIXELS)
    lock_school()
    plan = _find_plan() or CampusPlan()
    previous_image_id = plan.image_id
    plan.image = image
    db_session.add(plan)
    delete_unused_image(previous_image_id)
    return get_campus_plan()


def set_plan_bounds(bounds: PlanBoundsInput) -> CampusPlanDetail:
    _require_campus_sized_bounds(bounds)
    lock_school()
    plan = _find_plan()
    if plan is None:
        raise ConflictError("plan_image_missing", "bounds need an uploaded plan image")
    plan.north, plan.south = bounds.north, bounds.south
    plan.east, plan.west = bounds.east, bounds.west
    return get_campus_plan()


def delete_campus_plan() -> None:
    lock_school()
    if plan := _find_plan():
        db_session.delete(plan)
        delete_unused_image(plan.image_id)


def _find_plan() -> CampusPlan | None:
    return db_session.scalar(select(CampusPlan))


def _require_campus_sized_bounds(bounds: PlanBoundsInput) -> None:
    limit_text = f"by at most {MAX_PLAN_SPAN_DEGREES} degrees"
    if not 0 < bounds.north - bounds.south <= MAX_PLAN_SPAN_DEGREES:
        raise InvalidInputError({"south": f"must be below north={bounds.north}, {limit_text}"})
    if not 0 < bounds.east - bounds.west <= MAX_PLAN_SPAN_DEGREES:
        raise InvalidInputError({"east": f"must be above west={bounds.west}, {limit_text}"})
