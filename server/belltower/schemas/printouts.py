from pydantic import Field

from belltower.schemas.base import RequestModel


class HostScheduleQuery(RequestModel):
    host_name: str | None = Field(default=None, max_length=200, description="Omit for all hosts.")
