// Steps that the training screens' tests share.
import { createLesson } from "@test/factories/courses";
import { renderApp } from "@test/renderApp";
import { createSignedInDevice } from "@test/testDevice";

export async function createTrainee(courseFields, arrange) {
  const device = await createSignedInDevice((server) => {
    server.publishCourse(courseFields);
    arrange?.(server);
  });
  return { device, course: device.server.listCourses()[0] };
}

export async function renderLesson(slides, { arrange, windowSize } = {}) {
  const lessons = [createLesson("Contamination", slides), createLesson("Holdover time")];
  const { device, course } = await createTrainee({ lessons }, arrange);
  await renderApp(device, { path: `/courses/${course.id}/lessons/${lessons[0].id}`, windowSize });
  return { device, course };
}
