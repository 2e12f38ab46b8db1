"""The ASGI application: `uvicorn config.asgi:application`."""

import os

from channels.routing import ProtocolTypeRouter, URLRouter
from django.conf import settings
from django.core.asgi import get_asgi_application
from django.core.management import call_command

from core.api.queueing import ReadQueueMiddleware

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")

http_application = ReadQueueMiddleware(get_asgi_application(), settings.DATABASE_POOL_SIZE)

# An ASGI server runs no system checks, and a missing variable must stop it at startup.
call_command("check", tags=["environment"])

# This imports models, which needs the setup that get_asgi_application does.
from notifications.urls import websocket_urlpatterns  # noqa: E402

application = ProtocolTypeRouter(
    {"http": http_application, "websocket": URLRouter(websocket_urlpatterns)}
)
