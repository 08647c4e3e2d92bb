"""Serves a document's file, whole or by byte range."""

import re

from fastapi import Response
from fastapi.responses import StreamingResponse
from starlette.datastructures import Headers

from pincite.context import Context
from pincite.errors import NotFoundError, RangeNotSatisfiableError
from pincite.models.document import Document

SINGLE_RANGE_PATTERN = re.compile(r"bytes=(?:([0-9]{1,18})-([0-9]{1,18})?|-([0-9]{1,18}))")


def parse_byte_range(header: str, size_bytes: int) -> tuple[int, int] | None:
    """Returns `[start, end)`, or None for a header that RFC 9110 lets a server ignore."""
    match = SINGLE_RANGE_PATTERN.fullmatch(header)
    if match is None:
        return None
    first, last, suffix_length = match.groups()
    start = int(first) if first else max(0, size_bytes - int(suffix_length))
    end = min(int(last) + 1, size_bytes) if last else size_bytes
    if start >= end:
        raise RangeNotSatisfiableError(
            "invalid_range",
            f"Range {header} is outside the file's {size_bytes} bytes.",
            {"Content-Range": f"bytes */{size_bytes}"},
        )
    return start, end


def get_file_key(document: Document) -> str:
    if document.file_key is None:
        raise NotFoundError(f"Document {document.id} has no file yet.", "file_not_ready")
    return document.file_key


async def create_file_response(
    context: Context, document: Document, request_headers: Headers
) -> Response:
    key, size_bytes = get_file_key(document), document.file_size_bytes
    etag = f'"{document.file_version}"'
    headers = {"ETag": etag, "Accept-Ranges": "bytes", "Cache-Control": "private, no-store"}
    if request_headers.get("if-none-match") == etag:
        return Response(status_code=304, headers=headers)

    byte_range = None
    if request_headers.get("if-range", etag) == etag:
        byte_range = parse_byte_range(request_headers.get("range", ""), size_bytes)
    start, end = byte_range or (0, size_bytes)
    headers["Content-Length"] = str(end - start)
    if byte_range:
        headers["Content-Range"] = f"bytes {start}-{end - 1}/{size_bytes}"
    stream = await context.storage.open_stream(key, byte_range)
    return StreamingResponse(stream, 206 if byte_range else 200, headers, "application/pdf")
