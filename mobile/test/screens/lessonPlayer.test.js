import { fireEvent, screen, within } from "@testing-library/react-native";

import { createLesson, createSlide } from "@test/factories/courses";
import { renderApp, TABLET_WINDOW } from "@test/renderApp";

import { pressControl } from "./support";
import { createTrainee, renderLesson } from "./trainingSupport";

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

test("a thumbnail that cannot be decoded shows an icon", async () => {
  await renderLesson([createSlide("gallery")]);
  const thumbnail = within(await screen.findByRole("tab", { name: "Picture 1 of 2" }));
  const image = await thumbnail.findByTestId("thumbnail-image");

  fireEvent(image, "error", { nativeEvent: { error: "Decoding failed" } });

  expect(thumbnail.UNSAFE_queryByProps({ name: "image-outline" })).not.toBeNull();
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
