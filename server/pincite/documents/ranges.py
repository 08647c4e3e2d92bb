"""Serves many byte ranges of a document's file in one reply.

pdf.js reads every page object of a flat page tree before it draws the first page, which would
otherwise take one request per page.
"""

from typing import Annotated, Self

from fastapi import Response
from pydantic import Field, model_validator

from pincite.context import Context
from pincite.documents.downloads import get_file_key
from pincite.errors import ConflictError, RangeNotSatisfiableError
from pincite.models.document import Document
from pincite.schemas import RequestSchema

MAX_RANGE_COUNT = 256
MAX_TOTAL_BYTES = 512 * 1024


class ByteRange(RequestSchema):
    begin: Annotated[int, Field(ge=0)]
    end: Annotated[int, Field(ge=1, description="Exclusive.")]


class ByteRangesQuery(RequestSchema):
    file_version: int
    ranges: Annotated[list[ByteRange], Field(min_length=1, max_length=MAX_RANGE_COUNT)]

    @model_validator(mode="after")
    def check_lengths(self) -> Self:
        lengths = [byte_range.end - byte_range.begin for byte_range in self.ranges]
        if min(lengths) < 1 or sum(lengths) > MAX_TOTAL_BYTES:
            raise ValueError(f"ranges must be non-empty and total at most {MAX_TOTAL_BYTES} bytes")
        return self


async def create_ranges_response(
    context: Context, document: Document, query: ByteRangesQuery
) -> Response:
    key = get_file_key(document)
    if query.file_version != document.file_version:
        raise ConflictError("file_replaced", f"The current fileVersion is {document.file_version}.")
    if any(byte_range.end > document.file_size_bytes for byte_range in query.ranges):
        raise RangeNotSatisfiableError(
            "invalid_range", f"A range is outside the file's {document.file_size_bytes} bytes."
        )
    content = await context.storage.read_ranges(
        key, [(byte_range.begin, byte_range.end) for byte_range in query.ranges]
    )
    return Response(content, media_type="application/octet-stream")
