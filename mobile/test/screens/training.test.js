import { screen, waitFor } from "@testing-library/react-native";

import { getPathname, renderApp, TABLET_WINDOW } from "@test/renderApp";
import { createSignedInDevice } from "@test/testDevice";

import { pressControl } from "./support";
import { createTrainee } from "./trainingSupport";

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
