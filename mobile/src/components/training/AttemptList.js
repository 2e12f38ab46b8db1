// The user's quiz attempts, newest first. One that was made on this device opens its review.
import { useRouter } from "expo-router";

import { getAttemptHref } from "@/components/training/describeCourse";
import { CardList, Row, SectionHeader } from "@/components/ui";
import { t } from "@/i18n";
import { formatDateTime, joinDetails } from "@/utils/format";

export function AttemptList({ attempts }) {
  const router = useRouter();
  if (attempts.length === 0) return null;
  return (
    <>
      <SectionHeader title={t("training.result.attempts")} />
      <CardList>
        {[...attempts].reverse().map(({ id, score, passed, finishedAt, review }) => (
          <Row
            key={id}
            title={joinDetails(
              t("training.result.score", { score }),
              t(passed ? "training.result.passed" : "training.result.failed"),
            )}
            subtitle={joinDetails(
              formatDateTime(finishedAt),
              !review && t("training.result.otherDevice"),
            )}
            onPress={review ? () => router.push(getAttemptHref(id)) : undefined}
          />
        ))}
      </CardList>
    </>
  );
}
