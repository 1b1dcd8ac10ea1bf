from sqlalchemy import select

from belltower.database import db_session
from belltower.models.audit_entry import AuditAction
from belltower.models.auth_session import AuthSession
from belltower.models.enums import Feature
from belltower.models.user import User
from belltower.realtime.broadcasts import broadcast_ids_on_commit
from belltower.schemas.school_features import SchoolFeaturesUpdate
from belltower.schemas.schools import SchoolDetail
from belltower.services.administration.audit import record_audit_entry


def update_features(admin: User, values: SchoolFeaturesUpdate) -> SchoolDetail:
    """Change the named switches only, and tell the connected devices to reload."""
    school = admin.school
    db_session.refresh(school, with_for_update={"key_share": True})
    current_states = {feature.value: feature in school.features for feature in Feature}
    changed_states = {
        name: is_enabled
        for name, is_enabled in values.model_dump(exclude_none=True).items()
        if is_enabled != current_states[name]
    }
    if changed_states:
        states = current_states | changed_states
        school.features = [feature for feature in Feature if states[feature]]
        record_audit_entry(admin, AuditAction.FEATURES_CHANGED, details=changed_states)
        user_ids = db_session.scalars(select(AuthSession.user_id).distinct()).all()
        broadcast_ids_on_commit("refresh", user_ids)
    return SchoolDetail.model_validate(school)
