// A report that is not being edited: its progress, its content and the feedback thread.
import { useIsFocused, useRouter } from "expo-router";
import { useEffect } from "react";
import { View } from "react-native";

import { reportFailure } from "@/components/notices/reportFailure";
import { ConfidentialNotice } from "@/components/reports/ConfidentialNotice";
import { ConflictChoice } from "@/components/reports/ConflictChoice";
import { describeState, getReportHref, getTitle } from "@/components/reports/describeReport";
import { EmergencyNotice, QueuedNotice } from "@/components/reports/QueuedNotice";
import { ReplyComposer } from "@/components/reports/ReplyComposer";
import { ReportCard } from "@/components/reports/ReportCard";
import { StatusTimeline } from "@/components/reports/StatusTimeline";
import { Thread } from "@/components/reports/Thread";
import { useThreadScroll } from "@/components/reports/useThreadScroll";
import { Button, Footer, ScreenContent, StatusCard, Text, TintedCard } from "@/components/ui";
import { useRefresh } from "@/hooks/useRefresh";
import { t } from "@/i18n";
import { useMarkUpdatesSeenMutation } from "@/store/reports.store";
import { acceptsReplies } from "@/utils/reports/updates";

function useSeenMarker({ id, unseenUpdate }, isFocused) {
  const [markUpdatesSeen] = useMarkUpdatesSeenMutation();
  const updateId = unseenUpdate?.id;
  useEffect(() => {
    if (updateId && isFocused) reportFailure(markUpdatesSeen(id));
  }, [id, updateId, isFocused, markUpdatesSeen]);
}

function Outcome({ text }) {
  return (
    <TintedCard accent="green">
      <Text variant="label" accent="green">
        {t("reports.detail.outcome")}
      </Text>
      <Text selectable>{text}</Text>
    </TintedCard>
  );
}

/** `onResolve` gets the report to show after a conflict choice, or null. */
export function ReportDetail({ report, onResolve, isTitleShown = false }) {
  const router = useRouter();
  const refreshProps = useRefresh();
  const isFocused = useIsFocused();
  const { scrollProps, setIsReplying } = useThreadScroll(report);
  useSeenMarker(report, isFocused);
  if (report.conflict) return <ConflictChoice report={report} onResolve={onResolve} />;

  const { status, content, timeline, refusal } = report;
  const isDraft = status === "draft";

  return (
    <>
      <ScreenContent {...scrollProps} {...refreshProps}>
        {isTitleShown && (
          <View>
            <Text role="heading" variant="title">
              {getTitle(content)}
            </Text>
            <Text variant="secondary">{describeState(report)}</Text>
          </View>
        )}
        {refusal && (
          <StatusCard
            accent="red"
            icon="alert-circle"
            title={t("reports.updates.refusal")}
            subtitle={refusal}
          />
        )}
        {isDraft && refusal && content.emergency && <EmergencyNotice />}
        {status === "queued" && <QueuedNotice report={report} />}
        {!isDraft && <StatusTimeline report={report} />}
        {timeline.outcome !== "" && <Outcome text={timeline.outcome} />}
        {content.type === "confidential" && (
          <ConfidentialNotice reveals={timeline.identityReveals} />
        )}
        <ReportCard report={report} />
        {!isDraft && status !== "queued" && <Thread report={report} />}
      </ScreenContent>
      {isDraft && (
        <Footer>
          <Button
            icon="create-outline"
            label={t("reports.form.continue")}
            onPress={() => router.push(getReportHref(report))}
          />
        </Footer>
      )}
      {/* A covered screen has no composer, so a report's unsent reply has one editor. */}
      {isFocused && acceptsReplies(report) && (
        <ReplyComposer reportId={report.id} onFocusChange={setIsReplying} />
      )}
    </>
  );
}
