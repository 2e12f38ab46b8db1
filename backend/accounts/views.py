from typing import Any

from django.utils.decorators import method_decorator
from django.views.decorators.cache import never_cache
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.assignments import list_assignments
from accounts.authentication import authenticate_user
from accounts.models import User
from accounts.serializers import (
    AccountQuerySerializer,
    AccountSerializer,
    CredentialsSerializer,
    DeviceStatusSerializer,
    SessionSerializer,
)
from accounts.services.devices import record_device_status, register_device, sign_out_device
from core.api.views import DeviceView, validate_data


def build_account(user: User, *, omit_ids: bool = False) -> dict[str, Any]:
    profile = {"user": user, "organization": user.organization}
    return profile if omit_ids else profile | {"assignments": list_assignments(user=user)}


class LoginView(APIView):
    authentication_classes = ()
    permission_classes = ()

    @extend_schema(request=CredentialsSerializer, responses=SessionSerializer)
    def post(self, request: Request) -> Response:
        """Sign a device in. Errors: 401 `invalid_credentials`, 403 `disabled`, 429 `locked_out`."""
        credentials = validate_data(CredentialsSerializer, request.data)
        device_name = credentials.pop("device_name")
        user = authenticate_user(request._request, **credentials)
        device = register_device(user=user, device_name=device_name)
        return Response(SessionSerializer(build_account(user) | {"token": device.key}).data)


class LogoutView(DeviceView):
    @extend_schema(request=None, responses={204: None})
    def post(self, request: Request) -> Response:
        """Delete this device's token. The user's other devices stay signed in."""
        sign_out_device(device=self.device)
        return Response(status=204)


@method_decorator(never_cache, name="dispatch")
class AssignmentsView(DeviceView):
    @extend_schema(parameters=[AccountQuerySerializer], responses=AccountSerializer)
    def get(self, request: Request) -> Response:
        """Return the user, their organization and the ids of the content assigned to them."""
        query = AccountQuerySerializer(data=request.query_params)
        query.is_valid(raise_exception=True)
        return Response(AccountSerializer(build_account(self.user, **query.validated_data)).data)


class DeviceStatusView(DeviceView):
    @extend_schema(request=DeviceStatusSerializer, responses={204: None})
    def put(self, request: Request) -> Response:
        """Report that this device synced today, and which revisions it holds."""
        record_device_status(device=self.device, **self.validate_body(DeviceStatusSerializer))
        return Response(status=204)
