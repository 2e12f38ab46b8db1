"""The desktop pages on which crew list and delete their own drafts, and sign in and out."""

from typing import Any
from uuid import UUID, uuid4

from django.contrib import messages
from django.contrib.auth.views import LoginView, redirect_to_login
from django.core.exceptions import BadRequest
from django.http import HttpRequest, HttpResponse, HttpResponseBase, StreamingHttpResponse
from django.shortcuts import get_object_or_404, redirect
from django.urls import reverse
from django.utils.decorators import method_decorator
from django.views import View
from django.views.decorators.cache import never_cache
from django.views.generic import TemplateView

from accounts.forms import SignInForm
from accounts.models import User
from accounts.pages.base import ConsoleThemeMixin
from core.files import stream_stored_file
from reports.desktop.forms import BaseVersionForm
from reports.desktop.session import end_session, get_session_user, start_session
from reports.errors import ReportConflictError
from reports.models import UpdateSource
from reports.selectors import get_photo_or_404, list_own_drafts
from reports.services.drafts import delete_draft


class SignInView(ConsoleThemeMixin, LoginView):
    form_class = SignInForm
    template_name = "reports/desktop/sign_in.html"
    next_page = "drafts:list"
    extra_context = {"title": "Report drafts"}

    def form_valid(self, form: Any) -> HttpResponse:
        start_session(self.request, form.get_user())
        return redirect(self.get_success_url())


class SignOutView(View):
    def post(self, request: HttpRequest) -> HttpResponse:
        end_session(request)
        return redirect("drafts:sign-in")


@method_decorator(never_cache, name="dispatch")
class CrewView(View):
    """A page for a crew member who signed in to the drafts page."""

    user: User

    def dispatch(self, request: HttpRequest, *args: Any, **kwargs: Any) -> HttpResponseBase:
        user = get_session_user(request)
        if user is None:
            return self.handle_missing_session()
        self.user = user
        return super().dispatch(request, *args, **kwargs)

    def handle_missing_session(self) -> HttpResponse:
        return redirect_to_login(self.request.get_full_path(), reverse("drafts:sign-in"))


class DraftListView(CrewView, ConsoleThemeMixin, TemplateView):
    template_name = "reports/desktop/list.html"

    def get_context_data(self, **kwargs: Any) -> dict[str, Any]:
        drafts = list_own_drafts(user=self.user).prefetch_related("attachments")
        return super().get_context_data(title="Report drafts", drafts=drafts)


class NewDraftView(CrewView):
    def get(self, request: HttpRequest) -> HttpResponse:
        """Choose an id. Nothing is stored until the first save."""
        return redirect(reverse("drafts:edit", args=[uuid4()], query=request.GET))


class DeleteDraftView(CrewView, ConsoleThemeMixin, TemplateView):
    template_name = "reports/desktop/delete.html"

    def get_context_data(self, **kwargs: Any) -> dict[str, Any]:
        draft = get_object_or_404(list_own_drafts(user=self.user), pk=kwargs["report_id"])
        return super().get_context_data(title="Delete this draft?", draft=draft)

    def post(self, request: HttpRequest, report_id: UUID) -> HttpResponse:
        form = BaseVersionForm(request.POST)
        if not form.is_valid():
            raise BadRequest("base_version must be a non-negative integer.")
        try:
            delete_draft(
                user=self.user,
                report_id=report_id,
                source=UpdateSource.CONSOLE,
                **form.cleaned_data,
            )
        except ReportConflictError as error:
            messages.error(request, f"{error.message} Nothing was deleted.")
        else:
            messages.success(request, "The draft is deleted.")
        return redirect("drafts:list")


class DraftPhotoView(CrewView):
    def get(self, request: HttpRequest, report_id: UUID, key: UUID) -> StreamingHttpResponse:
        drafts = list_own_drafts(user=self.user)
        photo = get_photo_or_404(reports=drafts, report_id=report_id, key=key)
        return stream_stored_file(photo.file_name, content_type="image/jpeg")
