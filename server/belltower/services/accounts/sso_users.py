"""Maps an identity provider's account to a user."""

from sqlalchemy import ColumnElement, select

from belltower.database import db_session
from belltower.models.school import School
from belltower.models.user import User
from belltower.services.accounts.display_names import get_email_local_part
from belltower.services.accounts.membership import MemberIdentity


def find_or_create_user(school: School, identity: MemberIdentity) -> User:
    linked_user = _lock_matching_user(User.sso_subject == identity.subject)
    address_holder = _lock_matching_user(User.email == identity.email)
    if linked_user is not None:
        if address_holder is None:
            linked_user.email = identity.email
        return linked_user
    if address_holder is None:
        return _create_user(school, identity)
    if address_holder.sso_subject in (None, identity.subject):
        return _link_user(address_holder, identity)
    # The school gave the address to a new account, which must not inherit the old one's role.
    address_holder.email = None
    db_session.flush()
    return _create_user(school, identity)


def _lock_matching_user(condition: ColumnElement[bool]) -> User | None:
    return db_session.scalar(select(User).where(condition).with_for_update(key_share=True))


def _link_user(user: User, identity: MemberIdentity) -> User:
    user.sso_subject = identity.subject
    if user.name == get_email_local_part(identity.email):
        user.name = identity.name
    return user


def _create_user(school: School, identity: MemberIdentity) -> User:
    user = User(
        name=identity.name,
        email=identity.email,
        role=school.default_role,
        sso_subject=identity.subject,
    )
    db_session.add(user)
    db_session.flush()
    return user
