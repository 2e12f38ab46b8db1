// One question a screen. Every answer and step is saved, so an interrupted quiz resumes.
import * as Haptics from "expo-haptics";
import { Stack, useRouter } from "expo-router";
import { useCallback, useState } from "react";

import { useHideRail } from "@/components/navigation/RailVisibility";
import { reportFailure } from "@/components/notices/reportFailure";
import { getAttemptHref } from "@/components/training/describeCourse";
import { Question } from "@/components/training/Question";
import { Stepper } from "@/components/training/Stepper";
import { Dialog, Header } from "@/components/ui";
import { useBackHandler } from "@/hooks/useBackHandler";
import { useGoBack } from "@/hooks/useGoBack";
import { t } from "@/i18n";
import { useSaveQuizAnswersMutation, useSubmitQuizMutation } from "@/store/training.store";
import { joinDetails } from "@/utils/format";

// The swipe of iOS, like the rail, would leave the quiz without the confirmation.
const SCREEN_OPTIONS = { gestureEnabled: false };

export function QuizPlayer({ session }) {
  const { courseId, courseTitle, passMark, questions } = session;
  const router = useRouter();
  const goBack = useGoBack();
  const [saveQuizAnswers] = useSaveQuizAnswersMutation();
  const [submitQuiz, { isLoading, isSuccess }] = useSubmitQuizMutation();
  const [{ answers, questionIndex }, setProgress] = useState(session);
  const [isLeaving, setIsLeaving] = useState(false);
  const confirmLeaving = useCallback(() => setIsLeaving(true), []);
  const cancelLeaving = () => setIsLeaving(false);
  useBackHandler(true, confirmLeaving);
  useHideRail(true);

  function saveProgress(changes) {
    const progress = { answers, questionIndex, ...changes };
    setProgress(progress);
    reportFailure(saveQuizAnswers({ courseId, ...progress }));
  }

  function chooseAnswer(optionIndex) {
    saveProgress({
      answers: answers.map((answer, index) => (index === questionIndex ? optionIndex : answer)),
    });
  }

  async function submitAnswers() {
    const submission = submitQuiz({ courseId, answers });
    if (!(await reportFailure(submission))) return;
    const attempt = await submission.unwrap();
    router.replace(getAttemptHref(attempt.id));
    const { Success, Warning } = Haptics.NotificationFeedbackType;
    await Haptics.notificationAsync(attempt.passed ? Success : Warning);
  }

  function leaveQuiz() {
    cancelLeaving();
    goBack();
  }

  const count = questions.length;
  const position = t("training.quiz.position", { number: questionIndex + 1, count });
  const answer = answers[questionIndex];
  return (
    <>
      <Stack.Screen options={SCREEN_OPTIONS} />
      <Header
        title={courseTitle}
        subtitle={joinDetails(position, t("training.quiz.passMark", { passMark }))}
        onClose={confirmLeaving}
      />
      <Stepper
        index={questionIndex}
        count={count}
        label={position}
        finishLabel={t("training.quiz.submit")}
        disabledReason={answer === null ? t("training.quiz.chooseFirst") : undefined}
        isFinishing={isLoading || isSuccess}
        onChange={(nextIndex) => saveProgress({ questionIndex: nextIndex })}
        onFinish={submitAnswers}
      >
        <Question question={questions[questionIndex]} answer={answer} onAnswer={chooseAnswer} />
      </Stepper>
      <Dialog
        isVisible={isLeaving}
        onClose={cancelLeaving}
        title={t("training.quiz.leaveQuestion")}
        message={t("training.quiz.leaveHint")}
        actions={[
          { label: t("training.quiz.stay"), onPress: cancelLeaving },
          { label: t("training.quiz.leave"), variant: "secondary", onPress: leaveQuiz },
        ]}
      />
    </>
  );
}
