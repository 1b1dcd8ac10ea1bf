from collections.abc import Collection

from belltower.models.enums import NotificationKind
from belltower.models.user import User


def set_muted_notification_kinds(user: User, kinds: Collection[NotificationKind]) -> None:
    user.muted_notification_kinds = [kind for kind in NotificationKind if kind in kinds]
