"""Base views for the API."""

import gzip
from dataclasses import dataclass
from threading import Lock
from typing import Any, ClassVar, cast

from django.core.cache import cache
from django.http import HttpRequest, HttpResponse, HttpResponseNotModified, JsonResponse
from django.utils.crypto import salted_hmac
from django.utils.decorators import method_decorator
from django.utils.http import parse_etags
from django.utils.text import compress_string
from django.views import defaults
from django.views.decorators.cache import cache_control
from drf_spectacular.utils import OpenApiParameter, OpenApiResponse, inline_serializer
from rest_framework.exceptions import NotFound
from rest_framework.renderers import JSONRenderer
from rest_framework.request import Request
from rest_framework.serializers import Serializer
from rest_framework.views import APIView

from accounts.models import DeviceToken, User
from core.api.schema import ErrorAwareSchema
from core.row_hashes import RowHashes, hash_rows, sum_hashes
from core.source_hash import calculate_source_hash

ETAG_DIGIT_COUNT = 20


def validate_data(serializer_class: type[Serializer[Any]], data: Any) -> dict[str, Any]:
    """Return `data` in snake_case, or answer 400."""
    serializer = serializer_class(data=data)
    serializer.is_valid(raise_exception=True)
    return serializer.validated_data


class DeviceView(APIView):
    """A view that a signed-in device calls."""

    @property
    def user(self) -> User:
        return cast(User, self.request.user)

    @property
    def device(self) -> DeviceToken:
        return cast(DeviceToken, self.request.auth)

    def validate_body(self, serializer_class: type[Serializer[Any]]) -> dict[str, Any]:
        return validate_data(serializer_class, self.request.data)

    def validate_query(self, serializer_class: type[Serializer[Any]]) -> dict[str, Any]:
        return validate_data(serializer_class, self.request.query_params)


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


@dataclass(frozen=True)
class Snapshot:
    gzipped_body: bytes
    etag: str | None


# The phone's HTTP cache would keep a copy of notes and reports after a sign-out.
@method_decorator(cache_control(private=True, no_store=True), name="dispatch")
class CollectionView(DeviceView):
    """GET returns `{items}`, a full snapshot. A 304 reads only hashes of the rows behind it."""

    schema = CollectionSchema()
    item_serializer_class: ClassVar[type[Serializer[Any]]]

    def list_items(self, user: User) -> Any:
        """Return the items that `user` may see, in a stable order."""
        raise NotImplementedError

    @classmethod
    def hash_items(cls, user: User) -> list[RowHashes]:
        """Return queries that cover everything in the body, within the limits of `sum_hashes`."""
        return [hash_rows(cls().list_items(user))]

    def calculate_etag(self) -> str:
        hash_sums = sum_hashes(self.hash_items, self.user)
        # Another release can serialize the same rows differently, or migrate immutable ones.
        inputs = [calculate_source_hash(), self.user.organization_id, *hash_sums]
        # It is keyed because a hashed row can have columns that its user may not read.
        digest = salted_hmac(type(self).__qualname__, repr(inputs), algorithm="sha256").hexdigest()
        return f'W/"{digest[:ETAG_DIGIT_COUNT]}"'

    def get_snapshot(self, etag: str) -> Snapshot:
        serializer = self.item_serializer_class(self.list_items(self.user), many=True)
        body = JSONRenderer().render({"items": serializer.data})
        # After a concurrent write, the body may not be the one that `etag` stands for.
        return Snapshot(compress_string(body), etag if self.calculate_etag() == etag else None)

    def get(self, request: Request) -> HttpResponse:
        etag = self.calculate_etag()
        if etag in parse_etags(request.META.get("HTTP_IF_NONE_MATCH", "")):
            return HttpResponseNotModified(headers={"ETag": etag})
        snapshot = self.get_snapshot(etag)
        body, headers = snapshot.gzipped_body, {"ETag": snapshot.etag} if snapshot.etag else {}
        if "gzip" in request.META.get("HTTP_ACCEPT_ENCODING", ""):
            headers["Content-Encoding"] = "gzip"
        else:
            body = gzip.decompress(body)
        return HttpResponse(body, content_type="application/json", headers=headers)


class SharedCollectionView(CollectionView):
    """Published content, which a whole audience requests at once. A process builds it once."""

    build_lock: ClassVar[Lock]

    def __init_subclass__(cls) -> None:
        super().__init_subclass__()
        cls.build_lock = Lock()

    def get_snapshot(self, etag: str) -> Snapshot:
        with self.build_lock:
            if snapshot := cache.get(etag):
                return snapshot
            snapshot = super().get_snapshot(etag)
            if snapshot.etag:
                cache.set(etag, snapshot)
            return snapshot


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
