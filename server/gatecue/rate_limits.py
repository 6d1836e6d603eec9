import logging
import math
import time
from typing import Annotated, Literal

from fastapi import Depends, Request
from limits import parse_many
from limits.errors import StorageError
from limits.storage import MemoryStorage, RedisStorage
from limits.strategies import MovingWindowRateLimiter

from gatecue.errors import ApiError, ErrorCode
from gatecue.settings import Settings

logger = logging.getLogger(__name__)

REDIS_TIMEOUT_SECONDS = 0.5
REDIS_RETRY_INTERVAL_SECONDS = 10

LimitName = Literal["signin", "signup", "links", "reports", "imports", "hub_reads"]


class RateLimiter:
    """Counts in Redis, and per process while Redis is down or not configured."""

    def __init__(self, settings: Settings) -> None:
        self.settings = settings
        self.process_limiter = MovingWindowRateLimiter(MemoryStorage())
        self.redis_limiter = None
        self.redis_retry_time = 0.0
        if settings.redis_url:
            storage = RedisStorage(
                settings.redis_url,
                wrap_exceptions=True,
                socket_timeout=REDIS_TIMEOUT_SECONDS,
                socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
            )
            self.redis_limiter = MovingWindowRateLimiter(storage)

    def enforce_limit(self, name: LimitName, key: object) -> None:
        """Count a request by `key`, and raise `rate_limited` beyond RATE_LIMIT_<name>."""
        if self.redis_limiter and time.monotonic() >= self.redis_retry_time:
            try:
                return self.count_request(self.redis_limiter, name, str(key))
            except StorageError:
                logger.warning("Redis is unavailable; rate limits are counted per process.")
                self.redis_retry_time = time.monotonic() + REDIS_RETRY_INTERVAL_SECONDS
        return self.count_request(self.process_limiter, name, str(key))

    def count_request(self, limiter: MovingWindowRateLimiter, name: LimitName, key: str) -> None:
        for limit in parse_many(getattr(self.settings, f"rate_limit_{name}")):
            if not limiter.hit(limit, name, key):
                reset_time = limiter.get_window_stats(limit, name, key).reset_time
                retry_after_seconds = max(1, math.ceil(reset_time - time.time()))
                raise ApiError(
                    ErrorCode.RATE_LIMITED,
                    f"The {name} limit of {limit} was exceeded.",
                    {"Retry-After": str(retry_after_seconds)},
                )


async def get_rate_limiter(request: Request) -> RateLimiter:
    rate_limiter: RateLimiter = request.app.state.rate_limiter
    return rate_limiter


async def get_client_address(request: Request) -> str:
    return request.client.host if request.client else "unknown"


AppRateLimiter = Annotated[RateLimiter, Depends(get_rate_limiter)]
ClientAddress = Annotated[str, Depends(get_client_address)]
