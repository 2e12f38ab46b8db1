"""A synthetic airline of any size, and its console pages. The benchmarks use both too."""

import random
from datetime import timedelta
from uuid import uuid4

from django.contrib import admin
from django.contrib.admin.templatetags.admin_urls import admin_urlname
from django.db import connection
from django.urls import reverse
from django.utils import timezone

from accounts.models import DeviceToken, User
from accounts.tests.factories import CrewGroupFactory
from audit.models import AuditAction, AuditEntry
from bulletins.models import Bulletin
from bulletins.tests.factories import BulletinFactory
from compliance.items import list_items
from core.models import CrewRole
from documents import files
from documents.models import Document, Revision
from documents.tests.factories import DocumentFactory, RevisionFactory
from newsletters.tests.factories import NewsletterFactory
from reports.models import Report, ReportType
from reports.tests.factories import ReportFactory
from training.models import Course, Edition
from training.serializers import CourseContentSerializer
from training.tests.factories import CourseFactory

ASSIGN_EVERYONE = """
    INSERT INTO compliance_assignmentevent
        (user_id, target_type, target_id, target_title, is_assigned, recorded_at)
    SELECT unnest(%(user_ids)s), %(type)s, %(id)s, %(title)s, true, %(published_at)s
"""
ACKNOWLEDGE = """
    INSERT INTO compliance_acknowledgement
        (id, user_id, target_type, target_id, acked_at, synced_at, content_hash, checked_item_ids)
    SELECT gen_random_uuid(), unnest(%(user_ids)s), %(type)s, %(id)s,
        %(published_at)s + interval '5 hours', %(published_at)s + interval '9 hours',
        repeat('a', 64), '{}'
"""
PASS_QUIZ = """
    INSERT INTO training_quizattempt
        (id, user_id, course_id, edition_id, finished_at, received_at, answers, score, passed)
    SELECT gen_random_uuid(), unnest(%s), %s, %s, now(), now(), '[]', 80, true
"""


def populate_organization(publisher, *, crew_count, item_count, acknowledged_count, report_count):
    """Add crew with a device each, and items that `acknowledged_count` of them have completed."""
    organization, generator = publisher.organization, random.Random(1)
    users = create_crew(organization, crew_count, generator)
    existing_items = list_items(organization_id=organization.id)
    for index in range(item_count):
        published_at = timezone.now() - timedelta(days=7 * index + 1)
        create_item = [create_revision, create_bulletin, create_course][index % 3]
        create_item(publisher, published_at)
    user_ids = [user.id for user in users]
    with connection.cursor() as cursor:
        for item in reversed(list_items(organization_id=organization.id)):
            if item not in existing_items:
                values = vars(item) | {"type": item.type.value}
                cursor.execute(ASSIGN_EVERYONE, values | {"user_ids": user_ids})
                acknowledged_ids = generator.sample(user_ids, acknowledged_count)
                cursor.execute(ACKNOWLEDGE, values | {"user_ids": acknowledged_ids})
    create_activity(publisher, users, report_count, generator)


def create_crew(organization, crew_count, generator):
    users = User.objects.bulk_create(
        User(
            organization=organization,
            username=uuid4().hex[:12],
            name=f"Crew Member {index}",
            email=f"crew{index}@example.com",
            crew_role=generator.choice(CrewRole.values),
        )
        for index in range(crew_count)
    )
    CrewGroupFactory(organization=organization).members.set(users[::2])
    DeviceToken.objects.bulk_create(
        DeviceToken(
            user=user,
            key=uuid4().hex,
            last_synced_on=timezone.localdate() - timedelta(days=10 * (index % 40 == 0)),
        )
        for index, user in enumerate(users)
    )
    return users


def create_revision(publisher, published_at):
    revision = RevisionFactory(
        document=DocumentFactory(organization=publisher.organization),
        effective_date=published_at.date(),
        published_at=published_at,
        published_by=publisher,
    )
    files.overwrite_file(files.get_manifest_key(revision.id), b'{"pages": [], "outline": []}')


def create_bulletin(publisher, published_at):
    bulletin = BulletinFactory(organization=publisher.organization)
    Bulletin.objects.filter(id=bulletin.id).update(
        published_at=published_at, published_by=publisher
    )


def create_course(publisher, published_at):
    due_date = published_at.date() + timedelta(days=30)
    course = CourseFactory(organization=publisher.organization, due_date=due_date)
    publication = {"published_at": published_at, "published_by": publisher}
    edition = Edition.objects.create(
        course=course,
        number=1,
        title=course.title,
        due_date=due_date,
        content=CourseContentSerializer(course).data,
        **publication,
    )
    Course.objects.filter(id=course.id).update(current_edition=edition, **publication)


def create_activity(publisher, users, report_count, generator):
    organization, now = publisher.organization, timezone.now()
    NewsletterFactory(organization=organization)
    Report.objects.bulk_create(
        ReportFactory.build(
            reporter=generator.choice(users),
            type=generator.choices(ReportType.values, [5, 3, 1])[0],
            received_at=now - timedelta(days=generator.triangular(0, 400, 0)),
            **({"status": "closed", "closed_at": now} if index % 20 else {}),
        )
        for index in range(report_count)
    )
    AuditEntry.objects.bulk_create(
        AuditEntry(organization=organization, action=AuditAction.PASSWORD_SET, subject=user.name)
        for user in users
    )
    with connection.cursor() as cursor:
        for edition in Edition.objects.filter(course__organization=organization):
            cursor.execute(PASS_QUIZ, [[user.id for user in users], edition.course_id, edition.id])


def list_console_pages():
    """Map a name to the URL of the dashboard, of every list, and of the pages that show crew."""
    pages = {"Dashboard": reverse("admin:index")}
    for model, model_admin in admin.site._registry.items():
        if model_admin.navigation_section:
            title = f"List: {model._meta.verbose_name_plural}"
            pages[title] = reverse(admin_urlname(model._meta, "changelist"))
    rows = {
        model: model.objects.earliest(field)
        for model, field in [
            (User, "name"),
            (DeviceToken, "created"),
            (Document, "title"),
            (Revision, "uploaded_at"),
            (Bulletin, "created_at"),
            (Course, "created_at"),
            (Report, "reference"),
        ]
    }
    for model, row in rows.items():
        view = "preview" if model in (Bulletin, Course) else "change"
        url = reverse(admin_urlname(model._meta, view), args=[row.pk])
        pages[f"Page: {model._meta.verbose_name}"] = url
    record_url = reverse("admin:compliance_assignmentevent_changelist")
    as_of = f"as_of={timezone.localdate() - timedelta(days=1)}"
    record_pages = {
        "by item": "items/",
        "by item, past date": f"items/?{as_of}",
        "by person": "people/",
        "one item": f"?target_id={rows[Bulletin].id}",
        "one item, past date": f"?target_id={rows[Bulletin].id}&status=incomplete&{as_of}",
        "one person": f"?user_id={rows[DeviceToken].user_id}",
        "overdue": "?status=overdue&type=acknowledgement",
        "search without a match": "?q=nobody",
    }
    return pages | {f"Record: {name}": record_url + query for name, query in record_pages.items()}
