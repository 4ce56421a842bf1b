from typing import Any

from rest_framework.request import Request
from rest_framework.throttling import BaseThrottle

from core.rate_limits import count_request, get_client_identity


class ScopedClientThrottle(BaseThrottle):
    """Limits each client to the `RATE_LIMITS` of the view's `throttle_scope`."""

    wait_seconds: float | None = None

    def allow_request(self, request: Request, view: Any) -> bool:
        identity = get_client_identity(request)
        self.wait_seconds = count_request(scope=view.throttle_scope, identity=identity)
        return self.wait_seconds is None

    def wait(self) -> float | None:
        return self.wait_seconds
