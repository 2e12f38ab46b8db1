import factory
from factory.django import DjangoModelFactory, Password

from accounts.models import CrewGroup, DeviceToken, Organization, User
from core.models import CrewRole

PASSWORD = "correct horse battery"


class OrganizationFactory(DjangoModelFactory):
    class Meta:
        model = Organization

    name = factory.Sequence(lambda index: f"Airline {index}")
    code = factory.Sequence(lambda index: f"AIR{index}")


class CrewGroupFactory(DjangoModelFactory):
    class Meta:
        model = CrewGroup

    organization = factory.SubFactory(OrganizationFactory)
    name = factory.Sequence(lambda index: f"Fleet {index}")
    kind = CrewGroup.Kind.FLEET


class CrewGroupsFactory(DjangoModelFactory):
    """Accepts `crew_groups=[...]`."""

    class Meta:
        abstract = True
        skip_postgeneration_save = True

    organization = factory.SubFactory(OrganizationFactory)

    @factory.post_generation
    def crew_groups(self, create, groups):
        if groups:
            self.crew_groups.set(groups)


class AudienceFactory(CrewGroupsFactory):
    """The base for factories of an AudienceModel. The default audience is every role."""

    class Meta:
        abstract = True

    crew_roles = factory.LazyFunction(lambda: list(CrewRole.values))


class UserFactory(CrewGroupsFactory):
    class Meta:
        model = User

    username = factory.Sequence(lambda index: f"crew{index}")
    name = factory.Sequence(lambda index: f"Crew Member {index}")
    email = factory.LazyAttribute(lambda user: f"{user.username}@example.com")
    password = Password(PASSWORD)
    crew_role = CrewRole.CAPTAIN
    roles = factory.LazyFunction(list)
    is_staff = factory.LazyAttribute(lambda user: bool(user.roles))


class DeviceTokenFactory(DjangoModelFactory):
    class Meta:
        model = DeviceToken

    user = factory.SubFactory(UserFactory)
    device_name = "Tablet"
