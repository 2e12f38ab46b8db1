import re
from typing import Any

from django import forms
from django.core.files.uploadedfile import UploadedFile
from django.http import HttpRequest
from django.shortcuts import get_object_or_404
from unfold.forms import BaseDialogForm
from unfold.widgets import UnfoldAdminFileFieldWidget, UnfoldAdminTextareaWidget

from core.admin import get_staff_user
from core.audience import list_audience_users
from core.errors import ApplicationError
from core.scoping import scope_to_organization
from documents.models import Revision
from documents.rendering import MAX_PAGE_COUNT, MAX_PDF_BYTE_COUNT, UnusablePdfError
from documents.selectors import find_revision_in_force, list_published_revisions
from documents.services.revisions import inspect_upload, reserve_version


class RevisionForm(forms.ModelForm[Revision]):
    class Meta:
        widgets = {"summary": UnfoldAdminTextareaWidget(attrs={"rows": 3})}

    def clean_version(self) -> str:
        """Drop a typed "Rev" or "Revision", because every screen adds that prefix."""
        return re.sub(r"(?i)^rev(ision)?\b\.?\s*(?=\w)", "", self.cleaned_data["version"])

    def clean(self) -> dict[str, Any] | None:
        # Only the upload form has a `document` field.
        document = self.cleaned_data.get("document") or getattr(self.instance, "document", None)
        version = self.cleaned_data.get("version")
        if document and version:
            try:
                reserve_version(document=document, version=version, revision_id=self.instance.id)
            except ApplicationError as error:
                self.add_error("version", error.message)
        return super().clean()


class RevisionUploadForm(RevisionForm):
    pdf = forms.FileField(
        label="PDF",
        help_text=f"Up to {MAX_PDF_BYTE_COUNT // 2**20} MB and {MAX_PAGE_COUNT:,} pages.",
        widget=UnfoldAdminFileFieldWidget(attrs={"accept": "application/pdf,.pdf"}),
    )

    def clean_pdf(self) -> UploadedFile:
        pdf = self.cleaned_data["pdf"]
        try:
            self.structure = inspect_upload(pdf=pdf)
        except UnusablePdfError as error:
            raise forms.ValidationError(error.message, code=error.code) from error
        return pdf


def get_revision_or_404(request: HttpRequest, object_id: str) -> Revision:
    organization_id = get_staff_user(request).organization_id
    revisions = scope_to_organization(Revision.objects.all(), organization_id)
    return get_object_or_404(revisions, id=object_id)


class PublishDialogForm(BaseDialogForm):
    """Repeats the saved values, so that an unsaved edit on the page cannot mislead."""

    form_before_template = "admin/documents/revision/publish_summary.html"

    def get_before_template_context(self, request: HttpRequest, object_id: str) -> dict[str, Any]:
        revision = get_revision_or_404(request, object_id)
        return {"revision": revision, "user_count": list_audience_users(revision.document).count()}


class WithdrawDialogForm(BaseDialogForm):
    """Names the revision that crew will have afterwards."""

    form_before_template = "admin/documents/revision/withdraw_summary.html"

    reason = forms.CharField(max_length=500, widget=UnfoldAdminTextareaWidget(attrs={"rows": 3}))

    def get_before_template_context(self, request: HttpRequest, object_id: str) -> dict[str, Any]:
        revision = get_revision_or_404(request, object_id)
        others = list_published_revisions().filter(document=revision.document).exclude(id=object_id)
        return {"revision": revision, "in_force": find_revision_in_force(others)}
