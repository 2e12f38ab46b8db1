import math

from rest_framework import serializers

from annotations.models import (
    MAX_ANCHOR_TEXT_LENGTH,
    MAX_BODY_LENGTH,
    MAX_LABEL_LENGTH,
    Annotation,
    AnnotationKind,
    Tab,
    TabColor,
)
from core.api.serializers import (
    CamelCaseModelSerializer,
    CamelCaseSerializer,
    FailFastListField,
    create_text_field,
)

MAX_INTEGER = 2**31 - 1
ITEM_FIELDS = (
    "id",
    "is_deleted",
    "updated_at",
    "document_id",
    "revision_id",
    "page",
    "anchor_text",
    "anchor",
)


class WordRangeSerializer(CamelCaseSerializer):
    page = serializers.IntegerField(min_value=1)
    first_word = serializers.IntegerField(min_value=0)
    last_word = serializers.IntegerField(min_value=0)


class PassageSerializer(CamelCaseSerializer):
    """The anchored text with its context, as the device's matcher describes it."""

    text = serializers.CharField(trim_whitespace=False)
    before = create_text_field()
    after = create_text_field()
    heading = create_text_field()
    is_heading = serializers.BooleanField()
    is_in_margin = serializers.BooleanField()
    skipped_part_count = serializers.IntegerField(min_value=0)
    rival_score = serializers.FloatField(allow_null=True)
    rival_differences = FailFastListField(child=create_text_field())

    def validate_rival_score(self, score: float | None) -> float | None:
        if score is not None and not math.isfinite(score):
            raise serializers.ValidationError("Enter a finite number.")
        return score


class PageValuesSerializer(CamelCaseSerializer):
    """The numbers and units of a noted page on each side of its passage, nearest first."""

    before = FailFastListField(child=create_text_field())
    after = FailFastListField(child=create_text_field())


class AnchorSerializer(CamelCaseSerializer):
    """`ranges` is empty for a whole page, and `passage` is null for a page without text."""

    ranges = FailFastListField(child=WordRangeSerializer())
    image_sha256 = serializers.RegexField(r"^[0-9a-f]{64}$")
    passage = PassageSerializer(allow_null=True)
    page_values = PageValuesSerializer(required=False)


class AnnotationSerializer(CamelCaseModelSerializer):
    anchor = AnchorSerializer(allow_null=True)

    class Meta:
        model = Annotation
        fields = (*ITEM_FIELDS, "kind", "body")


class TabSerializer(CamelCaseModelSerializer):
    anchor = AnchorSerializer(allow_null=True)

    class Meta:
        model = Tab
        fields = (*ITEM_FIELDS, "label", "color", "order")


class ItemUpdateSerializer(CamelCaseSerializer):
    id = serializers.UUIDField(source="item_id")
    mutation_id = serializers.UUIDField(help_text="The same for every attempt of one write.")
    document_id = serializers.UUIDField()
    revision_id = serializers.UUIDField()
    page = serializers.IntegerField(min_value=1, max_value=MAX_INTEGER)
    anchor_text = create_text_field(max_length=MAX_ANCHOR_TEXT_LENGTH)
    anchor = AnchorSerializer()


class AnnotationUpdateSerializer(ItemUpdateSerializer):
    kind = serializers.ChoiceField(AnnotationKind.choices)
    body = create_text_field(max_length=MAX_BODY_LENGTH)
    base_body = create_text_field(help_text="The body that this edit started from.")


class TabUpdateSerializer(ItemUpdateSerializer):
    label = serializers.CharField(max_length=MAX_LABEL_LENGTH)  # type: ignore[assignment]
    color = serializers.ChoiceField(TabColor.choices)
    order = serializers.IntegerField(min_value=0, max_value=MAX_INTEGER)
