from unittest.mock import Mock

import pytest

from afterlisten.errors import RateLimitedError
from afterlisten.services.rate_limiter import RateLimiter

REQUESTS_PER_MINUTE = 6


@pytest.fixture
def get_time():
    return Mock(return_value=0)


@pytest.fixture
def limiter(get_time):
    return RateLimiter(REQUESTS_PER_MINUTE, get_time)


def count_allowed_requests(limiter):
    for allowed_count in range(100):
        try:
            limiter.count_request("key")
        except RateLimitedError:
            return allowed_count
    raise AssertionError("No request was refused.")


def test_allowance_of_a_minute_can_be_used_at_once(limiter):
    assert count_allowed_requests(limiter) == REQUESTS_PER_MINUTE


def test_one_request_is_allowed_after_retry_after_seconds(limiter, get_time):
    count_allowed_requests(limiter)
    with pytest.raises(RateLimitedError) as refusal:
        limiter.count_request("key")

    get_time.return_value += refusal.value.retry_after_seconds

    assert count_allowed_requests(limiter) == 1


def test_idle_time_does_not_raise_the_allowance(limiter, get_time):
    limiter.count_request("key")

    get_time.return_value += 3600

    assert count_allowed_requests(limiter) == REQUESTS_PER_MINUTE
