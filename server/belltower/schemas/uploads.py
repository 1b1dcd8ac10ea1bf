from apiflask.fields import UploadFile
from pydantic import ConfigDict

from belltower.schemas.base import RequestModel


class FileUpload(RequestModel):
    model_config = ConfigDict(arbitrary_types_allowed=True)

    file: UploadFile
