import gzip
import json
from datetime import date, timedelta
from pathlib import Path
from unittest.mock import patch
from uuid import uuid4

import pytest
from django.utils import timezone

from accounts.tests.factories import CrewGroupFactory, UserFactory
from annotations.models import Annotation, Tab
from bulletins.models import Bulletin, BulletinProgress
from bulletins.tests.factories import create_published_bulletin
from changes.models import Comparison
from compliance.models import Acknowledgement, TargetType
from compliance.services import record_course_completion
from core.source_hash import calculate_source_hash
from core.tests.clients import create_api_client
from core.tests.scale_account import populate_account, populate_content
from documents.models import Document
from documents.tests.factories import RevisionFactory
from newsletters.models import Article, Metric, Newsletter, NewsletterRead, Series
from reports.models import Attachment, IdentityReveal, Message, Report
from reports.views import ReportsView
from training.models import Course, Edition, LessonCompletion, QuizAttempt
from training.tests.factories import CourseFactory, publish_edition


@pytest.fixture
def populated_account(user):
    populate_content(user, manual_count=1, bulletin_count=2, newsletter_count=1)
    populate_account(user, annotation_count=20, report_count=1)
    publish_edition(CourseFactory(organization=user.organization, pool_size=5))
    complete_lesson(user)


def get_collection(client, name, etag=""):
    return client.get(f"/api/v1/{name}", headers={"If-None-Match": etag})


def update_rows(model, **values):
    return lambda user: model.objects.update(**values)


def acknowledge_revision(user):
    Acknowledgement.objects.create(
        user=user, target_type=TargetType.REVISION, target_id=uuid4(), acked_at=timezone.now()
    )


def publish_revision(user):
    RevisionFactory(document=Document.objects.get())


def restrict_document(user):
    Document.objects.get().crew_groups.add(CrewGroupFactory(organization=user.organization))


def withdraw_bulletin(user):
    Bulletin.objects.filter(id=Bulletin.objects.first().id).update(withdrawn_at=timezone.now())


def edit_annotation(user):
    annotation = Annotation.objects.first()
    annotation.body = "Edited"
    annotation.save()


def reply_to_report(user):
    Message.objects.create(report=Report.objects.get(), body="Reply", sent_at=timezone.now())


def reveal_reporter(user):
    IdentityReveal.objects.create(report=Report.objects.get(), custodian=user, reason="Inquiry")


def publish_next_edition(user):
    Course.objects.update(title="Edited")
    publish_edition(Course.objects.get())


def complete_lesson(user):
    LessonCompletion.objects.create(
        user=user, course=Course.objects.get(), lesson_id=uuid4(), completed_at=timezone.now()
    )


def attempt_quiz(user):
    edition = Edition.objects.get()
    result = {"answers": {}, "score": 0, "passed": False, "finished_at": timezone.now()}
    QuizAttempt.objects.create(user=user, course=edition.course, edition=edition, **result)


def complete_course(user):
    record_course_completion(user=user, edition=Edition.objects.get(), completed_at=timezone.now())


def remove_featured_bulletins(user):
    Newsletter.objects.get().featured_bulletins.clear()


# One change for each table that a collection's body is read from.
CHANGES = [
    ("acks", acknowledge_revision),
    ("change-lists", update_rows(Comparison, sha256="b" * 64)),
    ("change-lists", restrict_document),
    ("documents", update_rows(Document, title="Edited")),
    ("documents", update_rows(Document, code="Edited")),
    ("documents", update_rows(Document, type="qrh")),
    ("documents", publish_revision),
    ("documents", restrict_document),
    ("bulletins", withdraw_bulletin),
    ("bulletin-progress", update_rows(BulletinProgress, checked_item_ids=[uuid4()])),
    ("annotations", edit_annotation),
    ("tabs", update_rows(Tab, label="Edited")),
    ("reports", update_rows(Report, outcome="Edited")),
    ("reports", update_rows(Attachment, file_name="")),
    ("reports", reply_to_report),
    ("reports", reveal_reporter),
    ("courses", publish_next_edition),
    ("progress", complete_lesson),
    ("progress", attempt_quiz),
    ("progress", complete_course),
    ("newsletters", update_rows(Newsletter, subtitle="Edited")),
    ("newsletters", update_rows(Article, body="<p>Edited</p>")),
    ("newsletters", update_rows(Metric, value=13)),
    ("newsletters", update_rows(Series, points=[])),
    ("newsletters", remove_featured_bulletins),
    ("newsletters", withdraw_bulletin),
    ("newsletter-reads", update_rows(NewsletterRead, read_at=timezone.now() - timedelta(days=1))),
]


