from apiflask import APIBlueprint

from belltower.schemas.me import CurrentUser
from belltower.web.access import Access, get_current_user, require_access

blueprint = APIBlueprint("me", __name__)


@blueprint.get("/me")
@require_access(Access.MEMBER)
@blueprint.output(CurrentUser)
def get_me() -> CurrentUser:
    return CurrentUser.model_validate(get_current_user())
