// One change: its page, and its passage with the old text struck through and the new text marked.
import { StyleSheet, View } from "react-native";

import { Badge, BadgeGroup, Icon, Row, Text } from "@/components/ui";
import { t } from "@/i18n";
import { fonts, spacing, useTheme } from "@/theme";
import { isNewPassage, splitHeading } from "@/utils/changes";
import { joinDetails } from "@/utils/format";

// A whole paragraph in bold blue is hard to read.
const MAX_BOLD_LENGTH = 80;
// A new passage loses its tables and lists here, so the rest is better read on its page.
const NEW_PASSAGE_LINE_COUNT = 4;

/** A screen reader announces neither strikethrough nor colour. */
function describeChange({ kind, segments }) {
  if (kind !== "text") return t(`changes.${kind}`);
  return segments
    .map((segment) =>
      segment.kind === "same" ? segment.text : t(`changes.${segment.kind}Text`, segment),
    )
    .join("");
}

function Passage({ segments, numberOfLines }) {
  const { colors } = useTheme();

  function getMarkProps(kind, text) {
    if (kind === "removed")
      return { color: "textTertiary", style: [styles.passage, styles.removed] };
    const isBold = text.length <= MAX_BOLD_LENGTH;
    return {
      accent: isBold ? "blue" : undefined,
      style: [styles.passage, isBold && styles.bold, { backgroundColor: colors.textMatch }],
    };
  }

  return (
    <Text numberOfLines={numberOfLines} style={styles.passage}>
      {segments.map(({ kind, text }, index) =>
        kind === "same" ? (
          text
        ) : (
          <Text key={index} {...getMarkProps(kind, text)}>
            {text}
          </Text>
        ),
      )}
    </Text>
  );
}

function ChangeContent({ change, numberOfLines, canOpen }) {
  if (change.kind !== "text") {
    return (
      <View style={styles.figure}>
        <Icon name="image-outline" size={18} accent="blue" />
        <Text style={[styles.passage, styles.fill]}>{describeChange(change)}</Text>
      </View>
    );
  }
  if (!isNewPassage(change)) {
    return <Passage segments={change.segments} numberOfLines={numberOfLines} />;
  }
  const { heading, body } = splitHeading(change);
  return (
    <>
      <Text accent="blue" style={[styles.passage, styles.bold]}>
        {t("changes.newPassage")}
      </Text>
      <Text numberOfLines={canOpen ? NEW_PASSAGE_LINE_COUNT : numberOfLines} style={styles.passage}>
        {heading ? <Text style={[styles.passage, styles.bold]}>{heading}</Text> : null}
        {body}
      </Text>
    </>
  );
}

/** `hasTitle` is false under a section's own header. */
export function ChangeRow({ change, annotation, hasTitle, numberOfLines, onOpen, ...props }) {
  const pageTitle = t("changes.page", { label: change.label });
  const isTitledByPage = hasTitle && !change.title;
  const annotationLabel = annotation && t(`changes.annotation.${annotation.kind}`);
  const content = (
    <ChangeContent change={change} numberOfLines={numberOfLines} canOpen={Boolean(onOpen)} />
  );
  return (
    <Row
      accessible
      aria-label={joinDetails(change.title, pageTitle, describeChange(change), annotationLabel)}
      onPress={onOpen && (() => onOpen(change))}
      trailing={null}
      {...props}
    >
      <View style={styles.heading}>
        <View style={styles.fill}>
          {hasTitle ? (
            <Text variant="rowTitle" numberOfLines={2}>
              {isTitledByPage ? pageTitle : change.title}
            </Text>
          ) : (
            content
          )}
        </View>
        {!isTitledByPage && <Badge label={change.label} />}
      </View>
      {hasTitle && content}
      {annotation && (
        <BadgeGroup>
          <Badge label={annotationLabel} icon="document-text-outline" accent="violet" />
        </BadgeGroup>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: "row", alignItems: "flex-start", gap: spacing.sm, marginBottom: 2 },
  figure: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  fill: { flex: 1 },
  passage: { fontSize: 14, lineHeight: 21 },
  removed: { textDecorationLine: "line-through" },
  bold: { fontFamily: fonts.bold },
});
