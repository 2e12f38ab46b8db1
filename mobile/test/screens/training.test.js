import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { BackHandler } from "react-native";

import { completeLesson } from "@/services/training/courses.service";
import { openQuiz } from "@/services/training/quiz.service";
import { createLesson, createQuiz, createSlide } from "@test/factories/courses";
import { getPathname, renderApp, TABLET_WINDOW } from "@test/renderApp";
import { FakeVideoPlayer } from "@test/standIns/FakeVideoPlayer";
import { createSignedInDevice } from "@test/testDevice";

import { pressControl, waitForTextRemoval } from "./support";

async function createTrainee(courseFields, arrange) {
  const device = await createSignedInDevice((server) => {
    server.publishCourse(courseFields);
    arrange?.(server);
  });
  return { device, course: device.server.listCourses()[0] };
}

async function renderLesson(slides, { arrange, windowSize } = {}) {
  const lessons = [createLesson("Contamination", slides), createLesson("Holdover time")];
  const { device, course } = await createTrainee({ lessons }, arrange);
  await renderApp(device, { path: `/courses/${course.id}/lessons/${lessons[0].id}`, windowSize });
  return { device, course };
}

afterEach(() => jest.restoreAllMocks());

describe("the Training tab", () => {
  test("shows the empty state with no courses", async () => {
    await renderApp(await createSignedInDevice(), { path: "/training" });

    expect(await screen.findByText("No training assigned")).toBeOnTheScreen();
  });

  test("a row shows progress, the overdue state and the download state", async () => {
    const { device } = await createTrainee({ dueDate: "2020-01-01" });
    await renderApp(device, { path: "/training" });

    expect(await screen.findByRole("button", { name: "Winter operations" })).toHaveTextContent(
      /0 of 2 lessons.*Overdue by \d+ days.*On device/,
    );
  });

  test("a tablet shows the first course beside the list", async () => {
    const { device } = await createTrainee();
    await renderApp(device, { path: "/training", windowSize: TABLET_WINDOW });

    expect(await screen.findByRole("button", { name: "Start lesson 1" })).toBeOnTheScreen();
  });

  test("a course that is not assigned says so", async () => {
    await renderApp(await createSignedInDevice(), { path: "/courses/unknown" });

    expect(await screen.findByText("This course is not available")).toBeOnTheScreen();
  });
});

describe("Home", () => {
  test("opens an overdue course", async () => {
    const { device, course } = await createTrainee({ dueDate: "2020-01-01" });
    await renderApp(device);

    await pressControl("Winter operations");

    await waitFor(() => expect(getPathname()).toBe(`/courses/${course.id}`));
  });

  test("counts a course that is due in years, and does not list it", async () => {
    await renderApp((await createTrainee({ dueDate: "2099-01-01" })).device);

    expect(await screen.findByLabelText("Training due: 1")).toBeOnTheScreen();
    expect(screen.queryByText("Winter operations")).not.toBeOnTheScreen();
  });
});

