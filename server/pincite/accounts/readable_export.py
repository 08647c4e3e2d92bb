"""Threads and highlights as Markdown that reads well without the app."""

import re
from collections.abc import Sequence

from pincite.citations import Citation
from pincite.drafts.markers import MARKER_GROUP, parse_numbers
from pincite.generation.markdown import escape_markdown
from pincite.models.highlight import Highlight
from pincite.models.message import Message, MessageRole
from pincite.models.thread import Thread


def format_thread(thread: Thread, messages: Sequence[Message]) -> str:
    blocks = [f"# {escape_markdown(thread.title)}"]
    for message in messages:
        if message.role is MessageRole.USER:
            blocks.append(f"## {escape_markdown(message.content)}")
        else:
            blocks.append(MARKER_GROUP.sub(_format_markers, message.content).strip())
            blocks += [_format_source(Citation.model_validate(one)) for one in message.citations]
    return _join_blocks(blocks)


def format_highlights(
    title: str, highlights: Sequence[Highlight], page_labels: Sequence[str] | None
) -> str:
    labels_by_page = dict(enumerate(page_labels or [], start=1))
    blocks = [f"# {escape_markdown(title)}"]
    for highlight in sorted(highlights, key=lambda one: (one.page, one.created_at)):
        page_label = escape_markdown(labels_by_page.get(highlight.page) or str(highlight.page))
        blocks.append(f"> “{escape_markdown(highlight.text)}” (p. {page_label})")
        if highlight.note:
            blocks.append(f"Note: {escape_markdown(highlight.note)}")
    return _join_blocks(blocks)


def _format_markers(match: re.Match[str]) -> str:
    if not match["markers"]:
        return match[0]
    return "".join(rf"\[{n or 'unverified'}\]" for n in parse_numbers(match[0]))


def _format_source(citation: Citation) -> str:
    location = citation.url or f"p. {citation.page_label or citation.page}"
    source = escape_markdown(f"{citation.source_label}, {citation.title}, {location}")
    return rf"\[{citation.n}\] {source}: “{escape_markdown(citation.quote)}”"


def _join_blocks(blocks: Sequence[str]) -> str:
    return "\n\n".join(filter(None, blocks)) + "\n"
