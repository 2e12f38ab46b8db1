"""Synthetic content and records for the API's collections, in any amount."""

from datetime import date
from uuid import uuid4

from django.utils import timezone

from annotations.models import Annotation, Tab
from bulletins.models import Block, Bulletin, BulletinProgress, ChecklistItem
from bulletins.tests.factories import BulletinFactory
from changes.models import Comparison
from compliance.models import Acknowledgement, TargetType
from documents.tests.factories import DocumentFactory, RevisionFactory
from newsletters.models import Newsletter, NewsletterRead
from newsletters.tests.factories import NewsletterFactory
from reports.models import Attachment, Message, Report
from reports.tests.factories import ReportFactory

# The paths of a full sync under /api/v1, in the app's order.
SYNC_PATHS = [
    "assignments?omitIds=true",
    "acks",
    "change-lists",
    "documents",
    "bulletins",
    "bulletin-progress",
    "annotations",
    "tabs",
    "reports",
    "courses",
    "progress",
    "newsletters",
    "newsletter-reads",
]
SENTENCE = "Confirm the holdover time before takeoff, and inspect the wings if it has passed. "
ANCHOR = {
    "ranges": [{"page": 3, "first_word": 4, "last_word": 16}],
    "image_sha256": "a" * 64,
    "passage": {
        "text": SENTENCE,
        "before": SENTENCE,
        "after": SENTENCE,
        "heading": "ground icing",
        "is_heading": False,
        "is_in_margin": False,
        "skipped_part_count": 0,
        "rival_score": 0.5,
        "rival_differences": [],
    },
}


def populate_content(publisher, *, manual_count, bulletin_count, newsletter_count):
    """Publish content for every crew role. None of it enters the compliance record."""
    organization = publisher.organization
    publication = {"published_at": timezone.now(), "published_by": publisher}
    for _ in range(manual_count):
        create_compared_revisions(DocumentFactory(organization=organization))
    bulletins = Bulletin.objects.bulk_create(
        BulletinFactory.build(organization=organization, requires_ack=False, blocks=[])
        for _ in range(bulletin_count)
    )
    Block.objects.bulk_create(
        Block(bulletin=bulletin, position=position, html=f"<p>{SENTENCE * 3}</p>")
        for bulletin in bulletins
        for position in range(3)
    )
    ChecklistItem.objects.bulk_create(
        ChecklistItem(bulletin=bulletin, position=position, text=SENTENCE)
        for bulletin in bulletins
        for position in range(2)
    )
    Bulletin.objects.filter(id__in=[entry.id for entry in bulletins]).update(**publication)
    for newsletter in NewsletterFactory.create_batch(
        newsletter_count, organization=organization, **publication
    ):
        newsletter.articles.create(heading="Icing", body=f"<p>{SENTENCE * 20}</p>")
        newsletter.metrics.create(label="Reports", value=12)
        newsletter.series.create(name="Reports", points=[{"date": "2026-01-31", "value": 12}])
        newsletter.featured_bulletins.set(bulletins[:2])


def create_compared_revisions(document):
    base_revision, revision = (
        RevisionFactory(document=document, effective_date=date(year, 1, 15), requires_ack=False)
        for year in (2025, 2026)
    )
    Comparison.objects.create(
        revision=revision,
        base_revision=base_revision,
        revision_hash=revision.content_hash,
        content=b'{"sections": []}',
        sha256="a" * 64,
    )


def populate_account(user, *, annotation_count, report_count):
    """Add records of `user`, who also reads and acknowledges what `populate_content` published."""
    now = timezone.now()
    position = {"document_id": uuid4(), "revision_id": uuid4(), "page": 3, "anchor": ANCHOR}
    Annotation.objects.bulk_create(
        Annotation(user=user, anchor_text=SENTENCE, body=SENTENCE, **position)
        for _ in range(annotation_count)
    )
    Tab.objects.bulk_create(
        Tab(user=user, label="Icing", **position) for _ in range(annotation_count // 20)
    )
    reports = Report.objects.bulk_create(
        ReportFactory.build_batch(report_count, reporter=user, status="closed", closed_at=now)
    )
    Message.objects.bulk_create(
        Message(report=report, body=SENTENCE, sent_at=now) for report in reports
    )
    Attachment.objects.bulk_create(
        Attachment(report=report, key=uuid4(), file_name="photo.jpg") for report in reports
    )
    bulletins = Bulletin.objects.filter(organization=user.organization, requires_ack=False)
    BulletinProgress.objects.bulk_create(
        (BulletinProgress(user=user, bulletin=bulletin, read_at=now) for bulletin in bulletins),
        ignore_conflicts=True,
    )
    Acknowledgement.objects.bulk_create(
        (
            Acknowledgement(
                user=user, target_type=TargetType.BULLETIN, target_id=bulletin.id, acked_at=now
            )
            for bulletin in bulletins
        ),
        ignore_conflicts=True,
    )
    NewsletterRead.objects.bulk_create(
        (
            NewsletterRead(user=user, newsletter=newsletter, read_at=now)
            for newsletter in Newsletter.objects.filter(organization=user.organization)
        ),
        ignore_conflicts=True,
    )
