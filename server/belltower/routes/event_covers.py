from apiflask import APIBlueprint

from belltower.documents.images import MAX_IMAGE_BYTES
from belltower.schemas.event_editing import UploadedCover
from belltower.schemas.uploads import FileUpload
from belltower.services.events import event_covers
from belltower.web.access import Access, get_current_user, require_access
from belltower.web.files import MULTIPART_OVERHEAD_BYTES

MAX_BODY_BYTES = MAX_IMAGE_BYTES + MULTIPART_OVERHEAD_BYTES

blueprint = APIBlueprint("event_covers", __name__)


@blueprint.post("/event-covers")
@require_access(Access.STAFF, max_body_bytes=MAX_BODY_BYTES)
@blueprint.input(FileUpload, location="files", arg_name="upload")
@blueprint.output(UploadedCover, status_code=201)
def upload_cover(upload: FileUpload) -> UploadedCover:
    return UploadedCover.model_validate(event_covers.upload_cover(get_current_user(), upload.file))
