"""A draft as Pandoc Markdown with citation keys."""

import json
import re
from uuid import UUID

from pincite.citations import Citation
from pincite.context import Context
from pincite.drafts.bibliography import Bibliography, load_bibliography
from pincite.drafts.bibtex import format_bibtex
from pincite.drafts.markers import LITERAL_PATTERN, MARKER_GROUP_PATTERN, parse_numbers
from pincite.drafts.schemas import DraftContent, MarkdownExport
from pincite.drafts.verification import verify_citations
from pincite.generation.markdown import escape_markdown

UNVERIFIED_MARK = r"\[unverified\]"
PLAIN_KEY = re.compile(r"\w+(?:[:.+/-]\w+)*")
# Pandoc reads `@name` at the start of a word as a citation.
KEY_PREFIX = re.compile(r"(?<![\w/])@")
SYNTAX = re.compile(
    rf"{LITERAL_PATTERN}|(?P<at_sign>{KEY_PREFIX.pattern})"
    rf"|(?P<attribution>\([^()\n]{{1,200}}\) )?{MARKER_GROUP_PATTERN}"
)


async def export_draft(context: Context, user_id: UUID, content: DraftContent) -> MarkdownExport:
    async with context.sessions() as session:
        citations = await verify_citations(session, user_id, content.citations)
        bibliography = await load_bibliography(session, user_id)
    return MarkdownExport(
        markdown=format_markdown(content.model_copy(update={"citations": citations}), bibliography),
        bibtex=format_bibtex(map(bibliography.get_cited_item, citations)),
    )


def format_markdown(content: DraftContent, bibliography: Bibliography) -> str:
    citations: dict[int | None, Citation] = {
        citation.n: citation
        for citation in content.citations
        if bibliography.get_cited_item(citation)
    }

    def convert_syntax(match: re.Match[str]) -> str:
        if not match["markers"]:
            return r"\@" if match["at_sign"] else match[0]
        numbers = parse_numbers(match["markers"])
        cited = [citations[n] for n in numbers if n in citations]
        keys = dict.fromkeys(_format_key(citation, bibliography) for citation in cited)
        attribution = match["attribution"] or ""
        # The citation names the author, so "(Okafor 2024)" before it would be printed twice.
        is_repeated = any(attribution == f"({escape_markdown(one.source_label)}) " for one in cited)
        parts = [
            f"[{'; '.join(keys)}]" if keys else "",
            UNVERIFIED_MARK if len(cited) < len(numbers) else "",
        ]
        return ("" if is_repeated else _escape_keys(attribution)) + " ".join(filter(None, parts))

    title = json.dumps(_escape_keys(escape_markdown(content.title)), ensure_ascii=False)
    return f"---\ntitle: {title}\n---\n\n{SYNTAX.sub(convert_syntax, content.body).strip()}\n"


def _format_key(citation: Citation, bibliography: Bibliography) -> str:
    item = bibliography.get_cited_item(citation)
    assert item
    key = item.id
    reference = f"@{key}" if PLAIN_KEY.fullmatch(key) else f"@{{{key}}}"
    page = citation.page_label or citation.page
    return f"{reference}, p. {_escape_keys(escape_markdown(str(page)))}" if page else reference


def _escape_keys(text: str) -> str:
    return KEY_PREFIX.sub(r"\\@", text)
