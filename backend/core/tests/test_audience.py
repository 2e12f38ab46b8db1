import pytest

from accounts.tests.factories import CrewGroupFactory, UserFactory
from core.audience import filter_by_audience, list_audience_users
from documents.models import Document
from documents.tests.factories import DocumentFactory


@pytest.mark.parametrize(
    ("crew_roles", "audience_group_names", "user_group_names", "expected_count"),
    [
        (["captain"], [], [], 1),
        (["captain", "cabin"], [], ["M200"], 1),
        (["cabin"], [], [], 0),
        (["captain"], ["M200"], [], 0),
        (["captain"], ["M200"], ["Dublin"], 0),
        (["captain"], ["M200", "Dublin"], ["Dublin"], 1),
        (["captain"], ["M200", "Dublin"], ["M200", "Dublin"], 1),
        (["cabin"], ["M200"], ["M200"], 0),
    ],
)
def test_audience_rule_gives_the_same_answer_in_both_directions(
    organization, crew_roles, audience_group_names, user_group_names, expected_count
):
    groups = {
        name: CrewGroupFactory(organization=organization, name=name) for name in ["M200", "Dublin"]
    }
    captain = UserFactory(
        organization=organization, crew_groups=[groups[name] for name in user_group_names]
    )
    document = DocumentFactory(
        organization=organization,
        crew_roles=crew_roles,
        crew_groups=[groups[name] for name in audience_group_names],
    )

    assert filter_by_audience(Document.objects.all(), captain).count() == expected_count
    assert list_audience_users(document).count() == expected_count


def test_audience_excludes_another_organization(user):
    document = DocumentFactory()

    assert not filter_by_audience(Document.objects.all(), user).exists()
    assert not list_audience_users(document).exists()
