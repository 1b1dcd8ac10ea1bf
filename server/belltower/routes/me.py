from apiflask import APIBlueprint

from belltower.schemas.me import CurrentUser, CurrentUserUpdate
from belltower.services import preferences
from belltower.web.access import Access, get_current_user, require_access

blueprint = APIBlueprint("me", __name__)


@blueprint.get("/me")
@require_access(Access.MEMBER)
@blueprint.output(CurrentUser)
def get_me() -> CurrentUser:
    return CurrentUser.model_validate(get_current_user())


@blueprint.patch("/me")
@require_access(Access.MEMBER)
@blueprint.input(CurrentUserUpdate, arg_name="body")
@blueprint.output(CurrentUser)
def update_me(body: CurrentUserUpdate) -> CurrentUser:
    user = get_current_user()
    preferences.set_muted_notification_kinds(user, body.muted_notification_kinds)
    return CurrentUser.model_validate(user)
