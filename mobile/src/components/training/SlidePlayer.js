// Steps through one lesson's slides from the last one viewed, and records the lesson at its end.
import { useState } from "react";

import { reportFailure } from "@/components/notices/reportFailure";
import { Slide } from "@/components/training/Slide";
import { Stepper } from "@/components/training/Stepper";
import { Header } from "@/components/ui";
import { t } from "@/i18n";
import {
  useCompleteLessonMutation,
  useGetMediaUrisQuery,
  useSaveSlidePositionMutation,
} from "@/store/training.store";
import { joinDetails } from "@/utils/format";
import { isLinkedVideo, listSlideMedia } from "@/utils/training/courses";

/**
 * Tracks which linked videos have loaded in their player. The saved position never passes one that
 * has not, so those before `resumeIndex` were shown on an earlier visit.
 */
function useLinkedVideos({ slides, resumeIndex }) {
  const [isShownById, setIsShownById] = useState(() =>
    Object.fromEntries(slides.slice(0, resumeIndex).map(({ id }) => [id, true])),
  );
  return {
    firstUnseenVideo: slides.find((slide) => isLinkedVideo(slide) && !isShownById[slide.id]),
    setVideoShown: (id, isShown) => setIsShownById((current) => ({ ...current, [id]: isShown })),
  };
}

export function SlidePlayer({ course, lesson, onFinished, onClose }) {
  const { currentData: uriBySha256 } = useGetMediaUrisQuery(course.id);
  const [saveSlidePosition] = useSaveSlidePositionMutation();
  const [completeLesson, { isLoading: isFinishing }] = useCompleteLessonMutation();
  // An id and not an index: a new edition can arrive while the lesson is open.
  const [slideId, setSlideId] = useState(lesson.slides[lesson.resumeIndex].id);
  const [answerBySlideId, setAnswerBySlideId] = useState({});

  const { slides } = lesson;
  const slide = slides.find(({ id }) => id === slideId) ?? slides[0];
  const index = slides.indexOf(slide);
  const { firstUnseenVideo, setVideoShown } = useLinkedVideos(lesson);
  const lessonKey = { courseId: course.id, lessonId: lesson.id };
  const position = t("training.lesson.position", { number: index + 1, count: slides.length });

  function showSlide(nextIndex) {
    setSlideId(slides[nextIndex].id);
    const isVideoSkipped = slides.slice(0, nextIndex).includes(firstUnseenVideo);
    const resumeSlide = isVideoSkipped ? firstUnseenVideo : slides[nextIndex];
    reportFailure(saveSlidePosition({ ...lessonKey, slideId: resumeSlide.id }));
  }

  async function finishLesson() {
    if (await reportFailure(completeLesson(lessonKey))) onFinished();
  }

  function getDisabledReason() {
    if (lesson.isCompleted) return undefined;
    if (slide.kind === "check" && answerBySlideId[slide.id] === undefined) {
      return t("training.lesson.answerFirst");
    }
    if (slide !== slides.at(-1)) return undefined;
    if (firstUnseenVideo) {
      return t("training.lesson.videoFirst", { number: slides.indexOf(firstUnseenVideo) + 1 });
    }
    const isMediaMissing =
      uriBySha256 && slides.flatMap(listSlideMedia).some(({ sha256 }) => !uriBySha256[sha256]);
    return isMediaMissing ? t("training.lesson.mediaFirst") : undefined;
  }

  return (
    <>
      <Header
        title={lesson.title}
        subtitle={joinDetails(
          t("training.lesson.subtitle", {
            number: course.lessons.indexOf(lesson) + 1,
            count: course.lessons.length,
          }),
          position,
        )}
        onClose={onClose}
      />
      <Stepper
        index={index}
        count={slides.length}
        label={position}
        finishLabel={t("training.lesson.finish")}
        disabledReason={getDisabledReason()}
        isFinishing={isFinishing}
        isEndShown={slide.id in answerBySlideId}
        onChange={showSlide}
        onFinish={finishLesson}
      >
        <Slide
          key={JSON.stringify(slide)}
          course={course}
          slide={slide}
          answer={answerBySlideId[slide.id]}
          onAnswer={(answer) => setAnswerBySlideId({ ...answerBySlideId, [slide.id]: answer })}
          onVideoShownChange={(isShown) => setVideoShown(slide.id, isShown)}
        />
      </Stepper>
    </>
  );
}
