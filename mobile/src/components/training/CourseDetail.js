// A course's lessons, quiz and attempts, with the next step as its main action.
import { useRouter } from "expo-router";
import { View } from "react-native";

import { AttemptList } from "@/components/training/AttemptList";
import { CompletionReceipt } from "@/components/training/CompletionReceipt";
import { CourseBadges, CourseProgressBar } from "@/components/training/CourseStatus";
import { describeProgress, getLessonHref, getQuizHref } from "@/components/training/describeCourse";
import { DownloadCourseButton } from "@/components/training/DownloadCourseButton";
import { LessonList } from "@/components/training/LessonList";
import { QuizCard } from "@/components/training/QuizCard";
import { Button, Footer, ScreenContent, SectionHeader, Text, WithoutInsets } from "@/components/ui";
import { t } from "@/i18n";

function getNextStep({ id, lessons, nextLessonId, hasOpenQuiz, attempts }) {
  if (hasOpenQuiz) return { label: t("training.quiz.resume"), href: getQuizHref(id) };
  const lessonIndex = lessons.findIndex((lesson) => lesson.id === nextLessonId);
  if (lessonIndex === -1) {
    const label = t(attempts.length > 0 ? "training.quiz.retry" : "training.quiz.start");
    return { label, href: getQuizHref(id) };
  }
  const action = lessons[lessonIndex].resumeIndex > 0 ? "resume" : "start";
  const label = t(`training.lesson.${action}`, { number: lessonIndex + 1 });
  return { label, href: getLessonHref(id, nextLessonId) };
}

function CourseFooter({ course }) {
  const router = useRouter();
  const { label, href } = getNextStep(course);
  return (
    <Footer>
      <Button label={label} onPress={() => router.push(href)} />
    </Footer>
  );
}

export function CourseDetail({ course }) {
  const router = useRouter();
  return (
    <>
      <WithoutInsets bottom={!course.completedAt}>
        <ScreenContent>
          <View>
            <Text role="heading" variant="figure">
              {course.title}
            </Text>
            <CourseBadges course={course} />
          </View>
          {course.description ? <Text color="textSecondary">{course.description}</Text> : null}
          {course.completedAt && <CompletionReceipt course={course} />}
          <DownloadCourseButton course={course} />
          <SectionHeader title={t("training.lesson.heading")} detail={describeProgress(course)} />
          <CourseProgressBar course={course} />
          <LessonList
            lessons={course.lessons}
            onSelect={(lessonId) => router.push(getLessonHref(course.id, lessonId))}
          />
          <SectionHeader title={t("training.quiz.heading")} />
          <QuizCard course={course} />
          <AttemptList attempts={course.attempts} />
        </ScreenContent>
      </WithoutInsets>
      {!course.completedAt && <CourseFooter course={course} />}
    </>
  );
}
