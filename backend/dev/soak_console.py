"""What staff and the desktop page do in the soak test, through the services of their views."""

import time
from collections.abc import Callable
from datetime import date
from io import BytesIO
from uuid import UUID, uuid4

from accounts.roles import Role
from accounts.tests.factories import PASSWORD, OrganizationFactory, UserFactory
from bulletins.models import Bulletin, Level
from bulletins.services import withdraw_bulletin
from bulletins.tests.factories import create_published_bulletin
from core.models import OutgoingEmail
from core.tasks import send_pending_emails
from documents.models import Revision, RevisionStatus
from documents.rendering import inspect_pdf
from documents.selectors import list_rendering_revision_ids
from documents.services.revisions import create_revision, publish_revision
from documents.tasks import resume_rendering
from documents.tests.factories import DocumentFactory
from documents.tests.pdfs import create_pdf
from newsletters.tests.factories import create_published_newsletter
from reports.errors import ReportConflictError
from reports.models import Report, UpdateSource
from reports.services.drafts import delete_draft, save_report
from reports.services.messages import send_officer_message
from reports.services.review import close_report
from training.tests.factories import CourseFactory, publish_edition

TASK_TIMEOUT_SECONDS = 300
POLL_INTERVAL_SECONDS = 0.2
POLLS_PER_BEAT = 50


class SoakConsole:
    """Each public method is one command. Its arguments and result are JSON."""

    def create_scenario(self) -> list[dict[str, str]]:
        """Start a new organization with one of each publication. Return two crew logins."""
        self.organization = OrganizationFactory(code=uuid4().hex[:20])
        self.officer = UserFactory(organization=self.organization, roles=[Role.SAFETY_OFFICER])
        crew = UserFactory.create_batch(2, organization=self.organization)
        self.upload_revision()
        publish_edition(CourseFactory(organization=self.organization, lesson_count=4))
        self.publish_bulletin()
        self.publish_newsletter()
        self.wait_for_tasks()
        revision = Revision.objects.get(document__organization=self.organization)
        publish_revision(revision=revision, published_by=self.officer)
        login = {"organizationCode": self.organization.code, "password": PASSWORD}
        return [login | {"username": user.username} for user in crew]

    def upload_revision(self) -> None:
        pdf = BytesIO(create_pdf())
        revision = Revision(
            document=DocumentFactory(organization=self.organization),
            version="1",
            effective_date=date(2020, 1, 1),
            requires_ack=True,
        )
        create_revision(revision=revision, pdf=pdf, structure=inspect_pdf(pdf))

    def wait_for_tasks(self) -> None:
        """Enqueue what beat would, until every upload is rendered and every e-mail is sent."""
        for poll_index in range(1, int(TASK_TIMEOUT_SECONDS / POLL_INTERVAL_SECONDS)):
            if not list_rendering_revision_ids() and not OutgoingEmail.objects.exists():
                break
            if poll_index % POLLS_PER_BEAT == 0:
                resume_rendering.delay()
                send_pending_emails.delay()
            time.sleep(POLL_INTERVAL_SECONDS)
        else:
            raise TimeoutError(f"tasks are still pending after {TASK_TIMEOUT_SECONDS} s")
        if revision := Revision.objects.filter(status=RevisionStatus.FAILED).first():
            raise AssertionError(f"revision {revision.id} failed: {revision.failure_message}")

    def publish_bulletin(self) -> None:
        checklist = [("Locate", False), ("Brief", False)]
        create_published_bulletin(
            self.organization, level=Level.CRITICAL, requires_ack=True, checklist=checklist
        )

    def withdraw_bulletin(self, bulletin_id: UUID) -> None:
        withdraw_bulletin(bulletin=Bulletin.objects.get(id=bulletin_id), withdrawn_by=self.officer)

    def publish_newsletter(self) -> None:
        create_published_newsletter(self.organization)

    def save_draft(self, report_id: UUID, base_version: int, narrative: str) -> bool:
        report = Report.objects.get(id=report_id)
        return attempt_change(
            save_report,
            report,
            base_version=base_version,
            mutation_id=uuid4(),
            content=report.get_content() | {"narrative": narrative},
        )

    def delete_draft(self, report_id: UUID, base_version: int) -> bool:
        report = Report.objects.get(id=report_id)
        return attempt_change(delete_draft, report, base_version=base_version)

    def reply_to_report(self, report_id: UUID, body: str) -> None:
        report = Report.objects.get(id=report_id)
        send_officer_message(report=report, officer=self.officer, message_id=uuid4(), body=body)

    def close_report(self, report_id: UUID) -> bool:
        """Return False if a reply arrived first."""
        report = Report.objects.get(id=report_id)
        try:
            close_report(
                report=report,
                officer=self.officer,
                outcome="The sign was repaired.",
                seen_message_count=report.messages.count(),
            )
        except ReportConflictError:
            return False
        return True


def attempt_change(change: Callable[..., object], report: Report, **arguments: object) -> bool:
    """Apply `change` as the reporter on the desktop. Return False on a conflict."""
    try:
        change(user=report.reporter, report_id=report.id, source=UpdateSource.CONSOLE, **arguments)
    except ReportConflictError:
        return False
    return True
