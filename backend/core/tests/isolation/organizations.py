"""The two organizations of the isolation test, and one sample row of each of their models."""

from functools import cache
from io import BytesIO
from unittest.mock import patch
from uuid import uuid4

from django.apps import apps
from django.core.management import call_command
from django.db import connection
from django.utils import timezone

from accounts.models import CustodianRequest, Organization, User
from accounts.tests.factories import CrewGroupFactory, DeviceTokenFactory, UserFactory
from bulletins.tests.factories import BulletinFactory, create_published_bulletin
from compliance.models import Acknowledgement, AssignmentEvent
from core.scoping import scope_to_organization
from documents.models import Revision
from documents.rendering import inspect_pdf
from documents.selectors import read_manifest
from documents.services.revisions import create_revision
from documents.tasks import resume_rendering
from documents.tests.factories import DocumentFactory
from documents.tests.pdfs import create_pdf
from newsletters.tests.factories import NewsletterFactory
from reports.models import Attachment, Report, ReportStatus
from reports.tests.factories import DraftFactory, ReportFactory, add_photo, set_status
from training.models import Course, Edition, QuizAttempt
from training.tests.factories import CourseFactory


def create_own_content(organization):
    """Create drafts above all, because their forms offer choices."""
    document = DocumentFactory(organization=organization)
    pdf = BytesIO(create_pdf())
    revision = Revision(document=document, version="1", effective_date=timezone.localdate())
    create_revision(revision=revision, pdf=pdf, structure=inspect_pdf(pdf))
    resume_rendering()
    for factory in (BulletinFactory, CourseFactory, NewsletterFactory):
        factory(organization=organization)
    groups = CrewGroupFactory.create_batch(2, organization=organization)
    ReportFactory(reporter=UserFactory(organization=organization, crew_groups=groups))
    create_published_bulletin(organization)


def create_sample_pdf(sample, version):
    return create_pdf([f"{sample.title} limit {version} kt"])


def create_foreign_organization(own_organization):
    """Load the sample organization, which has every feature, and add what crew would send."""
    # Rendering the real sample manuals would add time and no table.
    with patch("dev.seeding.documents.build_manual_pdf", create_sample_pdf):
        call_command("seed", verbosity=0)
    organization = Organization.objects.exclude(pk=own_organization.pk).get()
    assignment = list_rows(AssignmentEvent, organization).order_by("pk").first()
    user, edition = assignment.user, list_rows(Edition, organization).first()
    DeviceTokenFactory(user=user, last_synced_on="2020-01-01")
    CustodianRequest.objects.create(user=user, requested_by=user)
    Acknowledgement.objects.create(
        user=user,
        target_type=assignment.target_type,
        target_id=assignment.target_id,
        acked_at=timezone.now(),
    )
    QuizAttempt.objects.create(
        id=uuid4(),
        user=user,
        course=edition.course,
        edition=edition,
        answers={},
        score=0,
        passed=False,
        finished_at=timezone.now(),
    )
    report = DraftFactory(reporter=user, received_at=timezone.now(), reference="FOREIGN")
    add_photo(report)
    set_status(report, ReportStatus.SUBMITTED)
    return organization


def list_owned_models():
    return [model for model in apps.get_models() if hasattr(model, "organization_lookup")]


def list_rows(model, organization):
    return scope_to_organization(model._default_manager.all(), organization.id)


def find_samples(organization):
    """Return one row for each model that has any in `organization`."""
    samples = {model: list_rows(model, organization).first() for model in list_owned_models()}
    samples[User] = list_rows(User, organization).filter(is_staff=False, is_active=True).first()
    if attachment := samples[Attachment]:
        samples[Report] = attachment.report
    if edition := samples[Edition]:
        samples[Course] = edition.course
    return {model: row for model, row in samples.items() if row}


def list_file_parameters(samples):
    """Return the values of the URL parameters that name a stored file of the `samples`."""
    page = read_manifest(revision=samples[Revision])["pages"][0]
    return {
        "sha256": [page["sha256"], samples[Edition].media_files.first().sha256],
        "key": [samples[Attachment].key],
    }


@cache
def build_dump_query(organization):
    """Compile one query for every table, because the test repeats it after each write."""
    queries = [
        list_rows(model, organization).order_by("pk").query.sql_with_params()
        for model in list_owned_models()
    ]
    columns = [f"ARRAY(SELECT entry::text FROM ({sql}) AS entry)" for sql, _ in queries]
    return f"SELECT {', '.join(columns)}", [value for _, values in queries for value in values]


def dump_rows(organization):
    with connection.cursor() as cursor:
        cursor.execute(*build_dump_query(organization))
        return cursor.fetchone()
