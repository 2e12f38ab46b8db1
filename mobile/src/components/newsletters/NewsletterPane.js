// The detail beside the newsletter list of a tablet. Nothing is selected at first, because showing
// a newsletter marks it as read.
import { NewsletterDetail } from "@/components/newsletters/NewsletterDetail";
import { EmptyState } from "@/components/ui";
import { t } from "@/i18n";
import { useListNewslettersQuery } from "@/store/newsletters.store";

export function NewsletterPane({ newsletterId }) {
  const { data: newsletters = [] } = useListNewslettersQuery();
  const newsletter = newsletters.find(({ id }) => id === newsletterId);
  if (newsletter)
    return <NewsletterDetail key={newsletterId} newsletter={newsletter} isTitleShown />;
  if (newsletters.length === 0) return null;

  const textKey = newsletterId ? "newsletters.missing" : "newsletters.select";
  return (
    <EmptyState icon="newspaper" accent="indigo" title={t(textKey)} hint={t(`${textKey}Hint`)} />
  );
}
