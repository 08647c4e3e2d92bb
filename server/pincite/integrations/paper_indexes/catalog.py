"""Queries all paper indexes together and merges their records."""

import asyncio
import functools
from collections.abc import Awaitable, Callable, Sequence
from dataclasses import dataclass, replace

import structlog

from pincite.integrations.paper_indexes.identifiers import PaperIdentifiers
from pincite.integrations.paper_indexes.text import fold_title, is_same_title
from pincite.integrations.paper_indexes.types import PaperIndex, PaperIndexError, PaperRecord

# Long enough for one wait on arXiv's three-second rate limit.
INDEX_TIMEOUT_SECONDS = 6.0
RESULTS_PER_INDEX = 15
# The constant of reciprocal rank fusion: a higher value favours papers that several indexes found.
RANK_FUSION_OFFSET = 10

logger = structlog.get_logger()


@dataclass(frozen=True, slots=True)
class CatalogResult:
    papers: list[PaperRecord]
    # The names of the indexes that failed or timed out.
    failed_indexes: list[str]


@dataclass(slots=True)
class _ScoredPaper:
    record: PaperRecord
    score: float = 0


class PaperCatalog:
    """No method raises for a failing index; the result names it instead."""

    def __init__(
        self, indexes: Sequence[PaperIndex], timeout_seconds: float = INDEX_TIMEOUT_SECONDS
    ) -> None:
        """Where `indexes` disagree on a field, the earlier one wins."""
        self.indexes = indexes
        self._timeout_seconds = timeout_seconds

    async def search_papers(self, query: str, limit: int) -> CatalogResult:
        """Returns at most `limit` distinct papers, best first, each with a `url`."""
        rankings, failed_indexes = await self._query_indexes(
            lambda index: index.search_papers(query, RESULTS_PER_INDEX)
        )
        papers = [paper for paper in _fuse_rankings(rankings) if paper.url]
        return CatalogResult(papers[:limit], failed_indexes)

    async def look_up_paper(self, identifiers: PaperIdentifiers) -> CatalogResult:
        """Returns the one merged record of `identifiers`, or no paper if no index knows it."""

        async def get_records(index: PaperIndex) -> list[PaperRecord]:
            record = await index.get_paper(identifiers)
            return [record] if record else []

        rankings, failed_indexes = await self._query_indexes(get_records)
        records = [record for ranking in rankings for record in ranking]
        if not records:
            return CatalogResult([], failed_indexes)
        # An index sometimes files another paper under an identifier; its PDF must not be used.
        matching_records = (
            record for record in records[1:] if is_same_title(record.title, records[0].title)
        )
        paper = functools.reduce(PaperRecord.merge, matching_records, records[0])
        paper = replace(paper, identifiers=identifiers.merge(paper.identifiers))
        return CatalogResult([paper], failed_indexes)

    async def _query_indexes(
        self, query_index: Callable[[PaperIndex], Awaitable[list[PaperRecord]]]
    ) -> tuple[list[list[PaperRecord]], list[str]]:
        """Returns the records of each index that answered, and the names of the others."""

        async def query_with_timeout(index: PaperIndex) -> list[PaperRecord] | None:
            try:
                async with asyncio.timeout(self._timeout_seconds):
                    return await query_index(index)
            except (PaperIndexError, TimeoutError) as error:
                logger.warning("paper_index_failed", index=index.name, error=repr(error))
                return None

        replies = await asyncio.gather(*map(query_with_timeout, self.indexes))
        failed_indexes = [
            index.name for index, reply in zip(self.indexes, replies, strict=True) if reply is None
        ]
        return [reply for reply in replies if reply is not None], failed_indexes


def _fuse_rankings(rankings: list[list[PaperRecord]]) -> list[PaperRecord]:
    papers: list[_ScoredPaper] = []
    for ranking in rankings:
        for rank, record in enumerate(ranking):
            merged = _ScoredPaper(record, 1 / (RANK_FUSION_OFFSET + rank))
            # One record can join two earlier ones: a DOI from one index, an arXiv id from another.
            duplicates = [paper for paper in papers if _is_same_paper(paper.record, record)]
            for duplicate in reversed(duplicates):
                papers.remove(duplicate)
                merged = _ScoredPaper(
                    duplicate.record.merge(merged.record), duplicate.score + merged.score
                )
            papers.append(merged)
    return [paper.record for paper in sorted(papers, key=lambda paper: -paper.score)]


def _is_same_paper(first: PaperRecord, second: PaperRecord) -> bool:
    if first.identifiers.overlaps(second.identifiers):
        return True
    return (
        bool(first.authors)
        and first.fold_first_family_name() == second.fold_first_family_name()
        and fold_title(first.title) == fold_title(second.title)
        and not first.identifiers.conflicts_with(second.identifiers)
    )
