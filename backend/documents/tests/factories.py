from datetime import date

import factory
from django.utils import timezone
from factory.django import DjangoModelFactory

from accounts.tests.factories import AudienceFactory
from documents.models import Document, DocumentType, Revision, RevisionStatus


class DocumentFactory(AudienceFactory):
    class Meta:
        model = Document

    title = factory.Sequence(lambda index: f"Manual {index}")
    code = factory.Sequence(lambda index: f"OM-{index}")
    type = DocumentType.MANUAL


class RevisionFactory(DjangoModelFactory):
    """A published revision without files. `is_draft=True` makes one that is ready to publish."""

    class Meta:
        model = Revision

    class Params:
        is_draft = factory.Trait(status=RevisionStatus.READY, published_at=None)

    document = factory.SubFactory(DocumentFactory)
    version = factory.Sequence(lambda index: str(index + 1))
    effective_date = date(2026, 1, 15)
    summary = "Annual review."
    status = RevisionStatus.PUBLISHED
    page_count = 1
    structure = {"page_count": 1, "labels": ["1"], "outline": []}
    content_hash = factory.Sequence(lambda index: f"{index:064x}")
    published_at = factory.LazyFunction(timezone.now)
