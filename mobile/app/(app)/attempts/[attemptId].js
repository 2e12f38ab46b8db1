// The result of one quiz attempt, with the review of its answers.
import { useLocalSearchParams } from "expo-router";

import { QuizResult } from "@/components/training/QuizResult";
import { EmptyState, Header, QueryView, Screen, ScreenContent } from "@/components/ui";
import { useGoBack } from "@/hooks/useGoBack";
import { t } from "@/i18n";
import { useGetQuizAttemptQuery } from "@/store/training.store";

export default function AttemptScreen() {
  const attemptQuery = useGetQuizAttemptQuery(useLocalSearchParams().attemptId);
  const attempt = attemptQuery.currentData;
  return (
    <Screen>
      <Header
        title={t("training.result.title")}
        subtitle={attempt?.review?.courseTitle}
        onClose={useGoBack()}
      />
      {attempt?.review ? (
        <QuizResult attempt={attempt} />
      ) : (
        <ScreenContent>
          <QueryView query={attemptQuery}>
            {() => (
              <EmptyState
                icon="school"
                accent="slate"
                title={t("training.result.missing")}
                hint={t("training.result.missingHint")}
              />
            )}
          </QueryView>
        </ScreenContent>
      )}
    </Screen>
  );
}
