from rest_framework import serializers

from core.api.serializers import CamelCaseSerializer


class PushTokenSerializer(CamelCaseSerializer):
    push_token = serializers.CharField(max_length=200)