describe("the slide player", () => {
  test("resumes at the last slide", async () => {
    const lessons = [createLesson("Contamination", [createSlide("text"), createSlide("image")])];
    const { device, course } = await createTrainee({ lessons });
    await renderApp(device, { path: `/courses/${course.id}` });
    await pressControl("Start lesson 1");
    await pressControl("Next");
    await pressControl("Close");

    await pressControl("Continue lesson 1");

    expect(await screen.findByText("Lesson 1 of 1 · Slide 2 of 2")).toBeOnTheScreen();
  });

  test("finishing a lesson opens the next one", async () => {
    await renderLesson([createSlide("text")]);

    await pressControl("Finish lesson");

    expect(await screen.findByRole("heading", { name: "Holdover time" })).toBeOnTheScreen();
  });

  test("a tablet switches lessons from the list beside the slide", async () => {
    await renderLesson([createSlide("text")], { windowSize: TABLET_WINDOW });

    await pressControl("Holdover time");

    expect(await screen.findByText("Lesson 2 of 2 · Slide 1 of 1")).toBeOnTheScreen();
  });

  test("an unanswered check disables Next", async () => {
    await renderLesson([createSlide("check"), createSlide("text")]);

    expect(await screen.findByRole("button", { name: "Next" })).toBeDisabled();
  });

  test.each([
    ["Correct answer", "Correct"],
    ["Incorrect A", "Not quite"],
  ])("a check answered with %s says %s and explains", async (option, feedback) => {
    await renderLesson([createSlide("check")]);

    await pressControl(option, "radio");

    expect(await screen.findByText(feedback)).toBeOnTheScreen();
    expect(screen.getByText("Explanation of Is frost a contaminant?")).toBeOnTheScreen();
  });

  test("a gallery's viewer steps to the next picture at full resolution", async () => {
    const slide = createSlide("gallery");
    await renderLesson([slide]);
    await pressControl("Enlarge: Rime ice");
    const layout = { width: 390, height: 600 };
    fireEvent(await screen.findByTestId("image-viewport"), "layout", { nativeEvent: { layout } });

    await pressControl("Next picture");

    expect((await screen.findByTestId("zoomed-image")).props).toMatchObject({
      source: [{ uri: expect.stringContaining(slide.content.images[1].media.sha256) }],
      allowDownscaling: false,
    });
  });

  test("missing media shows the download state and disables Finish lesson", async () => {
    await renderLesson([createSlide("image")], {
      arrange: (server) => server.dropRequest(/media/),
    });

    expect(await screen.findByText("Download interrupted")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Finish lesson" })).toBeDisabled();
  });

  test("Retry downloads a missing picture", async () => {
    const { device } = await renderLesson([createSlide("image")], {
      arrange: (server) => server.dropRequest(/media/),
    });
    await screen.findByText("Download interrupted");
    device.server.clearFaults();

    await pressControl("Retry download");

    expect(await screen.findByTestId("slide-image")).toBeOnTheScreen();
  });
});

describe("the video slide", () => {
  const createLinkedVideo = () =>
    createSlide("video", {
      content: { media: null, url: "https://video.example.com/1", caption: "Briefing" },
    });

  test("plays the stored .mp4 file", async () => {
    await renderLesson([createSlide("video")]);

    await screen.findByTestId("slide-video");

    expect(FakeVideoPlayer.lastInstance.source.uri).toMatch(/^file:.*\.mp4$/);
  });

  test("releases the player on the next slide", async () => {
    await renderLesson([createSlide("video"), createSlide("text")]);
    await screen.findByTestId("slide-video");

    await pressControl("Next");

    await waitFor(() => expect(FakeVideoPlayer.lastInstance.release).toHaveBeenCalled());
  });

  test("shows a playback error", async () => {
    await renderLesson([createSlide("video")]);
    await screen.findByTestId("slide-video");

    await act(async () => FakeVideoPlayer.lastInstance.emit("statusChange", { status: "error" }));

    expect(await screen.findByText("This could not be shown")).toBeOnTheScreen();
  });

  test("shows an error that precedes the first event", async () => {
    const initialStatus = jest.replaceProperty(FakeVideoPlayer, "initialStatus", "error");

    await renderLesson([createSlide("video")]);

    expect(await screen.findByRole("button", { name: "Retry" })).toBeOnTheScreen();
    initialStatus.restore();
  });

  test("opens a link in the web player", async () => {
    await renderLesson([createLinkedVideo()]);

    await screen.findByText(/needs a connection/);

    expect(screen.UNSAFE_getByType("WebPlayer").props.url).toBe("https://video.example.com/1");
  });

  test("says offline that a link needs a connection", async () => {
    const { device } = await renderLesson([createLinkedVideo()]);

    await device.setOnline(false);

    expect(await screen.findByText("This video needs a connection")).toBeOnTheScreen();
  });

  test("an unseen link disables Finish lesson offline", async () => {
    const { device } = await renderLesson([createSlide("text"), createLinkedVideo()]);
    await device.setOnline(false);

    await pressControl("Next");

    expect(await screen.findByRole("button", { name: "Finish lesson" })).toBeDisabled();
  });

  test("a link that was shown online leaves Finish lesson enabled offline", async () => {
    const { device } = await renderLesson([createLinkedVideo()]);
    await screen.findByText("Streamed: needs a connection");

    await device.setOnline(false);

    await screen.findByText("This video needs a connection");
    expect(screen.getByRole("button", { name: "Finish lesson" })).toBeEnabled();
  });
});

describe("the quiz", () => {
  async function startQuiz() {
    const { device, course } = await createTrainee({
      lessons: [createLesson("Contamination")],
      quiz: createQuiz({ drawCount: 2, passMark: 100 }),
    });
    await device.call(completeLesson, { courseId: course.id, lessonId: course.lessons[0].id });
    await renderApp(device, { path: `/courses/${course.id}` });
    await pressControl("Start quiz");
    await screen.findByText("Question 1 of 2 · pass mark 100%");
    return device;
  }

  async function answerQuestions(firstOption, secondOption) {
    await pressControl(firstOption, "radio");
    await pressControl("Next");
    await waitForTextRemoval(/Question 1 of 2/);
    await pressControl(secondOption, "radio");
  }

  test("Next is disabled until an option is chosen", async () => {
    await startQuiz();

    expect(screen.getByRole("button", { name: "Next" })).toBeDisabled();
  });

  test("an offline pass completes the course and says that it is queued", async () => {
    await (await startQuiz()).setOnline(false);
    await answerQuestions("Correct answer", "Correct answer");

    await pressControl("Submit answers");

    expect(await screen.findByRole("heading", { name: "Passed" })).toBeOnTheScreen();
    expect(await screen.findByText("Queued. Sends when you are online.")).toBeOnTheScreen();
  });

  test("a failure shows the score and the incorrect answer", async () => {
    await startQuiz();
    await answerQuestions("Correct answer", "Incorrect B");

    await pressControl("Submit answers");

    expect(await screen.findByText("50%")).toBeOnTheScreen();
    expect(screen.getByText("Incorrect B")).toBeOnTheScreen();
  });

  test("Try again starts with no answer chosen", async () => {
    await startQuiz();
    await answerQuestions("Incorrect A", "Incorrect A");
    await pressControl("Submit answers");
    await screen.findByText("Not passed");

    await pressControl("Try again");

    expect(await screen.findByText(/Question 1 of 2/)).toBeOnTheScreen();
    expect(screen.queryByRole("radio", { checked: true })).not.toBeOnTheScreen();
  });

  test("after a confirmed exit it resumes at the same question and answer", async () => {
    await startQuiz();
    await answerQuestions("Correct answer", "Incorrect B");
    await pressControl("Close");
    await pressControl("Leave");

    await pressControl("Resume quiz");

    expect(await screen.findByText(/Question 2 of 2/)).toBeOnTheScreen();
    expect(screen.getByRole("radio", { name: "Incorrect B" })).toBeChecked();
  });

  test("the back button asks before leaving", async () => {
    const addListener = jest.spyOn(BackHandler, "addEventListener");
    await startQuiz();
    const [, handleBackPress] = addListener.mock.lastCall;

    await act(async () => handleBackPress());

    expect(await screen.findByText("Leave the quiz?")).toBeOnTheScreen();
  });
});

test("the sign-out warning names an unfinished quiz", async () => {
  const { device, course } = await createTrainee();
  await device.call(openQuiz, course.id);
  await renderApp(device, { path: "/settings" });

  await pressControl("Sign out");

  expect(await screen.findByText(/an unfinished quiz will be erased/)).toBeOnTheScreen();
});
