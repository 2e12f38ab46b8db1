import { act, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";

import * as describeReport from "@/components/reports/describeReport";
import { listReports, saveReplyDraft } from "@/services/reports/reports.service";
import { updateSettings } from "@/store/settings.store";
import { openForm, SUBMITTED_FIELDS } from "@test/integration/support/reports";
import { getPathname, renderApp, setWindowSize, TABLET_WINDOW } from "@test/renderApp";
import { createJpegBytes } from "@test/standIns/FakePhotoPicker";
import { createSignedInDevice } from "@test/testDevice";

import { openNewReport, openServerReport, typeText } from "./reportSupport";
import { pressControl, waitForTextRemoval } from "./support";

let device, server;

beforeEach(async () => {
  device = await createSignedInDevice();
  server = device.server;
});

afterEach(() => jest.restoreAllMocks());

const waitForStoredReport = (expectedFields) =>
  waitFor(async () => expect(await device.call(listReports)).toMatchObject([expectedFields]));

describe("the list", () => {
  test("says how to start when there are no drafts", async () => {
    await renderApp(device, { path: "/reports" });

    expect(await screen.findByText("No drafts")).toBeOnTheScreen();
  });

  test("names the desktop page when there are no drafts", async () => {
    await renderApp(device, { path: "/reports" });

    const { host } = new URL(server.url);
    expect(await screen.findByText(`at ${host}/drafts`, { exact: false })).toBeOnTheScreen();
  });

  test("opens on the submitted reports when there are no drafts", async () => {
    server.saveDesktopDraft(SUBMITTED_FIELDS);

    await renderApp(device, { path: "/reports" });

    expect(await screen.findByRole("tab", { name: "Submitted · 1" })).toBeSelected();
  });

  test("a rotation keeps the type sheet open", async () => {
    await renderApp(device, { path: "/reports" });
    await pressControl("New report");

    await act(async () => setWindowSize(TABLET_WINDOW));

    expect(screen.getByText("What do you want to report?")).toBeOnTheScreen();
  });

  test("a tablet shows the selected report beside the list", async () => {
    server.saveDesktopDraft(SUBMITTED_FIELDS);
    await renderApp(device, { path: "/reports", windowSize: TABLET_WINDOW });

    await pressControl("Submitted · 1", "tab");
    await pressControl(/Safety report/);

    expect(await screen.findByText("Reference 7K2M-Q9")).toBeOnTheScreen();
    expect(getPathname()).toBe("/reports");
  });
});

describe("the detail", () => {
  test("shows markup and emoji as text", async () => {
    const narrative = "=SUM(A1) <script>alert(1)</script> %{count} 😀";

    await openServerReport(device, { ...SUBMITTED_FIELDS, narrative });

    expect(await screen.findByText(narrative)).toBeOnTheScreen();
  });

  test("an offline reply is queued, and kept if the report closes first", async () => {
    const id = await openServerReport(device, SUBMITTED_FIELDS);
    await device.setOnline(false);
    await typeText("Write a reply", "Five hours");
    await pressControl("Send reply");
    await screen.findByText("Queued. Sends when you are online");

    server.closeReport(id, "Roster changed");
    await device.setOnline(true);

    expect(await screen.findByText("Not sent. This report is closed")).toBeOnTheScreen();
    expect(await screen.findByText(/^Your reply was not sent/)).toBeOnTheScreen();
    expect(screen.getAllByText("Five hours")).toHaveLength(1);
    expect(screen.queryByLabelText("Write a reply")).not.toBeOnTheScreen();
  });

  test("a reply that is being typed when the report closes is kept", async () => {
    const id = await openServerReport(device, SUBMITTED_FIELDS);
    await typeText("Write a reply", "Five ho");

    server.closeReport(id, "Roster changed");
    await device.sync();

    expect(await screen.findByText("Five ho")).toBeOnTheScreen();
  });

  test("shows who revealed the reporter's name and why", async () => {
    const id = await openServerReport(device, { ...SUBMITTED_FIELDS, type: "confidential" });
    await screen.findByText("Nobody has seen your name");
    server.revealReporter(id, { revealedBy: "Ines Duarte", reason: "Welfare check" });
    await device.sync();

    await pressControl(/Your name was viewed/);

    expect(await screen.findByText("Viewed by Ines Duarte")).toBeOnTheScreen();
    expect(screen.getByText("Reason: Welfare check")).toBeOnTheScreen();
  });

  test("says when a report does not exist", async () => {
    await renderApp(device, { path: "/drafts/unknown" });

    expect(await screen.findByText("This report is not available")).toBeOnTheScreen();
  });
});

describe("an update", () => {
  let id;

  beforeEach(async () => {
    id = server.saveDesktopDraft(SUBMITTED_FIELDS).id;
    server.replyToReport(id, "How much rest did you have?");
    await renderApp(device);
  });

  test("stays on Home until the report is opened", async () => {
    await pressControl(/New reply/);
    await screen.findByText("How much rest did you have?");

    await pressControl("Back");

    await waitForTextRemoval("New reply");
    expect(await screen.findByLabelText("Report updates: 0")).toBeOnTheScreen();
  });

  test("beside another one, makes Home's tile open their group", async () => {
    server.saveDesktopDraft({ narrative: "Unfinished" });
    server.replyToReport(server.saveDesktopDraft(SUBMITTED_FIELDS).id, "Which stand was it?");
    await device.sync();

    await pressControl("Report updates: 2");

    expect(await screen.findByRole("tab", { name: "Submitted · 2" })).toBeSelected();
  });

  test("opens from its notification", async () => {
    act(() => device.adapters.push.emitTap({ type: "report", id }));

    expect(await screen.findByText("How much rest did you have?")).toBeOnTheScreen();
  });
});

describe("an error in rendering", () => {
  beforeEach(async () => {
    jest.spyOn(console, "error").mockImplementation(() => {});
    await openNewReport(device);
    await typeText("What happened", "First");
    jest.spyOn(describeReport, "getTitle").mockImplementation(() => {
      throw new TypeError("render failed");
    });
    act(() => router.setParams({ revision: "2" }));
    await screen.findByText("Something went wrong");
    describeReport.getTitle.mockRestore();
  });

  test("is reported, and the open draft is saved", async () => {
    await waitForStoredReport({ content: { narrative: "First" } });
    expect(device.adapters.crashReporter.reports).toMatchObject([{ operation: "render" }]);
  });

  test("offers a way back to Home", async () => {
    await pressControl("Go to Home");

    expect(await screen.findByLabelText("Report updates: 0")).toBeOnTheScreen();
  });
});

test("an emergency that waits for a conflict choice says that nobody has it", async () => {
  const { id } = server.saveDesktopDraft({ narrative: "First" });
  await device.sync();
  const form = await openForm(device, id);
  server.saveDesktopDraft({ id, narrative: "Second" });
  await form.submit({ eventAt: SUBMITTED_FIELDS.eventAt, emergency: true });
  await device.sync();

  await renderApp(device, { path: `/reports/${id}` });

  await screen.findByRole("button", { name: "Keep mine" });
  expect(screen.getByText("Nobody has received this report yet")).toBeOnTheScreen();
});

test("a submission that waits for a conflict choice says that it is not submitted", async () => {
  const { id } = server.saveDesktopDraft({ narrative: "First" });
  await device.sync();
  const form = await openForm(device, id);
  server.saveDesktopDraft({ id, narrative: "Second" });
  await form.submit({ eventAt: SUBMITTED_FIELDS.eventAt });
  await device.sync();

  await renderApp(device, { path: `/reports/${id}` });

  expect(await screen.findByText(/^It is not submitted yet/)).toBeOnTheScreen();
});

test("a tap downloads a photo that waits for Wi-Fi", async () => {
  await device.store.dispatch(updateSettings({ isWifiOnly: true }));
  device.adapters.network.setCellular(true);
  const { id } = server.saveDesktopDraft(SUBMITTED_FIELDS);
  server.addDesktopPhoto(id, createJpegBytes());
  await device.sync();
  await renderApp(device, { path: `/reports/${id}` });
  await screen.findByText(/^Waiting for Wi-Fi/);

  await pressControl("Photo 1");

  await waitFor(() => expect(server.listRequests(/^GET .*attachments/)).toHaveLength(1));
});

test("the sign-out warning counts a reply that is typed and not sent", async () => {
  const { id: reportId } = server.saveDesktopDraft(SUBMITTED_FIELDS);
  await device.sync();
  await device.call(saveReplyDraft, { reportId, body: "About five" });
  await renderApp(device, { path: "/settings" });

  await pressControl("Sign out");

  expect(await screen.findByText("1 item is not sent yet")).toBeOnTheScreen();
});

test("an unsent reply on a closed report is deleted after a confirmation", async () => {
  const { id: reportId } = server.saveDesktopDraft(SUBMITTED_FIELDS);
  server.closeReport(reportId, "Fixed");
  await device.sync();
  await device.call(saveReplyDraft, { reportId, body: "About five" });
  await renderApp(device, { path: `/reports/${reportId}` });

  await pressControl("Delete text");
  await pressControl("Delete");

  await waitForStoredReport({ replyDraft: "" });
});
