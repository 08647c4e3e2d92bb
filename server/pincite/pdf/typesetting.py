"""Typesets a web article or an abstract, so that it is read and cited like any other PDF."""

import json
from dataclasses import asdict
from pathlib import Path

import typst

from pincite.pdf.types import Article

TEMPLATE_PATH = Path(__file__).with_name("article.typ")


def typeset_article(article: Article) -> bytes:
    # The round trip through UTF-8 drops unpaired surrogates, which Typst rejects.
    article_json = json.dumps(asdict(article), ensure_ascii=False).encode(errors="ignore").decode()
    return typst.compile(TEMPLATE_PATH, sys_inputs={"article": article_json})
