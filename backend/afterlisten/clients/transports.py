from dataclasses import dataclass, field

import httpx


@dataclass(frozen=True)
class Transports:
    """HTTP transports to external services. The dev entry point and the tests pass fakes."""

    google: httpx.AsyncBaseTransport = field(default_factory=httpx.AsyncHTTPTransport)
    podcast_index: httpx.AsyncBaseTransport = field(default_factory=httpx.AsyncHTTPTransport)
