"""The sentence that an admin reads for each audit entry."""

from collections.abc import Mapping

from belltower.models.audit_entry import AuditAction, AuditEntry

Details = Mapping[str, str | int | bool]

PHRASES = {
    AuditAction.ATTENDEES_EXPORTED: "exported the attendee list of {event}",
    AuditAction.TICKETS_EXPORTED: "printed the tickets for {event}",
    AuditAction.SCHEDULE_EXPORTED: "printed the schedule of {event}",
    AuditAction.PERSONAL_DATA_EXPORTED: "downloaded a copy of their own data",
    AuditAction.USER_CREATED: "added {subject}",
    AuditAction.USER_EDITED: "edited the name or email of {subject}",
    AuditAction.USERS_IMPORTED: "imported people: {createdCount:,} new, {updatedCount:,} updated",
    AuditAction.VENUES_IMPORTED: "imported venues: {createdCount:,} new, {updatedCount:,} updated",
    AuditAction.ROLE_CHANGED: "changed the role of {subject} from {previousRole} to {role}",
    AuditAction.ADMIN_GRANTED: "made {subject} an admin",
    AuditAction.ADMIN_REVOKED: "removed {subject} as an admin",
    AuditAction.USER_DEACTIVATED: "deactivated {subject}",
    AuditAction.USER_REACTIVATED: "reactivated {subject}",
    AuditAction.SIGN_IN_CODES_ISSUED: "issued a sign-in code for {subject}",
    AuditAction.MESSAGE_HIDDEN: "hid a message by {subject} in {event}",
    AuditAction.REPORT_DISMISSED: "dismissed a report about a message by {subject} in {event}",
    AuditAction.USER_MUTED: "muted {subject} in {event}",
    AuditAction.USER_UNMUTED: "unmuted {subject} in {event}",
    AuditAction.DELETION_CONFIRMED: "confirmed a request to delete someone's data",
}


def describe_audit_entry(
    entry: AuditEntry, actor_name: str, subject_name: str | None, event_title: str | None
) -> str:
    if entry.action is AuditAction.FEATURES_CHANGED:
        phrase = _describe_feature_states(entry.details)
    elif code_count := entry.details.get("codeCount"):
        phrase = f"printed {code_count:,} sign-in {'code' if code_count == 1 else 'codes'}"
    else:
        phrase = PHRASES[entry.action].format(
            subject=subject_name or "someone",
            event=f"“{event_title}”" if event_title else "an event",
            **entry.details,
        )
    return f"{actor_name} {phrase}."


def _describe_feature_states(states: Details) -> str:
    return " and ".join(
        f"turned {'the map' if name == 'map' else name} {'on' if is_enabled else 'off'}"
        for name, is_enabled in states.items()
    )
