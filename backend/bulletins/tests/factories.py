import factory

from accounts.tests.factories import AudienceFactory, UserFactory
from bulletins.models import Bulletin, Level
from bulletins.services import publish_bulletin


class BulletinFactory(AudienceFactory):
    """A draft with one text block. `checklist` takes (text, required) pairs."""

    class Meta:
        model = Bulletin

    title = factory.Sequence(lambda index: f"Bulletin {index}")
    level = Level.CAUTION

    @factory.post_generation
    def blocks(self, create, blocks):
        for position, (level, html) in enumerate(
            [("", "<p>Text</p>")] if blocks is None else blocks
        ):
            self.blocks.create(position=position, level=level, html=html)

    @factory.post_generation
    def checklist(self, create, items):
        for position, (text, required) in enumerate(items or []):
            self.checklist.create(position=position, text=text, required=required)


def create_published_bulletin(organization, **fields):
    """Publish through the service, as a disabled account that is in no audience."""
    publisher = UserFactory(organization=organization, is_active=False)
    bulletin = BulletinFactory(organization=organization, **fields)
    return publish_bulletin(bulletin=bulletin, published_by=publisher)
