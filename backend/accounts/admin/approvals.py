"""The page on which a second administrator approves an identity custodian."""

from typing import Any

from django.contrib import admin
from django.core.exceptions import PermissionDenied
from django.http import HttpRequest, HttpResponse
from django.shortcuts import redirect
from django.template.response import TemplateResponse
from unfold.decorators import action

from accounts.models import CustodianRequest
from accounts.services.roles import approve_custodian_request, decline_custodian_request
from core.admin import ScopedModelAdmin, get_staff_user
from core.admin.dialogs import run_dialog_action
from core.admin.read_only import ReadOnlyAdminMixin

LIST_VIEW_NAME = "admin:accounts_custodianrequest_changelist"


@admin.register(CustodianRequest)
class CustodianRequestAdmin(ReadOnlyAdminMixin, ScopedModelAdmin):
    navigation_section = "People"
    navigation_icon = "how_to_reg"
    navigation_order = 3

    def has_decide_permission(self, request: HttpRequest) -> bool:
        return request.user.has_perm("accounts.manage_roles")

    def list_object_views(self) -> list[tuple[str, Any, str]]:
        return [("approve/", self.approve, "approve"), ("decline/", self.decline, "decline")]

    def changelist_view(self, request: HttpRequest, extra_context: Any = None) -> HttpResponse:
        if not self.has_view_permission(request):
            raise PermissionDenied
        requests = self.get_queryset(request).select_related("user", "requested_by")
        context = self.admin_site.each_context(request) | {
            "title": "Approvals",
            "custodian_requests": requests.order_by("requested_at"),
        }
        return TemplateResponse(request, "accounts/console/approvals.html", context)

    def change_view(self, request: HttpRequest, *args: Any, **kwargs: Any) -> HttpResponse:
        return redirect(LIST_VIEW_NAME)

    @action(
        permissions=["decide"],
        dialog={
            "title": "Approve this identity custodian?",
            "description": "They can then reveal who filed a confidential report. Administrators, "
            "safety officers and custodians are told by e-mail.",
            "form_submit_text": "Approve now",
        },
    )
    def approve(self, request: HttpRequest, form: Any, object_id: str) -> HttpResponse:
        user = self.get_object_or_404(request, object_id).user
        return run_dialog_action(
            request,
            user,
            lambda: approve_custodian_request(user=user, actor=get_staff_user(request)),
            success_message=f"{user.name} is now an identity custodian.",
        )

    @action(
        permissions=["decide"],
        dialog={
            "title": "End this request?",
            "description": "The account keeps its other roles.",
            "form_submit_text": "End request",
        },
    )
    def decline(self, request: HttpRequest, form: Any, object_id: str) -> HttpResponse:
        user = self.get_object_or_404(request, object_id).user
        return run_dialog_action(
            request,
            user,
            lambda: decline_custodian_request(user=user, actor=get_staff_user(request)),
            success_message=f"{user.name} does not become an identity custodian.",
        )
