import socket
from unittest.mock import patch

from django.db import OperationalError, connection


def test_health_is_ok_over_http_and_by_address(client, db, settings):
    settings.ALLOWED_HOSTS, settings.SECURE_SSL_REDIRECT = ["crew.example.com"], True

    response = client.get("/health", headers={"host": "127.0.0.1"})

    assert (response.status_code, response.json()) == (200, {"postgresql": "ok", "redis": "ok"})


def test_health_names_an_unavailable_redis(client, db, settings):
    with socket.socket() as closed_port:
        closed_port.bind(("127.0.0.1", 0))
        settings.REDIS_URL = f"redis://127.0.0.1:{closed_port.getsockname()[1]}"

        response = client.get("/health")

    assert (response.status_code, response.json()["redis"]) == (503, "unavailable")


def test_health_names_an_unavailable_database(client, db):
    with patch.object(connection, "cursor", side_effect=OperationalError):
        response = client.get("/health")

    assert (response.status_code, response.json()["postgresql"]) == (503, "unavailable")
