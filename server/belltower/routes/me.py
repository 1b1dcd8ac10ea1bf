from apiflask import APIBlueprint
from flask import Response

from belltower.schemas.me import CurrentUser, CurrentUserUpdate, PersonalDataExport
from belltower.services.accounts import personal_data_export, preferences
from belltower.web.access import Access, get_current_user, require_access
from belltower.web.files import send_attachment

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


@blueprint.get("/me/export")
@require_access(Access.MEMBER)
@blueprint.output(PersonalDataExport)
def export_personal_data() -> Response:
    export = personal_data_export.export_personal_data(get_current_user())
    content = export.model_dump_json(by_alias=True, indent=2).encode()
    return send_attachment(content, "application/json", "my belltower data", "json")
