from ipaddress import IPv4Address, ip_address, ip_network
from typing import Annotated

from fastapi import Depends, Request

# An IPv6 subscriber usually controls a whole /56 network.
IPV6_PREFIX_LENGTH = 56


async def get_client_address(request: Request) -> str:
    """Return the IPv4 address or the IPv6 network that rate limits count.

    `ProxyHeadersMiddleware` has already replaced a trusted proxy's address with its client's.
    """
    host = request.client.host if request.client else ""
    try:
        address = ip_address(host)
    except ValueError:
        return "unknown"
    if isinstance(address, IPv4Address):
        return str(address)
    return str(address.ipv4_mapped or ip_network((address, IPV6_PREFIX_LENGTH), strict=False))


ClientAddress = Annotated[str, Depends(get_client_address)]
