"""An HTTP transport that connects to public addresses only."""

import asyncio
import functools
import socket
from collections.abc import Awaitable, Callable
from ipaddress import IPv4Address, IPv6Address, ip_address, ip_network

import httpx2

IpAddress = IPv4Address | IPv6Address

CONNECT_TIMEOUT_SECONDS = 4.0
# Everything outside this range is local, reserved or a wrapper of an IPv4 address (NAT64).
IPV6_GLOBAL_UNICAST = ip_network("2000::/3")
# Ranges that `is_global` accepts in some Python versions: IETF protocol assignments, and 6to4.
SPECIAL_PURPOSE_NETWORKS = (ip_network("192.0.0.0/24"), ip_network("2002::/16"))

_get_ssl_context = functools.cache(httpx2.create_ssl_context)


class BlockedUrlError(Exception):
    pass


def is_public_address(address: IpAddress) -> bool:
    if address.version == 6 and address not in IPV6_GLOBAL_UNICAST:
        return False
    if any(address in network for network in SPECIAL_PURPOSE_NETWORKS):
        return False
    return address.is_global and not address.is_multicast


async def resolve_host(host: str) -> list[IpAddress]:
    results = await asyncio.get_running_loop().getaddrinfo(host, None, type=socket.SOCK_STREAM)
    return [ip_address(socket_address[0]) for *_, socket_address in results]


class PublicAddressTransport(httpx2.AsyncBaseTransport):
    """Resolves the host once per request, checks the addresses and connects to one of them.

    The connector receives the checked address instead of the name, so a second DNS answer
    cannot redirect the connection.
    """

    def __init__(
        self,
        resolver: Callable[[str], Awaitable[list[IpAddress]]] = resolve_host,
        is_allowed_address: Callable[[IpAddress], bool] = is_public_address,
        connector: httpx2.AsyncBaseTransport | None = None,
    ) -> None:
        self._resolver = resolver
        self._is_allowed_address = is_allowed_address
        # Without keep-alive, a TLS session verified for one host never serves another.
        self._connector = connector or httpx2.AsyncHTTPTransport(
            verify=_get_ssl_context(), limits=httpx2.Limits(max_keepalive_connections=0)
        )

    async def handle_async_request(self, request: httpx2.Request) -> httpx2.Response:
        url = request.url
        if url.scheme not in ("http", "https") or not url.host or (url.port or 0) > 65535:
            raise BlockedUrlError("url needs the scheme http or https, a host and a valid port")
        addresses = await self._resolver(url.raw_host.decode("ascii"))
        if not addresses or not all(map(self._is_allowed_address, addresses)):
            raise BlockedUrlError("host resolves to an address that is not public")

        for address in addresses[:-1]:
            try:
                return await self._send_to_address(request, address)
            except (httpx2.ConnectError, httpx2.ConnectTimeout):
                continue
        return await self._send_to_address(request, addresses[-1])

    async def aclose(self) -> None:
        await self._connector.aclose()

    async def _send_to_address(
        self, request: httpx2.Request, address: IpAddress
    ) -> httpx2.Response:
        pinned_request = httpx2.Request(
            request.method,
            request.url.copy_with(host=str(address)),
            headers=request.headers,
            extensions={
                "sni_hostname": request.url.raw_host.decode("ascii"),
                "timeout": {"connect": CONNECT_TIMEOUT_SECONDS},
            },
        )
        return await self._connector.handle_async_request(pinned_request)
