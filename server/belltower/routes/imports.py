from apiflask import APIBlueprint

from belltower.documents.spreadsheets.reader import MAX_FILE_BYTES
from belltower.schemas.imports import ImportQuery, ImportResult
from belltower.schemas.uploads import FileUpload
from belltower.services.imports import users, venues
from belltower.web.access import Access, get_current_user, require_access
from belltower.web.files import MULTIPART_OVERHEAD_BYTES

MAX_BODY_BYTES = MAX_FILE_BYTES + MULTIPART_OVERHEAD_BYTES

blueprint = APIBlueprint("imports", __name__)


@blueprint.post("/venues/import")
@require_access(Access.ADMIN, max_body_bytes=MAX_BODY_BYTES)
@blueprint.input(ImportQuery, location="query", arg_name="query")
@blueprint.input(FileUpload, location="files", arg_name="upload")
@blueprint.output(ImportResult)
def import_venues(query: ImportQuery, upload: FileUpload) -> ImportResult:
    return venues.import_venues(get_current_user(), upload.file.read(), dry_run=query.dry_run)


@blueprint.post("/users/import")
@require_access(Access.ADMIN, max_body_bytes=MAX_BODY_BYTES)
@blueprint.input(ImportQuery, location="query", arg_name="query")
@blueprint.input(FileUpload, location="files", arg_name="upload")
@blueprint.output(ImportResult)
def import_users(query: ImportQuery, upload: FileUpload) -> ImportResult:
    return users.import_users(get_current_user(), upload.file.read(), dry_run=query.dry_run)
