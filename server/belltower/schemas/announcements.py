from datetime import datetime
from uuid import UUID

from belltower.schemas.base import ResponseModel


class Announcement(ResponseModel):
    id: UUID
    event_id: UUID
    author_id: UUID
    body: str
    created_at: datetime
