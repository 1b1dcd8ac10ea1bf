from apiflask import APIBlueprint
from sqlalchemy import select

from belltower.database import db_session
from belltower.schemas.health import Health
from belltower.web.access import Access, require_access

blueprint = APIBlueprint("health", __name__)


@blueprint.get("/health")
@require_access(Access.PUBLIC)
@blueprint.output(Health)
def get_health() -> Health:
    db_session.connection().execute(select(1))
    return Health()