@pytest.mark.usefixtures("populated_account")
@pytest.mark.parametrize(("name", "apply_change"), CHANGES)
def test_changed_collection_is_sent_again(api_client, user, name, apply_change):
    earlier = get_collection(api_client, name)

    apply_change(user)

    response = get_collection(api_client, name, earlier["ETag"])
    assert response.status_code == 200
    assert response.json() != earlier.json()


@pytest.mark.usefixtures("populated_account")
def test_report_etag_hashes_each_row_once(user):
    for _ in range(2):
        reply_to_report(user)
        reveal_reporter(user)

    row_count = sum(len(hashes) for hashes in ReportsView.hash_items(user))

    assert row_count == 7  # The report, its photo, three messages and two reveals.


def test_documents_are_sent_again_when_a_revision_takes_effect(api_client, user, time_machine):
    time_machine.move_to("2027-03-01T23:59Z", tick=False)
    revision = RevisionFactory(
        document__organization=user.organization, effective_date=date(2027, 3, 2)
    )
    etag = get_collection(api_client, "documents")["ETag"]

    time_machine.shift(timedelta(minutes=1))

    [document] = get_collection(api_client, "documents", etag).json()["items"]
    assert document["currentRevisionId"] == str(revision.id)


def test_collection_is_sent_again_by_another_release(api_client):
    etag = get_collection(api_client, "tabs")["ETag"]

    with patch("core.api.views.calculate_source_hash", return_value="next"):
        assert get_collection(api_client, "tabs", etag).status_code == 200


@pytest.mark.parametrize("name", ["bulletins/serializers.py", "bulletins/migrations/__init__.py"])
def test_source_hash_changes_with_a_source_file(settings, name):
    read_bytes = Path.read_bytes

    def read_edited_bytes(path):
        return read_bytes(path) + (b"#" if path == settings.BASE_DIR / name else b"")

    with patch.object(Path, "read_bytes", read_edited_bytes):
        edited_hash = calculate_source_hash.__wrapped__()

    assert edited_hash != calculate_source_hash()


def test_collection_that_changes_during_the_request_has_no_etag(api_client):
    with patch("core.api.views.sum_hashes", side_effect=[[1], [2]]):
        response = get_collection(api_client, "tabs")

    assert (response.status_code, response.get("ETag")) == (200, None)


def test_shared_snapshot_is_not_sent_outside_its_audience(api_client, organization):
    create_published_bulletin(organization, crew_roles=["captain"])
    assert len(get_collection(api_client, "bulletins").json()["items"]) == 1

    cabin_client = create_api_client(UserFactory(organization=organization, crew_role="cabin"))

    assert get_collection(cabin_client, "bulletins").json() == {"items": []}


def test_shared_snapshot_is_not_sent_outside_its_group(api_client, user, organization):
    group = CrewGroupFactory(organization=organization)
    user.crew_groups.add(group)
    create_published_bulletin(organization, crew_groups=[group])
    assert len(get_collection(api_client, "bulletins").json()["items"]) == 1

    same_role_client = create_api_client(UserFactory(organization=organization))

    assert get_collection(same_role_client, "bulletins").json() == {"items": []}


def test_shared_snapshot_is_built_once_for_its_audience(
    api_client, organization, django_assert_num_queries
):
    create_published_bulletin(organization)
    expected = get_collection(api_client, "bulletins").json()
    other_client = create_api_client(UserFactory(organization=organization))

    with django_assert_num_queries(2):  # The token and the hash.
        assert get_collection(other_client, "bulletins").json() == expected


def test_collection_is_compressed_on_request(api_client):
    response = api_client.get("/api/v1/tabs", headers={"Accept-Encoding": "gzip, deflate"})

    assert response["Content-Encoding"] == "gzip"
    assert json.loads(gzip.decompress(response.content)) == {"items": []}


def test_collection_is_kept_out_of_http_caches(api_client):
    assert get_collection(api_client, "documents")["Cache-Control"] == "private, no-store"
