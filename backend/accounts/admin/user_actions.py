"""The dialogs at the top of an account's page."""

from typing import Any

from django.http import HttpRequest, HttpResponse
from unfold.decorators import action

from accounts.admin.forms import EmailChangeForm, RolesForm
from accounts.roles import Role
from accounts.services import email_changes, passwords, roles, second_factor
from core.admin import ScopedModelAdmin, get_staff_user
from core.admin.dialogs import run_dialog_action


class UserActionsAdmin(ScopedModelAdmin):
    actions_detail = ["change_roles", "change_email", "send_password_link", "reset_authenticator"]

    def has_password_link_permission(self, request: HttpRequest, object_id: str) -> bool:
        return self.has_change_permission(request)

    def has_email_permission(self, request: HttpRequest, object_id: str) -> bool:
        user = self.get_object(request, object_id)
        return self.has_change_permission(request) and bool(user and user.has_usable_password())

    def has_roles_permission(self, request: HttpRequest, object_id: str) -> bool:
        is_other_user = self.get_object(request, object_id) not in (None, request.user)
        return request.user.has_perm("accounts.manage_roles") and is_other_user

    def has_authenticator_permission(self, request: HttpRequest, object_id: str) -> bool:
        return self.has_roles_permission(request, object_id) and second_factor.has_authenticator(
            user=self.get_object_or_404(request, object_id)
        )

    @action(
        description="Roles",
        icon="badge",
        permissions=["roles"],
        dialog={
            "title": "Console roles",
            "description": "An account with no role uses only the app.",
            "form_class": RolesForm,
            "form_submit_text": "Save roles",
        },
    )
    def change_roles(self, request: HttpRequest, form: Any, object_id: str) -> HttpResponse:
        user = self.get_object_or_404(request, object_id)
        new_roles = form.cleaned_data["roles"]
        message = f"The roles of {user.name} are saved."
        if Role.IDENTITY_CUSTODIAN in set(new_roles) - set(user.roles):
            message += " Identity custodian waits for a second administrator, under Approvals."
        return run_dialog_action(
            request,
            user,
            lambda: roles.change_roles(user=user, roles=new_roles, actor=get_staff_user(request)),
            success_message=message,
        )

    @action(
        description="Change e-mail",
        icon="alternate_email",
        permissions=["email"],
        dialog={
            "title": "Change the e-mail address?",
            "description": "A link goes to the new address. The change takes effect when the "
            "account's owner opens it and enters their password.",
            "form_class": EmailChangeForm,
            "form_submit_text": "Send link",
        },
    )
    def change_email(self, request: HttpRequest, form: Any, object_id: str) -> HttpResponse:
        user, actor = self.get_object_or_404(request, object_id), get_staff_user(request)
        email = form.cleaned_data["email"]
        return run_dialog_action(
            request,
            user,
            lambda: email_changes.request_email_change(user=user, email=email, actor=actor),
            success_message=f"The address stays {email}."
            if email == user.email
            else f"A confirmation link is on its way to {email}.",
        )

    @action(
        description="Send password link",
        icon="mail",
        permissions=["password_link"],
        dialog={
            "title": "Send a password link?",
            "description": "It goes to the account's e-mail address and works once, for 7 days.",
            "form_submit_text": "Send link",
        },
    )
    def send_password_link(self, request: HttpRequest, form: Any, object_id: str) -> HttpResponse:
        user = self.get_object_or_404(request, object_id)
        return run_dialog_action(
            request,
            user,
            lambda: passwords.send_password_link(user=user, actor=get_staff_user(request)),
            success_message=f"A password link is on its way to {user.email}.",
        )

    @action(
        description="Reset authenticator",
        icon="lock_reset",
        permissions=["authenticator"],
        dialog={
            "title": "Reset the authenticator?",
            "description": "Do this only when you are sure who is asking. They set up a new one "
            "after their password, and are told by e-mail.",
            "form_submit_text": "Reset now",
        },
    )
    def reset_authenticator(self, request: HttpRequest, form: Any, object_id: str) -> HttpResponse:
        user = self.get_object_or_404(request, object_id)
        return run_dialog_action(
            request,
            user,
            lambda: second_factor.reset_authenticator(user=user, actor=get_staff_user(request)),
            success_message=f"{user.name} sets up a new authenticator at their next sign-in.",
        )
