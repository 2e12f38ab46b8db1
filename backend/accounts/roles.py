"""The console's roles, and the Django permissions that each one holds. There is no superuser."""

from django.db import models


class Role(models.TextChoices):
    ADMINISTRATOR = "administrator", "Account administrator"
    PUBLISHER = "publisher", "Publisher"
    SAFETY_OFFICER = "safety_officer", "Safety officer"
    IDENTITY_CUSTODIAN = "identity_custodian", "Identity custodian"
    LINE_MANAGER = "line_manager", "Line manager"


ROLE_SUMMARIES = {
    Role.ADMINISTRATOR: "Accounts, roles, devices and the audit log.",
    Role.PUBLISHER: "Manuals, bulletins, newsletters, courses and their compliance.",
    Role.SAFETY_OFFICER: "Reads, answers and closes safety reports.",
    Role.IDENTITY_CUSTODIAN: "Reveals a confidential reporter. A second administrator approves it.",
    Role.LINE_MANAGER: "Compliance and devices. No safety reports.",
}


def list_edit_permissions(*model_labels: str) -> set[str]:
    """Return the view, add, change and delete permissions of each "app.model"."""
    return {
        label.replace(".", f".{verb}_")
        for label in model_labels
        for verb in ("view", "add", "change", "delete")
    }


COMPLIANCE_PERMISSIONS = {"compliance.view_assignmentevent", "training.view_quizattempt"}

ROLE_PERMISSIONS: dict[str, set[str]] = {
    Role.ADMINISTRATOR: {
        *list_edit_permissions("accounts.crewgroup"),
        "accounts.view_user",
        "accounts.add_user",
        "accounts.change_user",
        "accounts.manage_roles",
        "accounts.view_custodianrequest",
        "accounts.view_devicetoken",
        "accounts.revoke_device",
        "accounts.view_organization",
        "accounts.change_organization",
        "audit.view_auditentry",
    },
    Role.PUBLISHER: {
        *list_edit_permissions(
            "documents.document",
            "documents.revision",
            "bulletins.bulletin",
            "newsletters.newsletter",
            "training.course",
        ),
        "documents.publish_revision",
        "bulletins.publish_bulletin",
        "newsletters.publish_newsletter",
        "training.publish_course",
        *COMPLIANCE_PERMISSIONS,
    },
    Role.SAFETY_OFFICER: {"reports.view_report", "reports.review_report"},
    Role.IDENTITY_CUSTODIAN: {"reports.view_report", "reports.reveal_reporter"},
    Role.LINE_MANAGER: {*COMPLIANCE_PERMISSIONS, "accounts.view_devicetoken"},
}
