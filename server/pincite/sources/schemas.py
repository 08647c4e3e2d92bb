from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, StringConstraints

from pincite.documents.schemas import Title
from pincite.schemas import RequestSchema, Schema
from pincite.sources.links import MAX_PASTED_TEXT_LENGTH

MAX_QUERY_LENGTH = 400


class LinkCreate(RequestSchema):
    id: UUID
    url: str = Field(
        max_length=MAX_PASTED_TEXT_LENGTH,
        description="As pasted: a URL, DOI, arXiv id, PMID or PMCID, or text that contains one.",
    )
    source: Literal["link", "search"]
    title: Title | None = Field(
        None,
        description="For `link`, only a title that the user typed. For `search`, the result's.",
    )
    collection_id: UUID | None = None


class PaperQuery(RequestSchema):
    query: Annotated[
        str, StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_QUERY_LENGTH)
    ]


class PaperResult(Schema):
    url: str = Field(description="Send it to `POST /documents/link` to add the paper.")
    title: str
    authors: list[str] = Field(description="The first ten.")
    author_count: int
    year: int | None
    venue: str | None
    abstract_snippet: str | None
    has_open_pdf: bool
    is_retracted: bool
    document_id: UUID | None = Field(description="Set if the paper is in the library.")


class PaperSearchResponse(Schema):
    items: list[PaperResult]
    failed_indexes: list[str] = Field(description="The names of the indexes that did not answer.")
