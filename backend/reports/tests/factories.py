import io
from datetime import UTC, datetime
from uuid import uuid4

import factory
from django.core.files.uploadedfile import SimpleUploadedFile
from django.utils import timezone
from factory.django import DjangoModelFactory
from PIL import Image

from accounts.tests.factories import UserFactory
from reports.models import Report, ReportStatus, UpdateSource
from reports.services.attachments import add_attachment

NARRATIVE = "The holding point sign was unlit."


class DraftFactory(DjangoModelFactory):
    class Meta:
        model = Report

    reporter = factory.SubFactory(UserFactory)
    organization = factory.SelfAttribute("reporter.organization")
    version = 1
    updated_at = factory.LazyFunction(timezone.now)
    updated_from = UpdateSource.MOBILE
    event_at = datetime(2025, 1, 5, 23, 40, tzinfo=UTC)
    narrative = NARRATIVE


class ReportFactory(DraftFactory):
    status = ReportStatus.SUBMITTED
    reference = factory.Sequence(lambda index: f"{index:04}-RF")
    submitted_at = factory.LazyFunction(timezone.now)
    received_at = factory.LazyFunction(timezone.now)


def create_staff_user(organization, role):
    return UserFactory(organization=organization, roles=[role])


def build_upload(image=None, image_format="JPEG", name="photo.jpg", **save_options):
    output = io.BytesIO()
    (image or Image.new("RGB", (40, 20), "blue")).save(output, image_format, **save_options)
    return SimpleUploadedFile(name, output.getvalue())


def add_photo(draft):
    """Add a photo through the service, and return its key."""
    key = uuid4()
    add_attachment(user=draft.reporter, report_id=draft.id, key=key, upload=build_upload())
    return key


def set_status(report, status):
    Report.objects.filter(pk=report.pk).update(status=status)
