"""Parses what people paste into Add link."""

import re
from dataclasses import dataclass, replace
from urllib.parse import unquote

import httpx2

from pincite.integrations.paper_indexes.identifiers import (
    ARXIV_ID_PATTERN,
    PaperIdentifiers,
    parse_arxiv_id,
    strip_trailing_punctuation,
)
from pincite.integrations.plain_text import normalize_text

MAX_PASTED_TEXT_LENGTH = 4000
MAX_URL_LENGTH = 2048
DOI_RESOLVER_HOSTS = ("doi.org", "dx.doi.org", "www.doi.org")
ARXIV_HOST_SUFFIXES = (".arxiv.org", ".ar5iv.org")
PUBMED_HOST_SUFFIXES = (".ncbi.nlm.nih.gov", ".europepmc.org", ".pubmed.gov")

# A zero-width space or soft hyphen, which PDFs and web pages insert into long URLs.
_INVISIBLE = re.compile("[\u00ad\u200b-\u200f\u2060]")
_HTTP_URL = re.compile(r"(?<![a-z:])https?://\S+", re.IGNORECASE)
_SCHEMELESS_URL = re.compile(r"(?:[\w-]+\.)+[a-z]{2,24}(?::\d+)?(?:[/?#]\S*)?", re.IGNORECASE)
_SPACED_PDF_URL = re.compile(r"https?://\S+/[^/ ]*(?<!\.pdf)(?: [^/ ]+)+\.pdf", re.IGNORECASE)
_ARXIV_REFERENCE = re.compile(
    rf"(?:^|\barxiv\W{{0,3}})({ARXIV_ID_PATTERN})(?:v\d+)?\b", re.IGNORECASE | re.ASCII
)
_PMID_REFERENCE = re.compile(r"\bpmid\W{0,3}(\d{1,9})\b", re.IGNORECASE | re.ASCII)
_PMID_PATH = re.compile(r"^(?:/pubmed|/(?:article|abstract)/med)?/(\d{1,9})/?$", re.I | re.ASCII)
_PMCID = re.compile(r"\bpmc(\d{1,9})\b", re.IGNORECASE | re.ASCII)
# The path of most publishers' platforms: /doi/10.1126/…, /doi/pdf/10.1111/…
_PUBLISHER_DOI_PATH = re.compile(r"/doi/(?:[a-z]+/)?(10\.\d{4,9}/[^/]+)/?$")


@dataclass(frozen=True, slots=True)
class Link:
    url: str
    identifiers: PaperIdentifiers


def parse_link(pasted_text: str) -> Link | None:
    """Returns the first link or identifier in `pasted_text`, or None. Makes no request."""
    text = normalize_text(_INVISIBLE.sub("", pasted_text[:MAX_PASTED_TEXT_LENGTH]))
    bare_text = strip_trailing_punctuation(text.lstrip("<([\"'“‘«"))
    if _SPACED_PDF_URL.fullmatch(bare_text):
        return _parse_url(bare_text)
    if match := _HTTP_URL.search(text):
        return _parse_url(strip_trailing_punctuation(match[0]))
    if _SCHEMELESS_URL.fullmatch(bare_text):
        return _parse_url(f"https://{bare_text}")
    return _build_link(_find_identifiers(bare_text))


def _parse_url(url_text: str) -> Link | None:
    try:
        url = httpx2.URL(url_text).copy_with(fragment=None, userinfo=b"")
        host = url.host
    except (httpx2.InvalidURL, UnicodeError):
        return None
    if not host or len(str(url)) > MAX_URL_LENGTH:
        return None
    if link := _build_link(_read_registry_url(host, url.path)):
        return link
    doi_match = _PUBLISHER_DOI_PATH.search(url.path)
    return Link(str(url), PaperIdentifiers.from_doi(doi_match[1] if doi_match else None))


def _read_registry_url(host: str, path: str) -> PaperIdentifiers:
    """Returns the identifier in a URL of doi.org, arXiv, PubMed or PubMed Central."""
    if host in DOI_RESOLVER_HOSTS:
        return PaperIdentifiers.from_doi(path)
    if f".{host}".endswith(ARXIV_HOST_SUFFIXES):
        return PaperIdentifiers(arxiv_id=parse_arxiv_id(path))
    if f".{host}".endswith(PUBMED_HOST_SUFFIXES):
        return _build_pubmed_identifiers(_PMID_PATH.search(path), _PMCID.search(path))
    return PaperIdentifiers()


def _find_identifiers(text: str) -> PaperIdentifiers:
    identifiers = PaperIdentifiers.from_doi(text)
    if match := _ARXIV_REFERENCE.search(unquote(text)):
        identifiers = replace(identifiers, arxiv_id=parse_arxiv_id(match[1]))
    return identifiers or _build_pubmed_identifiers(
        _PMID_REFERENCE.search(text), _PMCID.search(text)
    )


def _build_pubmed_identifiers(
    pmid_match: re.Match[str] | None, pmcid_match: re.Match[str] | None
) -> PaperIdentifiers:
    return PaperIdentifiers(
        pmid=pmid_match[1] if pmid_match else None,
        pmcid=f"PMC{pmcid_match[1]}" if pmcid_match else None,
    )


def _build_link(identifiers: PaperIdentifiers) -> Link | None:
    url = identifiers.build_url()
    return Link(url, identifiers) if url else None
