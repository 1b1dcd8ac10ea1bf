from apiflask import APIBlueprint

from belltower.documents.images import MAX_IMAGE_BYTES
from belltower.models.enums import Feature
from belltower.schemas.campus_plan import CampusPlanDetail, PlanBoundsInput
from belltower.schemas.uploads import FileUpload
from belltower.services.campus import campus_plan
from belltower.web.access import Access, require_access
from belltower.web.files import MULTIPART_OVERHEAD_BYTES

MAX_BODY_BYTES = MAX_IMAGE_BYTES + MULTIPART_OVERHEAD_BYTES

blueprint = APIBlueprint("campus_plan", __name__)


@blueprint.get("/campus-plan")
@require_access(Access.MEMBER, feature=Feature.MAP)
@blueprint.output(CampusPlanDetail)
def get_campus_plan() -> CampusPlanDetail:
    return campus_plan.get_campus_plan()


@blueprint.put("/campus-plan/image")
@require_access(Access.ADMIN, feature=Feature.MAP, max_body_bytes=MAX_BODY_BYTES)
@blueprint.input(FileUpload, location="files", arg_name="upload")
@blueprint.output(CampusPlanDetail)
def replace_plan_image(upload: FileUpload) -> CampusPlanDetail:
    return campus_plan.replace_plan_image(upload.file)


@blueprint.put("/campus-plan/bounds")
@require_access(Access.ADMIN, feature=Feature.MAP)
@blueprint.input(PlanBoundsInput, arg_name="body")
@blueprint.output(CampusPlanDetail)
def set_plan_bounds(body: PlanBoundsInput) -> CampusPlanDetail:
    return campus_plan.set_plan_bounds(body)


@blueprint.delete("/campus-plan")
@require_access(Access.ADMIN, feature=Feature.MAP)
@blueprint.output({}, status_code=204)
def delete_campus_plan() -> None:
    campus_plan.delete_campus_plan()
