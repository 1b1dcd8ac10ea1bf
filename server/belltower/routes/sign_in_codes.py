from uuid import UUID

from apiflask import APIBlueprint
from flask import Response

from belltower.schemas.sign_in_codes import SignInCodeDetail, SignInSlipCounts, SignInSlipRequest
from belltower.services.administration import sign_in_code_issuing
from belltower.web.access import Access, get_current_user, require_access
from belltower.web.files import PDF_MEDIA_TYPE, declare_file_output, send_attachment

blueprint = APIBlueprint("sign_in_codes", __name__)


@blueprint.post("/users/<uuid:user_id>/sign-in-code")
@require_access(Access.ADMIN)
@blueprint.output(SignInCodeDetail, status_code=201)
def issue_user_code(user_id: UUID) -> SignInCodeDetail:
    return sign_in_code_issuing.issue_user_code(get_current_user(), user_id)


@blueprint.get("/sign-in-slips/counts")
@require_access(Access.ADMIN)
@blueprint.output(SignInSlipCounts)
def count_slip_recipients() -> SignInSlipCounts:
    return sign_in_code_issuing.count_slip_recipients()


@blueprint.post("/sign-in-slips")
@require_access(Access.ADMIN)
@blueprint.input(SignInSlipRequest, arg_name="body")
@declare_file_output(blueprint, PDF_MEDIA_TYPE)
def print_sign_in_slips(body: SignInSlipRequest) -> Response:
    content = sign_in_code_issuing.print_sign_in_slips(
        get_current_user(), replace_existing_codes=body.replace_existing_codes
    )
    return send_attachment(content, PDF_MEDIA_TYPE, "Sign-in codes", "pdf")
