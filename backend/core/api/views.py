"""Base views for the API."""

from typing import Any, ClassVar, cast

from django.http import HttpRequest, HttpResponse, HttpResponseBase, JsonResponse
from django.middleware.http import ConditionalGetMiddleware
from django.utils.decorators import decorator_from_middleware, method_decorator
from django.views import defaults
from django.views.decorators.cache import cache_control
from django.views.decorators.gzip import gzip_page
from drf_spectacular.utils import OpenApiParameter, OpenApiResponse, inline_serializer
from rest_framework.exceptions import NotFound
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.serializers import Serializer
from rest_framework.views import APIView

from accounts.models import DeviceToken, User
from core.api.schema import ErrorAwareSchema


class DeviceView(APIView):
    """A view that a signed-in device calls."""

    @property
    def user(self) -> User:
        return cast(User, self.request.user)

    @property
    def device(self) -> DeviceToken:
        return cast(DeviceToken, self.request.auth)

    def validate_body(self, serializer_class: type[Serializer[Any]]) -> dict[str, Any]:
        """Return the request's body in snake_case, or answer 400."""
        serializer = serializer_class(data=self.request.data)
        serializer.is_valid(raise_exception=True)
        return serializer.validated_data


class CollectionSchema(ErrorAwareSchema):
    def get_response_serializers(self) -> Any:
        item_serializer = cast(CollectionView, self.view).item_serializer_class
        name = item_serializer.__name__.removesuffix("Serializer")
        return {
            200: inline_serializer(f"{name}Collection", {"items": item_serializer(many=True)}),
            304: OpenApiResponse(description="The collection still has the given ETag."),
        }

    def get_override_parameters(self) -> list[Any]:
        if self.method != "GET":
            return []
        return [
            OpenApiParameter("If-None-Match", location=OpenApiParameter.HEADER),
            OpenApiParameter("ETag", location=OpenApiParameter.HEADER, response=[200, 304]),
        ]


class UncachedConditionalGetMiddleware(ConditionalGetMiddleware):
    """Adds an ETag to a no-store response too: the app keeps the ETag in its own database."""

    def needs_etag(self, response: HttpResponseBase) -> bool:
        return True


@method_decorator(
    [
        gzip_page,
        decorator_from_middleware(UncachedConditionalGetMiddleware),
        # The phone's HTTP cache would keep a copy of notes and reports after a sign-out.
        cache_control(private=True, no_store=True),
    ],
    name="dispatch",
)
class CollectionView(DeviceView):
    """GET returns `{items}`, a full snapshot. Its ETag is the body's hash, so it is never stale."""

    schema = CollectionSchema()
    item_serializer_class: ClassVar[type[Serializer[Any]]]

    def list_items(self, user: User) -> Any:
        """Return the items that `user` may see, in a stable order."""
        raise NotImplementedError

    def get(self, request: Request) -> Response:
        items = self.list_items(self.user)
        serializer = self.item_serializer_class(items, many=True, context={"user": self.user})
        return Response({"items": serializer.data})


class UnknownPathView(APIView):
    schema = None
    authentication_classes = ()

    def initial(self, request: Request, *args: Any, **kwargs: Any) -> None:
        raise NotFound


def handle_server_error(request: HttpRequest) -> HttpResponse:
    if request.path.startswith("/api/"):
        error = {"code": "server_error", "message": "The server failed. Try again later."}
        return JsonResponse(error, status=500)
    return defaults.server_error(request)
