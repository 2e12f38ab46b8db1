// The active search query, with buttons that step through its matches.
import { StepBar } from "@/components/reader/StepBar";
import { t } from "@/i18n";
import { joinDetails, preventLineBreaks } from "@/utils/format";

function describePosition({ resultIndex, resultCount, matchIndex, matchCount }) {
  if (resultCount === 0) return t("reader.matches.none");
  return joinDetails(
    t("reader.matches.result", { number: resultIndex + 1, total: resultCount }),
    matchCount > 1 &&
      preventLineBreaks(t("reader.matches.onPage", { number: matchIndex + 1, total: matchCount })),
  );
}

export function MatchBar({ search }) {
  return (
    <StepBar
      title={search.query}
      subtitle={describePosition(search)}
      labels={t("reader.matches")}
      isDisabled={search.resultCount === 0}
      onStep={search.stepMatch}
      onClose={search.clearQuery}
    />
  );
}
