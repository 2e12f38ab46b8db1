"""The page on which a publisher reviews and corrects a draft's contents and page labels."""

from typing import Any, NamedTuple
from uuid import UUID

from django.contrib import messages
from django.core.exceptions import PermissionDenied
from django.http import HttpRequest, HttpResponse
from django.shortcuts import redirect, render
from django.urls import reverse

from core.admin import ScopedModelAdmin
from core.admin.urls import get_change_url
from core.errors import ApplicationError
from documents.admin.navigation_forms import LabelFormSet, OutlineFormSet
from documents.models import Revision, RevisionStatus
from documents.rendering import PdfStructure
from documents.selectors import read_manifest
from documents.services.navigation import STALE_EDIT_MESSAGE, correct_structure


class Tab(NamedTuple):
    name: str
    title: str
    formset_class: Any


CONTENTS_TAB = Tab("contents", "Table of contents", OutlineFormSet)
LABELS_TAB = Tab("labels", "Page labels", LabelFormSet)
TABS = {tab.name: tab for tab in (CONTENTS_TAB, LABELS_TAB)}


class NavigationReviewAdmin(ScopedModelAdmin):
    """Adds the review page to the admin of revisions."""

    def list_object_views(self) -> list[tuple[str, Any, str]]:
        return [
            ("contents/", self.review_contents, "contents"),
            ("labels/", self.review_labels, "labels"),
        ]

    def review_contents(self, request: HttpRequest, object_id: UUID) -> HttpResponse:
        return self._handle_review(request, object_id, CONTENTS_TAB)

    def review_labels(self, request: HttpRequest, object_id: UUID) -> HttpResponse:
        return self._handle_review(request, object_id, LABELS_TAB)

    def _handle_review(self, request: HttpRequest, object_id: UUID, tab: Tab) -> HttpResponse:
        if not self.has_change_permission(request):
            raise PermissionDenied
        revision = self.get_object_or_404(request, str(object_id))
        if revision.status != RevisionStatus.READY:
            messages.error(request, "Only a revision that is ready to publish can be corrected.")
            return redirect(get_change_url(revision))

        formset = tab.formset_class(
            request.POST if request.method == "POST" else None,
            structure=PdfStructure(**revision.structure),
            batch_number=request.GET.get("batch"),
        )
        if formset.is_bound and self._save_formset(request, revision, formset, tab):
            return redirect(_get_next_url(request, revision))
        context = self.admin_site.each_context(request) | _build_context(revision, formset, tab)
        # A rejected form keeps the hash that it was opened with, so that it stays stale.
        context["content_hash"] = request.POST.get("content_hash", revision.content_hash)
        return render(request, f"admin/documents/revision/review_{tab.name}.html", context)

    def _save_formset(
        self, request: HttpRequest, revision: Revision, formset: Any, tab: Tab
    ) -> bool:
        """Return False, with a message, if the form has to be shown again."""
        content_hash = request.POST.get("content_hash", "")
        if content_hash != revision.content_hash:
            messages.error(request, STALE_EDIT_MESSAGE)
            return False
        if not formset.is_valid():
            messages.error(request, "Nothing was saved. Correct the marked rows.")
            return False
        if not formset.has_changed():
            return True
        try:
            structure = formset.build_structure()
            correct_structure(revision=revision, structure=structure, content_hash=content_hash)
        except ApplicationError as error:
            messages.error(request, error.message)
            return False
        self.log_change(request, revision, f"Corrected the {tab.title.lower()}.")
        messages.success(request, f"{tab.title} saved.")
        return True


def _get_next_url(request: HttpRequest, revision: Revision) -> str:
    """Every button saves first. Its value is a tab's name, a batch number or "revision"."""
    target = request.POST.get("next", "")
    if target == "revision":
        return get_change_url(revision)
    if target in TABS:
        return reverse(f"admin:documents_revision_{target}", args=[revision.id])
    return f"{request.path}?batch={target}" if target.isdecimal() else request.get_full_path()


def _build_context(revision: Revision, formset: Any, tab: Tab) -> dict[str, Any]:
    pages = read_manifest(revision=revision)["pages"]
    batch = formset.batch
    return {
        "title": tab.title,
        "opts": Revision._meta,
        "original": revision,
        "revision": revision,
        "tab": tab,
        "tabs": TABS.values(),
        "formset": formset,
        "rows": [
            (form, pages[form.initial["page"] - 1] if form.initial else None) for form in formset
        ],
        "batch": batch,
        "batch_numbers": list(batch.paginator.get_elided_page_range(batch.number, on_each_side=2)),
    }
