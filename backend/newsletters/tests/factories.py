import factory

from accounts.tests.factories import AudienceFactory, UserFactory
from newsletters.models import Newsletter
from newsletters.services import publish_newsletter


class NewsletterFactory(AudienceFactory):
    """A draft with one article."""

    class Meta:
        model = Newsletter

    title = factory.Sequence(lambda index: f"Newsletter {index}")

    @factory.post_generation
    def articles(self, create, extracted):
        self.articles.create(heading="Heading", body="<p>Text</p>")


def create_published_newsletter(organization, **fields):
    publisher = UserFactory(organization=organization, is_active=False)
    newsletter = NewsletterFactory(organization=organization, **fields)
    return publish_newsletter(newsletter=newsletter, published_by=publisher)
