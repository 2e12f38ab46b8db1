"""Safety reports from draft to closure, with their photos, thread and identity reveal log."""

from decimal import Decimal
from typing import Any, ClassVar

from django.core.exceptions import ValidationError
from django.db import models
from django.utils import timezone

from accounts.models import User
from core.models import APPEND_ONLY, CrewRole, OrganizationModel, UuidModel
from reports.risk import RISK_RATING_CHOICES
from reports.validation import parse_duty_hours

# The fields that the reporter writes. One save replaces all of them.
CONTENT_FIELDS = (
    "type",
    "event_at",
    "location",
    "narrative",
    "duty_hours_text",
    "crew_role",
    "flight_role",
    "trip_number",
    "weather_category",
    "emergency",
)


class ReportType(models.TextChoices):
    SAFETY = "safety", "Safety report"
    HAZARD = "hazard", "Hazard report"
    CONFIDENTIAL = "confidential", "Confidential report"


class ReportStatus(models.TextChoices):
    DRAFT = "draft"
    SUBMITTED = "submitted"
    UNDER_REVIEW = "under_review", "Under review"
    CLOSED = "closed"


class FlightRole(models.TextChoices):
    PILOT_FLYING = "pilot_flying", "Pilot flying"
    PILOT_MONITORING = "pilot_monitoring", "Pilot monitoring"
    OTHER = "other"


class WeatherCategory(models.TextChoices):
    VMC = "vmc", "VMC"
    IMC = "imc", "IMC"
    ICING = "icing"
    CONVECTIVE = "convective"
    WIND = "wind"
    OTHER = "other"


class UpdateSource(models.TextChoices):
    MOBILE = "mobile"
    CONSOLE = "console"


class Category(models.TextChoices):
    AERODROME = "aerodrome", "Aerodrome and runway"
    AIR_TRAFFIC = "air_traffic", "Air traffic and navigation"
    CABIN = "cabin", "Cabin and passengers"
    DANGEROUS_GOODS = "dangerous_goods", "Dangerous goods"
    FATIGUE = "fatigue", "Fatigue and human factors"
    FLIGHT_OPERATIONS = "flight_operations", "Flight operations"
    GROUND_HANDLING = "ground_handling", "Ground handling"
    SECURITY = "security"
    TECHNICAL = "technical"
    WEATHER = "weather"
    WILDLIFE = "wildlife"
    OTHER = "other"


class Report(OrganizationModel):
    # No reverse accessor, so that no page, filter or export of accounts can reach a report.
    reporter = models.ForeignKey(User, on_delete=models.PROTECT, related_name="+")
    status = models.CharField(max_length=20, choices=ReportStatus, default=ReportStatus.DRAFT)
    is_deleted = models.BooleanField(default=False)
    version = models.PositiveBigIntegerField(default=0)
    updated_at = models.DateTimeField()
    updated_from = models.CharField(max_length=10, choices=UpdateSource)

    # A draft may be invalid, so the lengths are checked at submission, in `reports.validation`.
    type = models.CharField(max_length=20, choices=ReportType, default=ReportType.SAFETY)
    event_at = models.DateTimeField(null=True, blank=True)
    location = models.TextField(blank=True)
    narrative = models.TextField(blank=True)
    duty_hours_text = models.TextField(blank=True)
    crew_role = models.CharField(max_length=20, choices=CrewRole, blank=True)
    flight_role = models.CharField(max_length=20, choices=FlightRole, blank=True)
    trip_number = models.TextField(blank=True)
    weather_category = models.CharField(max_length=20, choices=WeatherCategory, blank=True)
    emergency = models.BooleanField(default=False)

    reference = models.CharField(max_length=7, blank=True)
    submitted_at = models.DateTimeField(null=True, blank=True, help_text="The device's time.")
    received_at = models.DateTimeField(null=True, blank=True)
    review_started_at = models.DateTimeField(null=True, blank=True)
    closed_at = models.DateTimeField(null=True, blank=True)
    closed_by = models.ForeignKey(
        User, on_delete=models.PROTECT, null=True, blank=True, related_name="+"
    )
    has_unanswered_reply = models.BooleanField("unanswered reply", default=False)
    category = models.CharField(max_length=20, choices=Category, blank=True)
    risk_rating = models.CharField(max_length=2, choices=RISK_RATING_CHOICES, blank=True)
    outcome = models.TextField(blank=True)

    class Meta:
        default_permissions = ["view"]
        permissions = [
            ("review_report", "Can reply to, assess and close a report"),
            ("reveal_reporter", "Can reveal the reporter of a confidential report"),
        ]
        constraints = [
            models.UniqueConstraint(
                fields=["organization", "reference"],
                condition=~models.Q(reference=""),
                name="unique_report_reference",
            ),
        ]

    def __str__(self) -> str:
        return self.reference or "Draft"

    @property
    def is_confidential(self) -> bool:
        return self.type == ReportType.CONFIDENTIAL

    @property
    def is_editable(self) -> bool:
        return self.status == ReportStatus.DRAFT and not self.is_deleted

    @property
    def duty_hours(self) -> Decimal | None:
        """The parsed `duty_hours_text`, or None if it is empty or invalid."""
        try:
            return parse_duty_hours(self.duty_hours_text)
        except ValidationError:
            return None

    @property
    def photos(self) -> list["Attachment"]:
        return [attachment for attachment in self.attachments.all() if attachment.file_name]

    def get_content(self) -> dict[str, Any]:
        return {name: getattr(self, name) for name in CONTENT_FIELDS}

    def set_content(self, content: dict[str, Any]) -> None:
        for name in CONTENT_FIELDS:
            setattr(self, name, content[name])


