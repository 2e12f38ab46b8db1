import { act, screen, waitFor } from "@testing-library/react-native";

import { getCourseProgress } from "@/db/courseProgress.repository";
import { createSlide } from "@test/factories/courses";
import { FakeVideoPlayer } from "@test/standIns/FakeVideoPlayer";

import { pressControl } from "./support";
import { renderLesson } from "./trainingSupport";

afterEach(() => jest.restoreAllMocks());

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
  jest.replaceProperty(FakeVideoPlayer, "initialStatus", "error");

  await renderLesson([createSlide("video")]);

  expect(await screen.findByRole("button", { name: "Retry" })).toBeOnTheScreen();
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

async function emitPlayerEvents(...eventNames) {
  await screen.findByText("Streamed: needs a connection");
  const { props } = screen.UNSAFE_getByType("WebPlayer");
  for (const eventName of eventNames) await act(async () => props[eventName]());
}

describe("Finish lesson with a linked video", () => {
  const BLOCKED_REASON = /To finish, watch the video on slide/;
  const findFinishButton = () => screen.findByRole("button", { name: "Finish lesson" });

  test("stays enabled offline once the video has loaded", async () => {
    const { device } = await renderLesson([createLinkedVideo()]);
    await emitPlayerEvents("onLoad");

    await device.setOnline(false);

    await screen.findByText("This video needs a connection");
    expect(await findFinishButton()).toBeEnabled();
  });

  test("stays disabled after a reconnect when the video was skipped offline", async () => {
    const { device } = await renderLesson([createLinkedVideo(), createSlide("text")]);
    await device.setOnline(false);
    await pressControl("Next");
    await screen.findByText(BLOCKED_REASON);

    await device.setOnline(true);

    expect(await findFinishButton()).toBeDisabled();
  });

  test.each([
    ["onLoad", "onError"],
    ["onError", "onLoad"],
  ])("is disabled when the player calls %s, then %s", async (...eventNames) => {
    await renderLesson([createLinkedVideo()]);

    await emitPlayerEvents(...eventNames);

    await screen.findByText("This video could not be loaded");
    expect(await findFinishButton()).toBeDisabled();
  });
});

test.each([
  ["the video if it did not load", [], 0],
  ["the next slide if the video loaded", ["onLoad"], 1],
])("a lesson left after a linked video resumes at %s", async (_, eventNames, expectedIndex) => {
  const slides = [createLinkedVideo(), createSlide("text")];
  const { device, course } = await renderLesson(slides);
  await emitPlayerEvents(...eventNames);

  await pressControl("Next");

  await waitFor(async () => {
    const { positions } = await getCourseProgress(device.getContext().database, course.id);
    expect(positions).toMatchObject([{ slideId: slides[expectedIndex].id }]);
  });
});
