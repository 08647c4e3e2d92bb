from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Request, Response

from pincite.auth.dependencies import CurrentUserId
from pincite.dependencies import AppContext, DatabaseSession
from pincite.documents import uploads
from pincite.documents.downloads import create_file_response, get_file_key
from pincite.documents.files import MAX_FILE_BYTES
from pincite.documents.ranges import ByteRangesQuery, create_ranges_response
from pincite.documents.repository import get_live_document
from pincite.documents.schemas import (
    DocumentResponse,
    DocumentUpload,
    PageLabelsResponse,
    TextLocationResponse,
    TextQuery,
)
from pincite.errors import InvalidInputError, NotFoundError
from pincite.models.document import Document
from pincite.pdf.errors import PdfError
from pincite.schemas import RequestSchema
from pincite.web.multipart import describe_upload, receive_file

UPLOAD_LIMIT = "3000/hour"
LOCATE_LIMIT = "60/minute"

router = APIRouter(prefix="/documents", tags=["documents"])


async def load_document(document_id: UUID, user_id: CurrentUserId, context: AppContext) -> Document:
    async with context.sessions() as session:
        return await get_live_document(session, user_id, document_id)


LiveDocument = Annotated[Document, Depends(load_document)]


@router.post(
    "",
    status_code=201,
    responses={200: {"model": DocumentResponse, "description": "The id or the file exists."}},
    openapi_extra=describe_upload(DocumentUpload),
)
async def upload_document(
    request: Request, response: Response, user_id: CurrentUserId, context: AppContext
) -> DocumentResponse:
    await context.rate_limiter.enforce_limit(UPLOAD_LIMIT, "upload", user_id)
    async with receive_file(request, DocumentUpload, MAX_FILE_BYTES) as received:
        document, is_new = await uploads.create_uploaded_document(
            context, user_id, received.fields, received.path, received.file_name
        )
    response.status_code = 201 if is_new else 200
    return DocumentResponse.model_validate(document)


@router.put("/{document_id}/file", openapi_extra=describe_upload(RequestSchema))
async def attach_file(
    request: Request, document: LiveDocument, context: AppContext
) -> DocumentResponse:
    await context.rate_limiter.enforce_limit(UPLOAD_LIMIT, "upload", document.user_id)
    async with receive_file(request, RequestSchema, MAX_FILE_BYTES) as received:
        document = await uploads.attach_file(context, document.user_id, document.id, received.path)
    return DocumentResponse.model_validate(document)


@router.get(
    "/{document_id}/file",
    response_class=Response,
    responses={200: {"content": {"application/pdf": {}}}, 206: {"description": "One byte range."}},
)
async def download_file(request: Request, document: LiveDocument, context: AppContext) -> Response:
    """Supports `Range`. The ETag is the quoted `fileVersion`."""
    return await create_file_response(context, document, request.headers)


@router.post(
    "/{document_id}/file/ranges",
    response_class=Response,
    responses={200: {"content": {"application/octet-stream": {}}}},
)
async def read_file_ranges(
    body: ByteRangesQuery, document: LiveDocument, context: AppContext
) -> Response:
    """Returns the ranges concatenated, or 409 if `fileVersion` is not the current one."""
    return await create_ranges_response(context, document, body)


@router.get(
    "/{document_id}/thumbnail",
    response_class=Response,
    responses={200: {"content": {"image/jpeg": {}}}},
)
async def get_thumbnail(
    document_id: UUID, user_id: CurrentUserId, session: DatabaseSession
) -> Response:
    document = await get_live_document(session, user_id, document_id)
    await session.refresh(document, ["thumbnail_jpeg"])
    if document.thumbnail_jpeg is None:
        raise NotFoundError(f"Document {document_id} has no thumbnail yet.", "file_not_ready")
    headers = {"Cache-Control": "private, max-age=3600", "Vary": "Authorization"}
    return Response(document.thumbnail_jpeg, headers=headers, media_type="image/jpeg")


@router.get("/{document_id}/page-labels")
async def get_page_labels(
    document_id: UUID, user_id: CurrentUserId, session: DatabaseSession
) -> PageLabelsResponse:
    document = await get_live_document(session, user_id, document_id)
    await session.refresh(document, ["page_labels"])
    return PageLabelsResponse.model_validate(document)


@router.post("/{document_id}/locate")
async def locate_text(
    body: TextQuery, document: LiveDocument, context: AppContext
) -> TextLocationResponse:
    """Finds a quote in the current file, for a citation of an earlier `fileVersion`."""
    await context.rate_limiter.enforce_limit(LOCATE_LIMIT, "locate", document.user_id)
    async with context.storage.download_file(get_file_key(document)) as path:
        try:
            [location] = await context.pdf.locate_texts(path, [(body.text, body.page)])
        except PdfError as error:
            raise InvalidInputError(error.code, error.message) from error
    if location is None:
        raise NotFoundError(f"text is not in document {document.id}.", "text_not_found")
    return TextLocationResponse(page=location.page, bbox=[list(box) for box in location.boxes])
