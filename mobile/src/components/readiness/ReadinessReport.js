// The body of the readiness screen: one column on a phone, two on a tablet.
import { OpenAcknowledgements } from "@/components/readiness/OpenAcknowledgements";
import { ReadinessCard } from "@/components/readiness/ReadinessCard";
import { ReadinessFacts } from "@/components/readiness/ReadinessFacts";
import { RevisionEntries } from "@/components/readiness/RevisionEntries";
import { CardList, Row, SectionHeader, TabletColumns } from "@/components/ui";
import { t } from "@/i18n";

export function ReadinessReport({ readiness }) {
  const { inForceEntries, futureEntries } = readiness;
  return (
    <TabletColumns>
      <>
        <ReadinessCard />
        <ReadinessFacts readiness={readiness} />
        {inForceEntries.length > 0 && (
          <>
            <SectionHeader title={t("readiness.inForce")} />
            <RevisionEntries entries={inForceEntries} />
          </>
        )}
      </>
      <>
        <SectionHeader title={t("readiness.future")} />
        {futureEntries.length > 0 ? (
          <RevisionEntries entries={futureEntries} />
        ) : (
          <CardList>
            <Row icon="calendar" accent="slate" title={t("readiness.noFuture")} />
          </CardList>
        )}
        <SectionHeader title={t("readiness.acknowledgements")} />
        <OpenAcknowledgements />
      </>
    </TabletColumns>
  );
}
