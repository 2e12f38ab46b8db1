from rest_framework import serializers

from accounts.models import AccountStatus, Organization, User
from core.api.serializers import CamelCaseModelSerializer, CamelCaseSerializer, FailFastListField


class CredentialsSerializer(CamelCaseSerializer):
    organization_code = serializers.CharField(max_length=50)
    username = serializers.CharField(max_length=150)
    password = serializers.CharField(max_length=1000, trim_whitespace=False)
    device_name = serializers.CharField(
        allow_blank=True, default="", help_text="The first 100 characters are kept."
    )

    def validate_device_name(self, device_name: str) -> str:
        # The user does not type it, so a long one must not refuse the sign-in.
        return device_name[:100]


class UserSerializer(CamelCaseModelSerializer):
    org_id = serializers.UUIDField(source="organization_id")
    status = serializers.ChoiceField(AccountStatus.choices)

    class Meta:
        model = User
        fields = ["id", "org_id", "name", "username", "crew_role", "status"]


class OrganizationSerializer(CamelCaseModelSerializer):
    class Meta:
        model = Organization
        fields = ["id", "name", "code", "duty_phone"]
        read_only_fields = fields


class AssignmentsSerializer(CamelCaseSerializer):
    document_ids = serializers.ListField(child=serializers.UUIDField())
    bulletin_ids = serializers.ListField(child=serializers.UUIDField())
    course_ids = serializers.ListField(child=serializers.UUIDField())
    newsletter_ids = serializers.ListField(child=serializers.UUIDField())


class AccountSerializer(CamelCaseSerializer):
    user = UserSerializer()
    organization = OrganizationSerializer()
    assignments = AssignmentsSerializer(required=False)


class AccountQuerySerializer(CamelCaseSerializer):
    omit_ids = serializers.BooleanField(
        default=False, help_text="Leave out `assignments`, which grows with the content."
    )


class SessionSerializer(AccountSerializer):
    assignments = AssignmentsSerializer()
    token = serializers.CharField()


class DeviceStatusSerializer(CamelCaseSerializer):
    revision_ids = FailFastListField(child=serializers.UUIDField(), max_length=10_000)
