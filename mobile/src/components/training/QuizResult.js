// An attempt's score and review, side by side on a tablet.
import { useRouter } from "expo-router";

import { AnswerReview } from "@/components/training/AnswerReview";
import { CompletionReceipt } from "@/components/training/CompletionReceipt";
import { getQuizHref } from "@/components/training/describeCourse";
import { ScoreCard } from "@/components/training/ScoreCard";
import { useCourse } from "@/components/training/useCourse";
import {
  Footer,
  FooterActions,
  ListDetail,
  ScreenContent,
  SectionHeader,
  WithoutInsets,
} from "@/components/ui";
import { useGoBack } from "@/hooks/useGoBack";
import { useIsTablet } from "@/hooks/useIsTablet";
import { t } from "@/i18n";

export function QuizResult({ attempt }) {
  const router = useRouter();
  const goBack = useGoBack();
  const isTablet = useIsTablet();
  const { course } = useCourse(attempt.courseId);
  const canRetry = Boolean(course) && !course.passed && !attempt.passed;
  const doneAction = { label: t("common.done"), onPress: goBack };
  const retryAction = {
    label: t("training.quiz.retry"),
    onPress: () => router.replace(getQuizHref(attempt.courseId)),
  };
  const review = (
    <>
      <SectionHeader title={t("training.result.review")} />
      <AnswerReview review={attempt.review} />
    </>
  );
  return (
    <>
      <WithoutInsets bottom>
        <ListDetail
          list={
            <ScreenContent>
              <ScoreCard attempt={attempt} course={course} />
              {course?.completedAt && <CompletionReceipt course={course} />}
              {!isTablet && review}
            </ScreenContent>
          }
          detail={<ScreenContent>{review}</ScreenContent>}
        />
      </WithoutInsets>
      <Footer>
        <FooterActions
          actions={canRetry ? [{ ...doneAction, variant: "secondary" }, retryAction] : [doneAction]}
        />
      </Footer>
    </>
  );
}
