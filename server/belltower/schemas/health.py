from typing import Literal

from belltower.schemas.base import ResponseModel


class Health(ResponseModel):
    status: Literal["ok"] = "ok"
