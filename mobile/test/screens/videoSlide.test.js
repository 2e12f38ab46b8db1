import { act, screen, waitFor } from "@testing-library/react-native";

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
