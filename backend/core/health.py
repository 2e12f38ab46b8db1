"""GET /health: 200 if PostgreSQL and Redis both answer, and 503 otherwise."""

from django.conf import settings
from django.db import DatabaseError, connection
from django.http import HttpRequest, HttpResponse, JsonResponse
from django.utils.deprecation import MiddlewareMixin
from redis import Redis, RedisError
from redis.backoff import NoBackoff
from redis.retry import Retry

HEALTH_PATH = "/health"
REDIS_TIMEOUT_SECONDS = 2


def is_database_available() -> bool:
    try:
        with connection.cursor() as cursor:
            cursor.execute("SELECT 1")
    except DatabaseError:
        return False
    return True


def is_redis_available() -> bool:
    try:
        with Redis.from_url(
            settings.REDIS_URL,
            socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
            socket_timeout=REDIS_TIMEOUT_SECONDS,
            retry=Retry(NoBackoff(), retries=0),
        ) as client:
            client.ping()
    except RedisError:
        return False
    return True


class HealthMiddleware(MiddlewareMixin):
    """Runs before the host check and the HTTPS redirect: a load balancer probes by address."""

    def process_request(self, request: HttpRequest) -> HttpResponse | None:
        if request.path != HEALTH_PATH:
            return None
        results = {"postgresql": is_database_available(), "redis": is_redis_available()}
        return JsonResponse(
            {name: "ok" if is_up else "unavailable" for name, is_up in results.items()},
            status=200 if all(results.values()) else 503,
            headers={"Cache-Control": "no-store"},
        )
