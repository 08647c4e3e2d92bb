"""File uploads. FastAPI's `UploadFile` parameters would read the body before authentication."""

import asyncio
import shutil
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import Any, Generic, TypeVar

from pydantic import ValidationError
from starlette.datastructures import UploadFile
from starlette.requests import Request

from pincite.errors import InvalidInputError, create_validation_error
from pincite.schemas import RequestSchema, sanitize_text
from pincite.web.body_limit import allow_file_body

MAX_FIELD_COUNT = 10
FORM_OVERHEAD_BYTES = 64 * 1024

FieldsT = TypeVar("FieldsT", bound=RequestSchema)


@dataclass(frozen=True)
class ReceivedFile(Generic[FieldsT]):
    fields: FieldsT
    path: Path
    file_name: str


def describe_upload(fields_type: type[RequestSchema]) -> dict[str, Any]:
    """Returns the `openapi_extra` of an endpoint that calls `receive_file`."""
    fields_schema = fields_type.model_json_schema()
    schema = {
        "type": "object",
        "properties": fields_schema["properties"]
        | {"file": {"type": "string", "format": "binary"}},
        "required": [*fields_schema.get("required", []), "file"],
    }
    return {
        "requestBody": {"required": True, "content": {"multipart/form-data": {"schema": schema}}}
    }


@asynccontextmanager
async def receive_file(
    request: Request, fields_type: type[FieldsT], max_file_bytes: int
) -> AsyncIterator[ReceivedFile[FieldsT]]:
    """Yields the form's fields, and its `file` part as a temporary file."""
    allow_file_body(request, max_file_bytes + FORM_OVERHEAD_BYTES)
    with TemporaryDirectory(prefix="pincite-") as directory:
        path = Path(directory) / "upload"
        async with request.form(max_files=1, max_fields=MAX_FIELD_COUNT) as form:
            file = form.get("file")
            if not isinstance(file, UploadFile):
                raise InvalidInputError("invalid_request", "file: expected a multipart file part.")
            values = {name: value for name, value in form.items() if value != ""}
            try:
                fields = fields_type.model_validate(values)
            except ValidationError as error:
                raise create_validation_error(error.errors()) from error
            with path.open("wb") as output:
                await asyncio.to_thread(shutil.copyfileobj, file.file, output)
        yield ReceivedFile(fields, path, sanitize_text(file.filename or ""))