class ReportPart(UuidModel):
    organization_lookup: ClassVar[str] = "report__organization"

    class Meta:
        abstract = True
        default_permissions = ()


class AppliedMutation(ReportPart):
    """A save that was applied, so that its replay is recognized even after later saves."""

    report = models.ForeignKey(Report, on_delete=models.CASCADE, related_name="mutations")
    mutation_id = models.UUIDField()
    saved_version = models.PositiveBigIntegerField()

    class Meta(ReportPart.Meta):
        constraints = [
            models.UniqueConstraint(fields=["report", "mutation_id"], name="unique_report_mutation")
        ]


class Attachment(ReportPart):
    """A photo. A removed one keeps its row without a file, so that a replay cannot restore it."""

    report = models.ForeignKey(Report, on_delete=models.CASCADE, related_name="attachments")
    key = models.UUIDField()
    file_name = models.CharField(max_length=100, blank=True)
    width = models.PositiveIntegerField(default=0)
    height = models.PositiveIntegerField(default=0)
    byte_count = models.PositiveIntegerField(default=0)
    sha256 = models.CharField(max_length=64, blank=True)
    created_at = models.DateTimeField(auto_now_add=True)

    class Meta(ReportPart.Meta):
        ordering = ["created_at", "id"]
        constraints = [
            models.UniqueConstraint(fields=["report", "key"], name="unique_attachment_key")
        ]


class MessageAuthor(models.TextChoices):
    REPORTER = "reporter"
    SAFETY = "safety"


class Message(ReportPart):
    report = models.ForeignKey(Report, on_delete=models.CASCADE, related_name="messages")
    # Null for the reporter's messages: only the report refers to its reporter.
    officer = models.ForeignKey(User, on_delete=models.PROTECT, null=True, related_name="+")
    body = models.TextField()
    sent_at = models.DateTimeField(help_text="The sender's time.")
    received_at = models.DateTimeField(default=timezone.now)

    class Meta(ReportPart.Meta):
        ordering = ["received_at", "id"]

    @property
    def author(self) -> MessageAuthor:
        return MessageAuthor.SAFETY if self.officer_id else MessageAuthor.REPORTER


class IdentityReveal(ReportPart):
    """One occasion on which a custodian saw the name of a confidential reporter."""

    report = models.ForeignKey(Report, on_delete=models.PROTECT, related_name="identity_reveals")
    custodian = models.ForeignKey(User, on_delete=models.PROTECT, related_name="+")
    # A copy, so that renaming the account does not rewrite the log.
    revealed_by = models.CharField(max_length=150)
    reason = models.TextField()
    revealed_at = models.DateTimeField(auto_now_add=True)

    class Meta(ReportPart.Meta):
        ordering = ["revealed_at", "id"]
        triggers = [APPEND_ONLY]
