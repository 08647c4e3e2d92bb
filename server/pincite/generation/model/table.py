"""Writes a comparison table. The model fills in one row at a time, from that paper alone."""

from collections.abc import AsyncGenerator, Sequence

from pydantic import BaseModel

from pincite.generation.engine import (
    AnswerPart,
    AnswerRequest,
    Progress,
    Reference,
    Statement,
    Text,
)
from pincite.generation.extractive.comparison import NOT_REPORTED, PaperSelection
from pincite.generation.markdown import escape_markdown
from pincite.generation.model.calls import MeteredModel
from pincite.generation.model.claims import CELL_SEPARATOR, ClaimChecker
from pincite.generation.model.markers import remove_markers
from pincite.generation.model.planning import SearchPlan
from pincite.generation.model.prompts import build_row_prompt
from pincite.generation.model.sanitizing import sanitize_markdown
from pincite.generation.model.segments import is_table_row
from pincite.generation.model.verbatim import fold_text
from pincite.integrations.chat_model import ChatModelError
from pincite.retrieval.retriever import Retriever
from pincite.retrieval.types import Passage, Source

DEFAULT_COLUMNS = ("Method", "Sample", "Results")
# The header and the delimiter.
HEADER_ROW_COUNT = 2
TABLE_EVIDENCE_TOKENS = 2400
MIN_ROW_EVIDENCE_TOKENS = 400


class RowReply(BaseModel):
    cells: list[str]


async def write_table(
    model: MeteredModel,
    request: AnswerRequest,
    retriever: Retriever,
    plan: SearchPlan,
    selection: PaperSelection,
) -> AsyncGenerator[AnswerPart]:
    """Each row is one Statement, so a resumed run continues with the next paper."""
    written_rows = [line for line in request.resume_text.split("\n") if is_table_row(line)]
    if written_rows:
        columns = written_rows[0].strip("| ").split(" | ")[1:]
    else:
        titles = plan.columns or DEFAULT_COLUMNS
        columns = [escape_markdown(sanitize_markdown(title)) for title in titles]
        yield Text(f"| Paper | {' | '.join(columns)} |\n|{' --- |' * (len(columns) + 1)}")

    token_budget = max(MIN_ROW_EVIDENCE_TOKENS, TABLE_EVIDENCE_TOKENS // len(selection.sources))
    passage_count = 0
    for index, source in enumerate(selection.sources):
        passages = await retriever.build_context([*columns, *plan.queries], token_budget, [source])
        passage_count += len(passages)
        if index >= len(written_rows) - HEADER_ROW_COUNT:
            yield Progress("writing", passage_count)
            cells = await _request_cells(model, request.question, columns, passages)
            yield model.get_usage()
            yield _build_row(source, cells, ClaimChecker(passages))
    if selection.omission_note not in request.resume_text:
        yield Text(f"\n\n{selection.omission_note}")


async def _request_cells(
    model: MeteredModel, question: str, columns: Sequence[str], passages: Sequence[Passage]
) -> list[str]:
    """Returns one text for each of `columns`, empty where there is no evidence."""
    cells: list[str] = []
    if passages:
        prompt = build_row_prompt(question, columns, passages, RowReply.model_json_schema())
        reply = await model.request_json(prompt, RowReply)
        if reply is None:
            raise ChatModelError("model_unavailable", "row does not match the JSON schema")
        cells = reply.cells[: len(columns)]
    return cells + [""] * (len(columns) - len(cells))


def _build_row(source: Source, cells: Sequence[str], checker: ClaimChecker) -> Statement:
    parts: list[Text | Reference] = [Text(f"\n| {escape_markdown(source.label)} |")]
    for cell in cells:
        if fold_text(remove_markers(cell)) in ("", fold_text(NOT_REPORTED)):
            parts.append(Text(f" {NOT_REPORTED} |"))
        else:
            text = CELL_SEPARATOR.sub(r"\\|", " ".join(cell.split()))
            parts += checker.check_text(f" {text}", source.label, needs_citation=True)
            parts.append(Text(" |"))
    return Statement(tuple(parts))
