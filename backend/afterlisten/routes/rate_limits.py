from ipaddress import IPv6Address, IPv6Network

from fastapi.requests import HTTPConnection

from afterlisten.errors import UnauthenticatedError
from afterlisten.routes.dependencies import SessionClaimsDep, read_session_claims
from afterlisten.services.rate_limiter import RateLimiter
from afterlisten.settings import Settings

# A 429 would make a load balancer remove a healthy instance.
UNLIMITED_PATH = "/health"
# One subscriber controls every address of a network of this size.
IPV6_PREFIX_LENGTH = 64


class RateLimiters:
    def __init__(self, settings: Settings) -> None:
        self.user = RateLimiter(settings.user_requests_per_minute)
        self.address = RateLimiter(settings.address_requests_per_minute)
        self.catalog_search = RateLimiter(settings.catalog_searches_per_minute)


def get_address_key(connection: HTTPConnection) -> str:
    host = connection.client.host if connection.client else ""
    try:
        address = IPv6Address(host)
    except ValueError:
        return host
    return str(address.ipv4_mapped or IPv6Network((int(address), IPV6_PREFIX_LENGTH), strict=False))


def limit_request_rate(connection: HTTPConnection) -> None:
    """Count a request against its user, or against its address if it has no valid token."""
    if connection.scope["path"] == UNLIMITED_PATH:
        return
    limiters: RateLimiters = connection.app.state.rate_limiters
    try:
        claims = read_session_claims(connection)
    except UnauthenticatedError:
        limiters.address.count_request(get_address_key(connection))
    else:
        limiters.user.count_request(claims.user_id)


async def limit_catalog_searches(connection: HTTPConnection, claims: SessionClaimsDep) -> None:
    limiters: RateLimiters = connection.app.state.rate_limiters
    limiters.catalog_search.count_request(claims.user_id)
