// Courses with the user's progress, their media, and the quiz.

import {
  completeLesson,
  listCourses,
  saveSlidePosition,
} from "@/services/training/courses.service";
import {
  getMediaUris,
  repairCourseMedia,
  requestCourseDownload,
} from "@/services/training/media.service";
import {
  getQuizAttempt,
  openQuiz,
  saveQuizAnswers,
  submitQuiz,
} from "@/services/training/quiz.service";
import { createQueryFn, serviceApi } from "@/store/serviceApi";

export const {
  useListCoursesQuery,
  useGetMediaUrisQuery,
  useGetQuizAttemptQuery,
  useDownloadCourseMutation,
  useRepairCourseMediaMutation,
  useSaveSlidePositionMutation,
  useCompleteLessonMutation,
  useOpenQuizMutation,
  useSaveQuizAnswersMutation,
  useSubmitQuizMutation,
} = serviceApi.injectEndpoints({
  endpoints: (build) => ({
    listCourses: build.query({ queryFn: createQueryFn(listCourses), providesTags: ["Training"] }),
    getMediaUris: build.query({
      queryFn: createQueryFn(getMediaUris),
      providesTags: ["CourseMedia"],
    }),
    getQuizAttempt: build.query({
      queryFn: createQueryFn(getQuizAttempt),
      providesTags: ["Training"],
    }),
    downloadCourse: build.mutation({ queryFn: createQueryFn(requestCourseDownload) }),
    repairCourseMedia: build.mutation({ queryFn: createQueryFn(repairCourseMedia) }),
    saveSlidePosition: build.mutation({ queryFn: createQueryFn(saveSlidePosition) }),
    completeLesson: build.mutation({ queryFn: createQueryFn(completeLesson) }),
    openQuiz: build.mutation({ queryFn: createQueryFn(openQuiz) }),
    saveQuizAnswers: build.mutation({ queryFn: createQueryFn(saveQuizAnswers) }),
    submitQuiz: build.mutation({ queryFn: createQueryFn(submitQuiz) }),
  }),
});
