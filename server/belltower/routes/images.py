from uuid import UUID

from apiflask import APIBlueprint
from flask import Response

from belltower.models.image import StoredImage
from belltower.services.lookup import get_by_id
from belltower.web.access import Access, require_access
from belltower.web.files import declare_file_output

blueprint = APIBlueprint("images", __name__)


@blueprint.get("/images/<uuid:image_id>")
@require_access(Access.MEMBER)
@declare_file_output(blueprint, "image/*")
def get_image(image_id: UUID) -> Response:
    image = get_by_id(StoredImage, image_id)
    headers = {"Cache-Control": "private, max-age=31536000, immutable"}
    return Response(image.content, mimetype=image.media_type, headers=headers)
