"""Answers API requests before the middleware that only browsers need.

Under ASGI, each middleware hook is a switch to the request's thread and back, and together they
cost more than most views. The API has no sessions, cookies or messages, so it runs its own short
chain in one switch.
"""

from typing import Any

from django.http import HttpRequest, HttpResponseBase
from django.middleware.common import CommonMiddleware
from django.middleware.security import SecurityMiddleware
from django.template.response import SimpleTemplateResponse
from django.urls import resolve
from django.utils.deprecation import MiddlewareMixin

API_PATH_PREFIX = "/api/"
# These govern only an HTML document, and would be a fifth of each 304 response.
DOCUMENT_HEADERS = ("Cross-Origin-Opener-Policy", "Referrer-Policy")


def call_view(request: HttpRequest) -> HttpResponseBase:
    match = request.resolver_match = resolve(request.path_info)
    response = match.func(request, *match.args, **match.kwargs)
    return response.render() if isinstance(response, SimpleTemplateResponse) else response


class ApiMiddleware(MiddlewareMixin):
    def __init__(self, get_response: Any) -> None:
        super().__init__(get_response)
        get_common_response: Any = CommonMiddleware(call_view)
        self.get_api_response: Any = SecurityMiddleware(get_common_response)

    def process_request(self, request: HttpRequest) -> HttpResponseBase | None:
        if not request.path_info.startswith(API_PATH_PREFIX):
            return None
        response = self.get_api_response(request)
        for name in DOCUMENT_HEADERS:
            del response[name]
        return response
