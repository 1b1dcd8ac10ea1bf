from apiflask.fields import UploadFile

from belltower.schemas.base import RequestModel


class FileUpload(RequestModel):
    file: UploadFile
