"""The page on which a second administrator approves an identity custodian."""

from typing import Any

from django.contrib import admin
from django.http import HttpRequest, HttpResponse
from django.shortcuts import redirect
from django.template.response import TemplateResponse

from accounts.models import CustodianRequest, User
from accounts.selectors import list_verified_administrators
from accounts.services.roles import approve_custodian_request, decline_custodian_request
from core.admin import ScopedModelAdmin, get_staff_user
from core.admin.dialogs import dialog_action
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
        self.require_view_permission(request)
        organization_id = get_staff_user(request).organization_id
        requests = self.get_queryset(request).select_related("user", "requested_by")
        context = self.admin_site.each_context(request) | {
            "title": "Approvals",
            "custodian_requests": requests.order_by("requested_at"),
            "verified_administrators": list_verified_administrators(
                organization_id=organization_id
            ),
        }
        return TemplateResponse(request, "accounts/console/approvals.html", context)

    def change_view(self, request: HttpRequest, *args: Any, **kwargs: Any) -> HttpResponse:
        return redirect(LIST_VIEW_NAME)

    @dialog_action(
        permission="decide",
        title="Approve this identity custodian?",
        text="They can then reveal who filed a confidential report. Administrators, safety "
        "officers and custodians are told by e-mail.",
        submit_label="Approve now",
    )
    def approve(self, custodian_request: CustodianRequest, actor: User) -> str:
        approve_custodian_request(user=custodian_request.user, actor=actor)
        return f"{custodian_request.user} is now an identity custodian."

    @dialog_action(
        permission="decide",
        title="End this request?",
        text="The account keeps its other roles.",
        submit_label="End request",
    )
    def decline(self, custodian_request: CustodianRequest, actor: User) -> str:
        decline_custodian_request(user=custodian_request.user, actor=actor)
        return f"{custodian_request.user} does not become an identity custodian."
