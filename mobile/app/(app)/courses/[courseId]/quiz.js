// Starts or resumes a course's quiz.
import { useLocalSearchParams } from "expo-router";
import { useEffect } from "react";

import { MissingCourse } from "@/components/training/MissingCourse";
import { QuizPlayer } from "@/components/training/QuizPlayer";
import { useCourse } from "@/components/training/useCourse";
import { ErrorState, Header, Screen, ScreenContent, SkeletonList } from "@/components/ui";
import { useGoBack } from "@/hooks/useGoBack";
import { t } from "@/i18n";
import { useOpenQuizMutation } from "@/store/training.store";

export default function QuizScreen() {
  const { courseId } = useLocalSearchParams();
  const goBack = useGoBack();
  const { query, course } = useCourse(courseId);
  const [openQuiz, { data: session, isError }] = useOpenQuizMutation();
  // An open session goes on even if its course is withdrawn.
  const needsSession = Boolean(course) && !session;

  useEffect(() => {
    if (needsSession) openQuiz(courseId);
  }, [courseId, needsSession, openQuiz]);

  if (session) {
    return (
      <Screen>
        <QuizPlayer session={session} />
      </Screen>
    );
  }
  return (
    <Screen>
      <Header title={course?.title ?? t("training.quiz.heading")} onClose={goBack} />
      {course ? (
        <ScreenContent>
          {isError ? <ErrorState onRetry={() => openQuiz(courseId)} /> : <SkeletonList />}
        </ScreenContent>
      ) : (
        <MissingCourse query={query} />
      )}
    </Screen>
  );
}
