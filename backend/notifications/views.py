from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from core.api.views import DeviceView
from notifications.serializers import PushTokenSerializer
from notifications.services import save_push_token


class PushTokenView(DeviceView):
    @extend_schema(request=PushTokenSerializer, responses={204: None})
    def put(self, request: Request) -> Response:
        """Store the push token of this device."""
        save_push_token(device=self.device, **self.validate_body(PushTokenSerializer))
        return Response(status=204)
