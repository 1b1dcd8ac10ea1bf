from functools import partial
from uuid import UUID

from sqlalchemy import delete

from belltower.database import db_session, run_after_commit
from belltower.models.push_token import PushToken
from belltower.models.user import User
from belltower.push import get_push_sender


def register_push_token(user: User, auth_session_id: UUID, token: str) -> None:
    """Make `token` the session's only token, and take it from the device's previous user."""
    db_session.execute(
        delete(PushToken)
        .where((PushToken.token == token) | (PushToken.auth_session_id == auth_session_id))
        # The previous user of the device can belong to another school.
        .execution_options(all_schools=True)
    )
    db_session.add(PushToken(user_id=user.id, auth_session_id=auth_session_id, token=token))
    run_after_commit(partial(get_push_sender().register, token))
