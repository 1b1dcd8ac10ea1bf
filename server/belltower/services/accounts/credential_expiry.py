from sqlalchemy import delete

from belltower.clock import get_current_time
from belltower.database import begin_transaction, db_session
from belltower.models.auth_session import AuthSession
from belltower.models.authorization_code import AuthorizationCode
from belltower.models.sign_in_code import SignInCode


def delete_expired_credentials() -> None:
    """Delete every school's expired sessions and codes, in transactions of its own."""
    for model in (AuthSession, AuthorizationCode, SignInCode):
        with begin_transaction():
            statement = delete(model).where(model.expires_at <= get_current_time())
            db_session.execute(statement.execution_options(all_schools=True))
