from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from belltower.models.enums import Role
from belltower.schemas.base import Page, ResponseModel


class DeletionRequest(ResponseModel):
    id: UUID = Field(description="The ID of the requesting user, who has at most one request.")
    name: str
    email: str | None
    role: Role
    status: Literal["pending", "overdue", "confirmed"]
    requested_at: datetime
    due_at: datetime
    days_left: int = Field(description="Calendar days in the school's zone; negative once past.")


class DeletionRequestPage(Page[DeletionRequest]):
    pass
