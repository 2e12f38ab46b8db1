"""Schemathesis sends valid and invalid requests to each operation of openapi.yaml.

A longer run: SCHEMATHESIS_EXAMPLE_COUNT=200 pytest core/tests/test_schema_conformance.py
"""

import os
from datetime import date
from io import BytesIO
from itertools import cycle
from uuid import uuid4

import pytest
import schemathesis
from django.conf import settings as django_settings
from django.core import signals
from django.core.wsgi import get_wsgi_application
from django.db import close_old_connections, transaction
from hypothesis import HealthCheck, Phase, given, settings
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi import checks

from accounts.tests.factories import DeviceTokenFactory
from bulletins.tests.factories import create_published_bulletin
from changes.selectors import list_due_comparisons
from changes.services import process_comparison, reconcile_comparisons
from documents.models import Revision
from documents.rendering import inspect_pdf
from documents.selectors import read_manifest
from documents.services.revisions import create_revision, publish_revision
from documents.tasks import resume_rendering
from documents.tests.factories import DocumentFactory
from documents.tests.pdfs import create_pdf
from newsletters.tests.factories import create_published_newsletter
from reports.tests.factories import DraftFactory, ReportFactory, add_photo
from training.tests.factories import CourseFactory, add_image_slide, publish_edition

EXAMPLE_COUNT = int(os.environ.get("SCHEMATHESIS_EXAMPLE_COUNT", "6"))
CHECKS = [
    not_a_server_error,
    checks.status_code_conformance,
    checks.content_type_conformance,
    checks.response_headers_conformance,
    checks.response_schema_conformance,
]
HYPOTHESIS_SETTINGS = settings(
    max_examples=EXAMPLE_COUNT,
    phases=[Phase.generate],
    suppress_health_check=list(HealthCheck),
)


@pytest.fixture
def schema():
    """The handler must not close the connection that holds the test's transaction."""
    schema = schemathesis.openapi.from_path(django_settings.BASE_DIR / "openapi.yaml")
    schema.app = get_wsgi_application()
    for signal in (signals.request_started, signals.request_finished):
        signal.disconnect(close_old_connections)
    yield schema
    for signal in (signals.request_started, signals.request_finished):
        signal.connect(close_old_connections)


def publish_compared_revision(publisher):
    """Return the second revision of a document, which has a change list."""
    document = DocumentFactory(organization=publisher.organization)
    for number in (1, 2):
        pdf = BytesIO(create_pdf([f"Crosswind limit {number} kt"]))
        revision = Revision(
            document=document,
            version=str(number),
            effective_date=date(2026, number, 1),
            requires_ack=True,
        )
        create_revision(revision=revision, pdf=pdf, structure=inspect_pdf(pdf))
        resume_rendering()
        revision = publish_revision(revision=revision, published_by=publisher)
    reconcile_comparisons()
    for comparison in list_due_comparisons():
        process_comparison(comparison_id=comparison.id)
    return revision


@pytest.fixture
def stored_values(organization, user, administrator):
    """The values that take a request past its 404, by the name of a parameter or field."""
    revision = publish_compared_revision(administrator)
    course = CourseFactory(organization=organization)
    media = add_image_slide(course).media
    edition = publish_edition(course)
    bulletin = create_published_bulletin(organization)
    draft = DraftFactory(reporter=user)
    return {
        "revision_id": [revision.id],
        "targetType": ["revision", "bulletin"],
        "targetId": [revision.id, bulletin.id],
        "firstPage": [1],
        "sha256": [read_manifest(revision=revision)["pages"][0]["sha256"], media.sha256],
        "part": [0],
        "bulletin_id": [bulletin.id],
        "newsletter_id": [create_published_newsletter(organization).id],
        "course_id": [course.id],
        "courseId": [course.id],
        "editionId": [edition.id],
        "lessonId": edition.lesson_ids,
        "report_id": [draft.id, ReportFactory(reporter=user).id],
        "baseVersion": [draft.version],
        "key": [add_photo(draft), uuid4(), uuid4()],
    }


def substitute_values(value, stored_values, index):
    """Return `value` with each field that `stored_values` names replaced, at any depth."""
    if isinstance(value, list):
        return [substitute_values(item, stored_values, index) for item in value]
    if not isinstance(value, dict):
        return value
    return {
        name: str(stored_values[name][index % len(stored_values[name])])
        if name in stored_values
        else substitute_values(item, stored_values, index)
        for name, item in value.items()
    }


def check_operation(operation, mode, *, stored_values, token):
    # Every fourth request keeps its generated ids.
    variants = cycle([*((stored_values, index) for index in range(3)), ({}, 0)])
    # The in-process client does not decompress a response.
    headers = {"Authorization": f"Bearer {token}", "Accept-Encoding": "identity"}

    @HYPOTHESIS_SETTINGS
    @given(case=operation.as_strategy(generation_mode=mode))
    def check_case(case):
        values, index = next(variants)
        for location in ("path_parameters", "query", "body"):
            setattr(case, location, substitute_values(getattr(case, location), values, index))
        with transaction.atomic():
            response = case.call(headers=headers)
            transaction.set_rollback(True)
        case.validate_response(response, checks=CHECKS)

    check_case()


@pytest.mark.filterwarnings("ignore:StreamingHttpResponse must consume asynchronous iterators")
def test_every_operation_answers_within_its_schema(schema, stored_values, user, subtests):
    token = DeviceTokenFactory(user=user).key

    for operation in (result.ok() for result in schema.get_all_operations()):
        has_input = operation.body or operation.path_parameters or operation.query
        for mode in GenerationMode if has_input else [GenerationMode.POSITIVE]:
            with subtests.test(operation=operation.label, mode=mode.value):
                check_operation(operation, mode, stored_values=stored_values, token=token)
