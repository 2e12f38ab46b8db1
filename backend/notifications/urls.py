from django.urls import path

from notifications.consumers import EventsConsumer
from notifications.views import PushTokenView

urlpatterns = [
    path("push-token", PushTokenView.as_view()),
]

websocket_urlpatterns = [
    path("api/v1/events", EventsConsumer.as_asgi()),
]
