"""Routes that end-to-end tests use to create schools and sign in. They answer loopback only."""

from ipaddress import ip_address
from uuid import UUID, uuid4

from flask import Blueprint, abort, request
from sqlalchemy import select

from belltower.database import db_session, scope_to_school
from belltower.models.enums import Role
from belltower.models.user import User
from belltower.schemas.base import RequestModel
from belltower.services.accounts.auth_sessions import SCHOOL_SIGN_IN_LIFETIME, issue_access_token
from dev.push_sender import FakePushSender
from dev.schools import create_sample_school


class SessionRequest(RequestModel):
    email: str
    school_id: UUID | None = None
    name: str = "Test User"
    role: Role = Role.STUDENT
    is_admin: bool = False


def _find_or_create_user(body: SessionRequest) -> User:
    statement = select(User).where(User.email == body.email).execution_options(all_schools=True)
    if body.school_id is not None:
        statement = statement.where(User.school_id == body.school_id)
    user = db_session.scalar(statement)
    scope_to_school(user.school_id if user else body.school_id or abort(404))
    if user is None:
        user = User(name=body.name, email=body.email, role=body.role, is_admin=body.is_admin)
        db_session.add(user)
        db_session.flush()
    return user


def create_fixture_blueprint(issuer: str, push_sender: FakePushSender) -> Blueprint:
    blueprint = Blueprint("fixtures", __name__, url_prefix="/dev")

    @blueprint.before_request
    def require_loopback_client() -> None:
        if not ip_address(str(request.remote_addr)).is_loopback:
            abort(404)

    @blueprint.post("/schools")
    def create_school() -> dict[str, object]:
        suffix = uuid4().hex[:6]
        domain = f"school-{suffix}.example"
        school = create_sample_school(f"Westbrook School {suffix}", domain, issuer)
        return {"id": school.id, "name": school.name, "domain": domain}

    @blueprint.post("/sessions")
    def create_session() -> dict[str, object]:
        user = _find_or_create_user(SessionRequest.model_validate(request.json))
        return {"accessToken": issue_access_token(user, SCHOOL_SIGN_IN_LIFETIME), "userId": user.id}

    @blueprint.get("/pushes")
    def list_pushes() -> dict[str, object]:
        return {
            "items": [
                {"userId": push.user_id, "title": push.title, "body": push.body}
                for push in push_sender.pushes
            ]
        }

    return blueprint
