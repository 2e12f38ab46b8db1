// Why an item needs review, with the old text beside the new where the new was found.
import { Fragment } from "react";
import { StyleSheet } from "react-native";

import { Quote } from "@/components/annotations/Quote";
import { Columns, Text } from "@/components/ui";
import { t } from "@/i18n";
import { fonts, useTheme } from "@/theme";
import { compareTexts } from "@/utils/text/compareTexts";

function MarkedQuote({ label, accent, parts, changeStyle }) {
  const { accents } = useTheme();
  const markStyle = [styles.change, changeStyle, { backgroundColor: accents[accent].border }];
  return (
    <Quote label={label} accent={accent}>
      {parts.map((part, index) => (
        <Fragment key={index}>
          {index > 0 && " "}
          {part.isChanged ? (
            <Text accent={accent} style={markStyle}>
              {part.text}
            </Text>
          ) : (
            part.text
          )}
        </Fragment>
      ))}
    </Quote>
  );
}

function TextComparison({ review }) {
  const { oldParts, newParts } = compareTexts(review.oldText, review.newText);
  return (
    <Columns minWidth={220}>
      <MarkedQuote
        label={t("annotations.oldText")}
        accent="slate"
        parts={oldParts}
        changeStyle={styles.removed}
      />
      <MarkedQuote
        label={t("annotations.newText", { version: review.version })}
        accent="blue"
        parts={newParts}
      />
    </Columns>
  );
}

export function ReviewDetails({ review, anchorText }) {
  const quote = anchorText ? <Quote accent="slate">{anchorText}</Quote> : null;
  return (
    <>
      <Text variant="label" accent="amber">
        {t(`annotations.reason.${review.reason}`, { version: review.version })}
      </Text>
      {review.newText ? <TextComparison review={review} /> : quote}
    </>
  );
}

const styles = StyleSheet.create({
  change: { fontFamily: fonts.bold, fontSize: 14, lineHeight: 20 },
  removed: { textDecorationLine: "line-through" },
});
