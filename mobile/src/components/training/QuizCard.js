// The row that opens a course's quiz, with its rules and the user's standing.
import { useRouter } from "expo-router";

import { getQuizHref } from "@/components/training/describeCourse";
import { Badge, BadgeGroup, CardList, Row } from "@/components/ui";
import { t } from "@/i18n";
import { joinDetails } from "@/utils/format";

export function QuizCard({ course }) {
  const router = useRouter();
  const { quiz, passed, bestScore, lastScore, hasOpenQuiz } = course;
  return (
    <CardList>
      <Row
        icon={passed ? "checkmark" : "help"}
        accent={passed ? "green" : "violet"}
        title={t("training.quiz.name")}
        subtitle={joinDetails(
          t("training.quiz.questionCount", { count: quiz.drawCount }),
          t("training.quiz.passMark", { passMark: quiz.passMark }),
        )}
        onPress={() => router.push(getQuizHref(course.id))}
      >
        {(hasOpenQuiz || lastScore !== null) && (
          <BadgeGroup>
            {passed && (
              <Badge accent="green" label={t("training.quiz.bestScore", { score: bestScore })} />
            )}
            {!passed && lastScore !== null && (
              <Badge label={t("training.quiz.lastScore", { score: lastScore })} />
            )}
            {hasOpenQuiz && <Badge accent="violet" label={t("training.quiz.inProgress")} />}
          </BadgeGroup>
        )}
      </Row>
    </CardList>
  );
}
