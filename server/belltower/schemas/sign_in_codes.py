from datetime import datetime

from pydantic import StrictBool

from belltower.schemas.base import RequestModel, ResponseModel


class SignInCodeDetail(ResponseModel):
    sign_in_code: str
    expires_at: datetime


class SignInSlipCounts(ResponseModel):
    """Counts of the active parents and attendees who are not signed in."""

    without_code_count: int
    with_code_count: int
    max_slip_count: int


class SignInSlipRequest(RequestModel):
    replace_existing_codes: StrictBool = False
