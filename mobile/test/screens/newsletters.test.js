import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import Svg, { Circle } from "react-native-svg";

import { getPathname, renderApp, TABLET_WINDOW } from "@test/renderApp";
import { createSignedInDevice } from "@test/testDevice";

import { pressControl, waitForTextRemoval } from "./support";

const CHART_WIDTH = 320;

/** One point a day, from 1 January 2027 plus `firstDayIndex`. */
function createSeries(name, values, firstDayIndex = 0) {
  const points = values.map((value, index) => ({
    date: new Date(Date.UTC(2027, 0, 1 + firstDayIndex + index)).toISOString().slice(0, 10),
    value,
  }));
  return { name, points };
}

async function renderNewsletter(getFields) {
  const device = await createSignedInDevice((server) =>
    server.publishNewsletter(getFields(server)),
  );
  await renderApp(device, { path: `/newsletters/${device.server.listNewsletters()[0].id}` });
  return device;
}

async function renderChart(series) {
  await renderNewsletter(() => ({ series }));
  const nativeEvent = { layout: { width: CHART_WIDTH } };
  fireEvent(await screen.findByTestId("chart-body"), "layout", { nativeEvent });
}

function findPoints(expectedCount) {
  return waitFor(() => {
    const circles = screen.UNSAFE_getAllByType(Circle);
    expect(circles.length).toBe(expectedCount);
    return circles.map(({ props }) => ({ x: props.cx, y: props.cy }));
  });
}

describe("the Safety tab", () => {
  const createReader = () => createSignedInDevice((server) => server.publishNewsletter());

  test("shows the empty state with no newsletters", async () => {
    await renderApp(await createSignedInDevice(), { path: "/safety" });

    await pressControl("Newsletters", "tab");

    expect(await screen.findByText("No newsletters")).toBeOnTheScreen();
  });

  test("opening a newsletter clears its unread state", async () => {
    await renderApp(await createReader(), { path: "/safety" });
    await pressControl("Newsletters · 1 new", "tab");
    await screen.findByText("Unread");

    await pressControl("Safety Matters");
    await pressControl("Back");

    expect(await screen.findByRole("tab", { name: "Newsletters" })).toBeSelected();
    await waitForTextRemoval("Unread");
  });

  test("a tablet opens a newsletter beside the list", async () => {
    const path = "/safety?section=newsletters";
    await renderApp(await createReader(), { path, windowSize: TABLET_WINDOW });

    await pressControl("Safety Matters");

    expect(await screen.findByText("From the Director")).toBeOnTheScreen();
    expect(getPathname()).toBe("/safety");
  });
});

describe("a newsletter", () => {
  test("shows a metric with its unit", async () => {
    await renderNewsletter(() => ({ metrics: [{ label: "Stable", value: 97.5, unit: "%" }] }));

    expect(await screen.findByLabelText("Stable: 97.5%")).toBeOnTheScreen();
  });

  test("a featured alert opens its bulletin", async () => {
    const device = await renderNewsletter((server) => ({
      featuredBulletinIds: [server.publishBulletin({ title: "Icy stands" }).id],
    }));

    await pressControl("Icy stands");

    const [bulletin] = device.server.listBulletins();
    await waitFor(() => expect(getPathname()).toBe(`/bulletins/${bulletin.id}`));
  });

  test("one that was withdrawn says so", async () => {
    await renderApp(await createSignedInDevice(), { path: "/newsletters/unknown" });

    expect(await screen.findByText("This newsletter is not available")).toBeOnTheScreen();
  });
});

describe("a chart", () => {
  test("draws a single point inside the plot", async () => {
    await renderChart([createSeries("Reports", [7])]);

    const [point] = await findPoints(1);

    expect(point.x).toBeCloseTo(CHART_WIDTH / 2, -2);
    expect(point.y).toBeGreaterThan(0);
  });

  test("labels only a few of 100 points, with the latest among them", async () => {
    await renderChart([createSeries("Reports", [...Array(100).keys()])]);

    expect(await screen.findByText("10 Apr")).toBeOnTheScreen();
    expect(screen.getAllByText(/^\d+ [A-Z][a-z]{2}$/).length).toBeLessThan(7);
  });

  test("draws negative values on the same scale as positive ones", async () => {
    await renderChart([createSeries("Change", [-10, 0, 10])]);

    const [negative, zero, positive] = await findPoints(3);

    expect(negative.y - zero.y).toBeGreaterThan(0);
    expect(negative.y - zero.y).toBeCloseTo(zero.y - positive.y);
    expect(screen.getByText("-10")).toBeOnTheScreen();
  });

  test("aligns several series by date", async () => {
    await renderChart([createSeries("Oslo", [1, 2, 3]), createSeries("Riga", [5], 2)]);

    const [, , lastOsloPoint, rigaPoint] = await findPoints(4);

    expect(rigaPoint.x).toBe(lastOsloPoint.x);
  });

  test("the canvas reaches the last point of series with different dates", async () => {
    await renderChart([createSeries("Oslo", [1, 2]), createSeries("Riga", [3, 4], 2)]);

    const lastPoint = (await findPoints(4)).at(-1);

    const [canvas] = screen.UNSAFE_getAllByType(Svg);
    expect(canvas.props.width).toBeGreaterThan(lastPoint.x);
  });

  test("series that do not fit side by side get one table each", async () => {
    await renderChart(["Oslo", "Riga", "Bergen"].map((name) => createSeries(name, [1])));

    await pressControl("Show Reports as a table");

    expect(await screen.findByLabelText("1 Jan 2027: Bergen 1")).toBeOnTheScreen();
  });

  test("the table names each value, and each gap", async () => {
    await renderChart([createSeries("Oslo", [-1.5, 2]), createSeries("Riga", [5], 1)]);

    await pressControl("Show Reports as a table");

    expect(await screen.findByLabelText("1 Jan 2027: Oslo -1.5, Riga no value")).toBeOnTheScreen();
  });
});
