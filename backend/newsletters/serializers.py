from uuid import UUID

from rest_framework import serializers

from core.api.serializers import CamelCaseSerializer
from newsletters.models import Newsletter


class ArticleSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    heading = serializers.CharField()
    body = serializers.CharField(help_text="Sanitized HTML.")


class MetricSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    label = serializers.CharField()  # type: ignore[assignment]
    value = serializers.FloatField()
    unit = serializers.CharField()


class PointSerializer(CamelCaseSerializer):
    date = serializers.DateField()
    value = serializers.FloatField()


class SeriesSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    name = serializers.CharField()
    chart_title = serializers.CharField(
        source="get_chart_title", help_text="Series with the same title share a chart."
    )
    points = PointSerializer(many=True)


class NewsletterSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    title = serializers.CharField()
    subtitle = serializers.CharField()
    published_at = serializers.DateTimeField()
    articles = ArticleSerializer(many=True)
    metrics = MetricSerializer(many=True)
    series = SeriesSerializer(many=True)
    featured_bulletin_ids = serializers.SerializerMethodField()

    def get_featured_bulletin_ids(self, newsletter: Newsletter) -> list[UUID]:
        return [bulletin.id for bulletin in newsletter.featured_bulletins.all()]


class NewsletterReadSerializer(CamelCaseSerializer):
    newsletter_id = serializers.UUIDField(read_only=True)
    read_at = serializers.DateTimeField()
