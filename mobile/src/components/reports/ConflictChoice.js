// Both versions of a draft with their differences marked, and the choice between them.
import { StyleSheet, View } from "react-native";

import { showErrorNotice } from "@/components/notices/showNotice";
import { formatField } from "@/components/reports/describeReport";
import { EmergencyNotice } from "@/components/reports/QueuedNotice";
import { Button, Card, Columns, Footer, ScreenContent, StatusCard, Text } from "@/components/ui";
import { t } from "@/i18n";
import { useAcceptServerVersionMutation, useKeepLocalVersionMutation } from "@/store/reports.store";
import { fonts, spacing, useTheme } from "@/theme";
import { formatDateTime } from "@/utils/format";
import { extractContent, listChangedFields } from "@/utils/reports/content";
import { markDifferences } from "@/utils/reports/markDifferences";

function VersionCard({ title, savedAt, accent, content, otherContent, fields }) {
  const { accents } = useTheme();
  const changedStyle = { backgroundColor: accents[accent].border, fontFamily: fonts.semibold };

  function renderValue(field) {
    const text = formatField(content, field);
    if (text === "") return <Text color="textTertiary">{t("reports.notEntered")}</Text>;
    return markDifferences(text, formatField(otherContent, field)).map((part, index) => (
      <Text key={index} style={part.isChanged && changedStyle}>
        {part.text}
      </Text>
    ));
  }

  return (
    <Card role="group" aria-label={title} style={styles.card}>
      <View>
        <Text role="heading" variant="section" accent={accent}>
          {title}
        </Text>
        <Text variant="secondary">
          {t("reports.conflict.savedAt", { time: formatDateTime(savedAt) })}
        </Text>
      </View>
      {fields.map((field) => (
        <View key={field}>
          <Text variant="label" color="textSecondary">
            {t(`reports.fields.${field}`)}
          </Text>
          <Text selectable>{renderValue(field)}</Text>
        </View>
      ))}
    </Card>
  );
}

export function ConflictChoice({ report, onResolve }) {
  const [keepLocalVersion, keeping] = useKeepLocalVersionMutation();
  const [acceptServerVersion, accepting] = useAcceptServerVersionMutation();
  const { code, report: serverReport } = report.conflict;
  const serverContent = extractContent(serverReport);
  const fields = serverReport.isDeleted
    ? ["narrative"]
    : listChangedFields(report.content, serverContent);
  const getText = (name) => t(`reports.conflict.${code}.${name}`);
  const isBusy = keeping.isLoading || accepting.isLoading;
  const isUndelivered = report.status === "queued" && code !== "report_submitted";

  async function choose(resolveConflict) {
    const { data: nextReport, error } = await resolveConflict(report.id);
    if (error) showErrorNotice(t("common.saveFailed"));
    else onResolve(nextReport);
  }

  return (
    <>
      <ScreenContent>
        {isUndelivered && report.content.emergency && <EmergencyNotice />}
        <StatusCard
          accent="amber"
          icon="git-compare"
          title={getText("title")}
          subtitle={getText(isUndelivered ? "queuedHint" : "hint")}
        />
        <Columns minWidth={260}>
          <VersionCard
            title={t("reports.conflict.mine")}
            savedAt={report.updatedAt}
            accent="teal"
            content={report.content}
            otherContent={serverReport.isDeleted ? report.content : serverContent}
            fields={fields}
          />
          {!serverReport.isDeleted && (
            <VersionCard
              title={t(`reports.conflict.${serverReport.updatedFrom}`)}
              savedAt={serverReport.updatedAt}
              accent="blue"
              content={serverContent}
              otherContent={report.content}
              fields={fields}
            />
          )}
        </Columns>
        {!serverReport.isDeleted && (
          <Text variant="secondary" align="center">
            {t(fields.length > 0 ? "reports.conflict.sameRest" : "reports.conflict.sameText")}
          </Text>
        )}
      </ScreenContent>
      <Footer>
        <Columns minWidth={240}>
          <Button
            label={getText("keep")}
            disabled={isBusy}
            onPress={() => choose(keepLocalVersion)}
          />
          <Button
            variant="secondary"
            label={getText("accept")}
            disabled={isBusy}
            onPress={() => choose(acceptServerVersion)}
          />
        </Columns>
      </Footer>
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: spacing.md },
});
