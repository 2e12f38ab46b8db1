from rest_framework import serializers

from core.api.serializers import CamelCaseSerializer, create_text_field
from core.models import CrewRole
from reports.models import (
    FlightRole,
    MessageAuthor,
    ReportStatus,
    ReportType,
    UpdateSource,
    WeatherCategory,
)
from reports.validation import MAX_MESSAGE_LENGTH, WHITESPACE

MAX_BASE_VERSION = 2**31


class ContentSerializer(CamelCaseSerializer):
    type = serializers.ChoiceField(ReportType.choices)
    event_at = serializers.DateTimeField(allow_null=True)
    location = create_text_field()
    narrative = create_text_field()
    duty_hours_text = create_text_field()
    crew_role = serializers.ChoiceField(CrewRole.choices, allow_blank=True)
    flight_role = serializers.ChoiceField(FlightRole.choices, allow_blank=True)
    trip_number = create_text_field()
    weather_category = serializers.ChoiceField(WeatherCategory.choices, allow_blank=True)
    emergency = serializers.BooleanField()


class BaseVersionSerializer(CamelCaseSerializer):
    base_version = serializers.IntegerField(
        min_value=0, max_value=MAX_BASE_VERSION, help_text="The version that was edited. 0 if new."
    )


class ReportSaveSerializer(ContentSerializer, BaseVersionSerializer):
    mutation_id = serializers.UUIDField()
    submitted_at = serializers.DateTimeField(
        allow_null=True, default=None, help_text="The device's time. If given, it submits."
    )


class AttachmentSerializer(CamelCaseSerializer):
    key = serializers.UUIDField()
    width = serializers.IntegerField()
    height = serializers.IntegerField()
    byte_count = serializers.IntegerField()
    sha256 = serializers.CharField()


class AttachmentUploadSerializer(CamelCaseSerializer):
    key = serializers.UUIDField()
    file = serializers.FileField(write_only=True)


class ReportMessageSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    report_id = serializers.UUIDField(read_only=True)
    author = serializers.ChoiceField(MessageAuthor.choices, read_only=True)
    body = serializers.CharField(max_length=MAX_MESSAGE_LENGTH, trim_whitespace=False)
    sent_at = serializers.DateTimeField(help_text="The sender's time.")
    received_at = serializers.DateTimeField(read_only=True)

    def validate_body(self, body: str) -> str:
        if not body.strip(WHITESPACE):
            raise serializers.ValidationError("Write a reply.")
        return body


class IdentityRevealSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    revealed_by = serializers.CharField()
    revealed_at = serializers.DateTimeField()
    reason = serializers.CharField()


class ReportSerializer(ContentSerializer):
    id = serializers.UUIDField()
    user_id = serializers.UUIDField(source="reporter_id")
    status = serializers.ChoiceField(ReportStatus.choices)
    is_deleted = serializers.BooleanField()
    version = serializers.IntegerField()
    updated_at = serializers.DateTimeField()
    updated_from = serializers.ChoiceField(UpdateSource.choices)
    duty_hours = serializers.FloatField(allow_null=True)
    reference = serializers.CharField()
    outcome = serializers.CharField()
    submitted_at = serializers.DateTimeField(allow_null=True)
    received_at = serializers.DateTimeField(allow_null=True)
    review_started_at = serializers.DateTimeField(allow_null=True)
    closed_at = serializers.DateTimeField(allow_null=True)
    attachments = AttachmentSerializer(source="photos", many=True)
    messages = ReportMessageSerializer(many=True)
    identity_reveals = IdentityRevealSerializer(many=True)


class SavedReportSerializer(ReportSerializer):
    saved_version = serializers.SerializerMethodField(
        help_text="The version that this mutation produced, and the base of the next one."
    )

    def get_saved_version(self, report: object) -> int:
        return self.context["saved_version"]


class ReportConflictSerializer(CamelCaseSerializer):
    code = serializers.CharField()
    message = serializers.CharField()
    report = ReportSerializer()
