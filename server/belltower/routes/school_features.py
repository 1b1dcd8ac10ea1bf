from apiflask import APIBlueprint

from belltower.schemas.school_features import SchoolFeaturesUpdate
from belltower.schemas.schools import SchoolDetail
from belltower.services.administration import school_features
from belltower.web.access import Access, get_current_user, require_access

blueprint = APIBlueprint("school_features", __name__)


@blueprint.patch("/school/features")
@require_access(Access.ADMIN)
@blueprint.input(SchoolFeaturesUpdate, arg_name="body")
@blueprint.output(SchoolDetail)
def update_features(body: SchoolFeaturesUpdate) -> SchoolDetail:
    return school_features.update_features(get_current_user(), body)
