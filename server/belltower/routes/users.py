from uuid import UUID

from apiflask import APIBlueprint

from belltower.schemas.users import UserCreate, UserDetail, UserListQuery, UserPage, UserUpdate
from belltower.services.administration import user_admin, user_queries
from belltower.web.access import Access, get_current_user, require_access

blueprint = APIBlueprint("users", __name__)


@blueprint.get("/users")
@require_access(Access.ADMIN)
@blueprint.input(UserListQuery, location="query", arg_name="query")
@blueprint.output(UserPage)
def list_users(query: UserListQuery) -> UserPage:
    return user_queries.list_users(query)


@blueprint.post("/users")
@require_access(Access.ADMIN)
@blueprint.input(UserCreate, arg_name="body")
@blueprint.output(UserDetail, status_code=201)
def create_user(body: UserCreate) -> UserDetail:
    return user_admin.create_user(get_current_user(), body)


@blueprint.get("/users/<uuid:user_id>")
@require_access(Access.ADMIN)
@blueprint.output(UserDetail)
def get_user(user_id: UUID) -> UserDetail:
    return user_queries.get_user_detail(user_id)


@blueprint.patch("/users/<uuid:user_id>")
@require_access(Access.ADMIN)
@blueprint.input(UserUpdate, arg_name="body")
@blueprint.output(UserDetail)
def update_user(user_id: UUID, body: UserUpdate) -> UserDetail:
    return user_admin.update_user(get_current_user(), user_id, body)
