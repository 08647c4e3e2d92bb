"""The address rule. The resolver and the connector are injected, so no socket is opened."""

from ipaddress import ip_address

import httpx2
import pytest

from pincite.integrations.public_transport import (
    BlockedUrlError,
    PublicAddressTransport,
    is_public_address,
)

PUBLIC_IPV4 = "93.184.215.14"
PUBLIC_IPV6 = "2606:2800:21f:cb07::1"


def create_transport(addresses, handle_request):
    async def resolve_host(_host):
        return [ip_address(address) for address in addresses]

    return PublicAddressTransport(resolve_host, connector=httpx2.MockTransport(handle_request))


def describe_request(request):
    names = [request.url.host, request.headers["Host"], request.extensions["sni_hostname"]]
    return httpx2.Response(200, json=names)


async def send_request(transport, url="https://papers.example/"):
    return await transport.handle_async_request(httpx2.Request("GET", url))


@pytest.mark.parametrize(
    "address",
    [
        *["0.0.0.0", "10.0.0.1", "100.64.0.1", "127.0.0.1", "169.254.0.1", "172.16.0.1"],
        *["192.0.0.192", "192.168.0.1", "224.0.0.1", "255.255.255.255"],
        *["::", "::1", "fe80::1", "fd00::1", "ff02::1"],
        *["::ffff:10.0.0.1", "64:ff9b::a00:1", "2002:a00:1::"],
    ],
)
def test_special_address_is_not_public(address):
    assert not is_public_address(ip_address(address))


@pytest.mark.parametrize("address", [PUBLIC_IPV4, PUBLIC_IPV6])
async def test_connector_gets_the_checked_address_and_the_host_name(address):
    response = await send_request(create_transport([address], describe_request))

    assert response.json() == [address, "papers.example", "papers.example"]


async def test_host_with_one_private_address_is_blocked():
    with pytest.raises(BlockedUrlError):
        await send_request(create_transport([PUBLIC_IPV4, "10.0.0.1"], describe_request))


@pytest.mark.parametrize("url", ["ftp://papers.example/", "file:///a", "http://a.example:70000/"])
async def test_url_without_http_scheme_host_or_valid_port_is_blocked(url):
    with pytest.raises(BlockedUrlError):
        await send_request(create_transport([PUBLIC_IPV4], describe_request), url)


async def test_next_address_is_tried_after_a_connect_error():
    def refuse_ipv6(request):
        if request.url.host == PUBLIC_IPV6:
            raise httpx2.ConnectError("no route")
        return describe_request(request)

    response = await send_request(create_transport([PUBLIC_IPV6, PUBLIC_IPV4], refuse_ipv6))

    assert response.json()[0] == PUBLIC_IPV4
