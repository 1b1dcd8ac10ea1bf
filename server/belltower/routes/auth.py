from apiflask import APIBlueprint
from flask import redirect, request
from werkzeug import Response

from belltower.schemas.auth import (
    AuthorizationRequest,
    SignInCodeRedemption,
    TokenRequest,
    TokenResponse,
)
from belltower.services.accounts import (
    auth_sessions,
    authorization_codes,
    school_sign_in,
    sign_in_codes,
)
from belltower.web.access import Access, get_current_auth_session_id, require_access

MAX_BODY_BYTES = 4096

blueprint = APIBlueprint("auth", __name__, url_prefix="/auth")


@blueprint.get("/authorize")
@require_access(Access.PUBLIC)
@blueprint.input(AuthorizationRequest, location="query", arg_name="query")
@blueprint.output({}, status_code=302, description="To the provider, or to the app with `error`")
def start_sign_in(query: AuthorizationRequest) -> Response:
    return redirect(school_sign_in.start_sign_in(query, request.remote_addr))


@blueprint.get("/callback")
@require_access(Access.PUBLIC)
@blueprint.output({}, status_code=302, description="To the app, with `code` or `error`")
def complete_sign_in() -> Response:
    return redirect(school_sign_in.complete_sign_in(request.remote_addr))


@blueprint.post("/token")
@require_access(Access.PUBLIC, max_body_bytes=MAX_BODY_BYTES)
@blueprint.input(TokenRequest, location="form", arg_name="form")
@blueprint.output(TokenResponse)
def exchange_authorization_code(form: TokenRequest) -> TokenResponse:
    return authorization_codes.exchange_authorization_code(form)


@blueprint.post("/sign-in-code")
@require_access(Access.PUBLIC, max_body_bytes=MAX_BODY_BYTES)
@blueprint.input(SignInCodeRedemption, arg_name="body")
@blueprint.output(TokenResponse)
def redeem_sign_in_code(body: SignInCodeRedemption) -> TokenResponse:
    return sign_in_codes.redeem_sign_in_code(body, request.remote_addr)


@blueprint.post("/sign-out")
@require_access(Access.MEMBER)
@blueprint.output({}, status_code=204)
def sign_out() -> None:
    auth_sessions.revoke_session(get_current_auth_session_id())
