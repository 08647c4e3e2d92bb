"""The fetcher against a server on loopback. No test here resolves a name."""

import asyncio
import gzip
import threading
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from ipaddress import ip_address

import pytest

from pincite.integrations.public_transport import PublicAddressTransport
from pincite.integrations.url_fetcher import (
    MAX_PAGE_BYTES,
    FetchError,
    FetchErrorCode,
    HttpUrlFetcher,
)

LOOPBACK = ip_address("127.0.0.1")


class RouteHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        self.server.requests.append(self)
        status, headers, body = self.server.routes[self.path]
        self.send_response(status)
        for name, value in headers.items():
            self.send_header(name, value)
        self.end_headers()
        self.wfile.write(body)

    def log_message(self, *_):
        pass


@pytest.fixture
def server():
    with ThreadingHTTPServer((str(LOOPBACK), 0), RouteHandler) as server:
        server.routes, server.requests = {}, []
        server.url = f"http://papers.example:{server.server_port}"
        threading.Thread(target=server.serve_forever, args=(0.01,), daemon=True).start()
        yield server
        server.shutdown()


async def resolve_to_loopback(_host):
    return [LOOPBACK]


def create_fetcher(**options):
    return HttpUrlFetcher(lambda: PublicAddressTransport(resolve_to_loopback, **options))


@pytest.fixture
def fetcher():
    return create_fetcher(is_allowed_address=lambda address: address == LOOPBACK)


async def get_error_code(fetch):
    with pytest.raises(FetchError) as error:
        await fetch
    return error.value.code


async def test_default_rule_sends_no_request_to_loopback(server):
    code = await get_error_code(create_fetcher().fetch_url(f"{server.url}/"))

    assert (code, server.requests) == (FetchErrorCode.BLOCKED, [])


async def test_address_is_checked_again_after_a_redirect(server):
    server.routes["/"] = (302, {"Location": "/internal"}, b"")
    verdicts = iter([True, False])
    fetcher = create_fetcher(is_allowed_address=lambda _: next(verdicts))

    code = await get_error_code(fetcher.fetch_url(f"{server.url}/"))

    assert (code, len(server.requests)) == (FetchErrorCode.BLOCKED, 1)


async def test_redirect_returns_the_final_url(server, fetcher):
    server.routes["/"] = (301, {"Location": "/paper"}, b"")
    server.routes["/paper"] = (200, {"Content-Type": "Text/HTML; charset=utf-8"}, b"text")

    resource = await fetcher.fetch_url(f"{server.url}/")

    assert (resource.url, resource.media_type) == (f"{server.url}/paper", "text/html")


async def test_cookie_lasts_for_one_fetch(server, fetcher):
    server.routes["/"] = (302, {"Location": "/paper", "Set-Cookie": "visit=1"}, b"")
    server.routes["/paper"] = (200, {}, b"text")

    await fetcher.fetch_url(f"{server.url}/")
    await fetcher.fetch_url(f"{server.url}/paper")

    assert [request.headers["Cookie"] for request in server.requests] == [None, "visit=1", None]


async def test_redirect_loop_is_unreachable(server, fetcher):
    server.routes["/"] = (302, {"Location": "/"}, b"")

    assert await get_error_code(fetcher.fetch_url(f"{server.url}/")) == FetchErrorCode.UNREACHABLE


async def test_redirect_to_another_scheme_is_blocked(server, fetcher):
    server.routes["/"] = (302, {"Location": server.url.replace("http", "ftp")}, b"")

    assert await get_error_code(fetcher.fetch_url(f"{server.url}/")) == FetchErrorCode.BLOCKED


async def test_size_limit_applies_to_the_decompressed_body(server, fetcher):
    server.routes["/"] = (
        200,
        {"Content-Encoding": "gzip"},
        gzip.compress(bytes(MAX_PAGE_BYTES + 1)),
    )

    assert await get_error_code(fetcher.fetch_url(f"{server.url}/")) == FetchErrorCode.TOO_LARGE


async def test_pdf_over_max_pdf_bytes_is_too_large(server, fetcher):
    server.routes["/"] = (200, {}, b"%PDF-1.7" + bytes(100))

    code = await get_error_code(fetcher.fetch_url(f"{server.url}/", max_pdf_bytes=100))

    assert code == FetchErrorCode.TOO_LARGE


async def test_html_served_as_pdf_is_not_a_pdf(server, fetcher):
    server.routes["/"] = (200, {"Content-Type": "application/pdf"}, b"<html>Sign in</html>")

    assert not (await fetcher.fetch_url(f"{server.url}/")).is_pdf


@pytest.mark.parametrize(
    ("status", "expected_code"),
    [
        (404, FetchErrorCode.NOT_FOUND),
        (403, FetchErrorCode.ACCESS_DENIED),
        (503, FetchErrorCode.UNREACHABLE),
    ],
)
async def test_error_status_has_a_code(server, fetcher, status, expected_code):
    server.routes["/"] = (status, {}, b"")

    assert await get_error_code(fetcher.fetch_url(f"{server.url}/")) == expected_code


async def test_timeout_covers_name_resolution():
    async def resolve_forever(_host):
        await asyncio.Event().wait()

    fetcher = HttpUrlFetcher(lambda: PublicAddressTransport(resolve_forever))

    code = await get_error_code(fetcher.fetch_url("https://slow.example/", timeout_seconds=0.01))

    assert code == FetchErrorCode.UNREACHABLE
