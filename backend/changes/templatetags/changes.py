"""`{% change_list revision %}`, for the console page of a revision."""

import json
from typing import Any

from django import template

from changes.models import Comparison
from changes.selectors import find_base_revisions
from documents.models import Revision
from documents.selectors import read_manifest

register = template.Library()


@register.inclusion_tag("changes/change_list.html")
def change_list(revision: Revision | None) -> dict[str, Any]:
    if not revision:
        return {}
    base = find_base_revisions(revisions=revision.document.revisions.all()).get(revision)
    context: dict[str, Any] = {"revision": revision, "base_revision": base}
    comparison = Comparison.objects.filter(
        revision=revision, base_revision=base, revision_hash=revision.content_hash
    ).first()
    if comparison is None or not comparison.sha256:
        return context | {"is_delayed": comparison is not None and comparison.attempt_count > 1}
    content = json.loads(bytes(comparison.content))
    pages = read_manifest(revision=revision)["pages"]
    for section in content["sections"]:
        for change in section["changes"]:
            change["sha256"] = pages[change["spans"][0]["page"] - 1]["sha256"]
    return context | {"change_list": content}
