import { act, fireEvent, renderHook, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";
import { AppState, Keyboard, Linking } from "react-native";

import * as describeReport from "@/components/reports/describeReport";
import { useNow } from "@/hooks/useNow";
import { listReports, saveReplyDraft } from "@/services/reports/reports.service";
import { NARRATIVE, openForm, SUBMITTED_FIELDS } from "@test/integration/support/reports";
import { getPathname, renderApp, TABLET_WINDOW } from "@test/renderApp";
import { createJpegBytes } from "@test/standIns/FakePhotoPicker";
import { createSignedInDevice } from "@test/testDevice";

import { pressControl, waitForTextRemoval } from "./support";

let device, server;

beforeEach(async () => {
  device = await createSignedInDevice();
  server = device.server;
  AppState.addEventListener.mockClear();
});

afterEach(() => jest.restoreAllMocks());

const typeText = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

const waitForStoredReport = (expectedFields) =>
  waitFor(async () => expect(await device.call(listReports)).toMatchObject([expectedFields]));

function changeAppState(state) {
  const listeners = AppState.addEventListener.mock.calls.map(([, listener]) => listener);
  return act(async () => listeners.forEach((listener) => listener(state)));
}

async function openNewReport(type = "Hazard report") {
  await renderApp(device, { path: "/reports" });
  await pressControl("New report");
  await pressControl(new RegExp(type));
  await screen.findByLabelText("What happened");
}

async function openServerReport(fields, route = "reports") {
  const { id } = server.saveDesktopDraft(fields);
  await device.sync();
  await renderApp(device, { path: `/${route}/${id}` });
  return id;
}

describe("the list", () => {
  test("says how to start when there are no drafts", async () => {
    await renderApp(device, { path: "/reports" });

    expect(await screen.findByText("No drafts")).toBeOnTheScreen();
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

describe("the form", () => {
  test("prefills the crew role", async () => {
    await openNewReport();

    expect(screen.getByRole("radio", { name: "Captain" })).toBeChecked();
  });

  test("25 duty hours show an error and block Submit", async () => {
    await openNewReport();
    await typeText("What happened", NARRATIVE);

    await typeText("Duty hours", "25");

    expect(await screen.findByText("Enter 0 to 24 hours")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Submit" })).toBeDisabled();
  });

  test("a future time from the picker shows an error", async () => {
    await openNewReport();
    await pressControl(/^When/);

    fireEvent(
      screen.UNSAFE_getByType("DateTimePicker"),
      "change",
      new Date("2099-01-01T18:05:30Z"),
    );

    expect(await screen.findByText("1 Jan 2099, 18:05Z")).toBeOnTheScreen();
    expect(screen.getByText("This time is in the future")).toBeOnTheScreen();
  });

  test("typing across autosaves keeps the text, the input and the keyboard", async () => {
    await openNewReport();
    const dismissKeyboard = jest.spyOn(Keyboard, "dismiss");
    const input = screen.getByLabelText("What happened");
    const hold = server.holdResponse("PUT /reports");

    fireEvent.changeText(input, "First");
    await hold.received;
    fireEvent.changeText(input, "First and second");
    hold.release();
    await waitFor(() => expect(server.listReports()[0].narrative).toBe("First and second"));

    expect(screen.getByDisplayValue("First and second")).toBe(input);
    expect(dismissKeyboard).not.toHaveBeenCalled();
  });

  test("backgrounding the app saves at once", async () => {
    await openNewReport();
    await typeText("What happened", "First");

    await changeAppState("background");

    await waitFor(() => expect(server.listReports()).toMatchObject([{ narrative: "First" }]), {
      timeout: 3000,
    });
  });

  test("a draft that is left and opened again has its last character", async () => {
    await openNewReport();
    await typeText("What happened", "First");
    await pressControl("Back");
    await pressControl(/First/);
    await typeText("What happened", "First!");

    await pressControl("Back");
    await pressControl(/First!/);

    expect(await screen.findByLabelText("What happened")).toHaveDisplayValue("First!");
  });

  test("asks before leaving when the text cannot be saved", async () => {
    jest.spyOn(console, "error").mockImplementation(() => {});
    await openNewReport();
    await device.getContext().database.execute("PRAGMA query_only = ON");
    await typeText("What happened", "First");

    await pressControl("Back");
    await pressControl("Keep writing");

    expect(screen.getByLabelText("What happened")).toHaveDisplayValue("First");
    expect(screen.getByText(/latest changes are not saved/)).toBeOnTheScreen();
    await device.getContext().database.execute("PRAGMA query_only = OFF");
  });

  test("deletes a draft after a confirmation", async () => {
    await openServerReport({ narrative: "First" }, "drafts");

    await pressControl("Delete draft");
    await pressControl("Delete");

    await waitFor(() => expect(server.listReports()).toEqual([]));
  });

  test("adds and removes a photo", async () => {
    await openNewReport();

    await pressControl("Pick photos");
    await screen.findByText("Photos · 1 of 5");
    await pressControl("Remove photo 1");

    expect(await screen.findByText("Photos · 0 of 5")).toBeOnTheScreen();
  });

  test("Submit waits for a photo that is being converted", async () => {
    let finishConversion;
    const convertToJpeg = jest.spyOn(device.adapters.photoPicker, "convertToJpeg");
    convertToJpeg.mockReturnValue(new Promise((resolve) => (finishConversion = resolve)));
    await openNewReport();
    await typeText("What happened", NARRATIVE);

    await pressControl("Pick photos");

    await screen.findByText(/^Adding photos/);
    expect(screen.getByRole("button", { name: "Submit" })).toBeDisabled();
    finishConversion(createJpegBytes());
    await waitFor(() => expect(screen.getByRole("button", { name: "Submit" })).toBeEnabled());
  });

  test("a denied camera offers the system settings", async () => {
    device.adapters.photoPicker.isCameraDenied = true;
    await openNewReport();

    await pressControl("Take photo");
    await pressControl("Open settings");

    await waitFor(() => expect(device.adapters.photoPicker.openSettingsCount).toBe(1));
  });

  test("a confidential report says who can see the name", async () => {
    await openNewReport("Confidential report");

    await pressControl(/Your name is hidden from line managers/);

    expect(await screen.findByText("Confidential is not anonymous")).toBeOnTheScreen();
  });

  test("a queued emergency says that nobody has it, and calls the duty phone", async () => {
    const openUrl = jest.spyOn(Linking, "openURL").mockResolvedValue();
    await device.setOnline(false);
    await openNewReport();
    await typeText("What happened", NARRATIVE);
    await pressControl("Emergency", "switch");

    await pressControl("Submit");
    await pressControl("Call +1 555 0100");

    expect(screen.getByText("Nobody has received this report yet")).toBeOnTheScreen();
    expect(openUrl).toHaveBeenCalledWith("tel:+15550100");
  });

  test("a refused emergency says that nobody has it", async () => {
    server.fail("PUT /reports", { status: 400, code: "invalid" });
    await openNewReport();
    await typeText("What happened", NARRATIVE);
    await pressControl("Emergency", "switch");

    await pressControl("Submit");

    await screen.findByRole("button", { name: "Continue writing" });
    expect(screen.getByText("Nobody has received this report yet")).toBeOnTheScreen();
  });

  test("a report whose photo fails can be submitted without it", async () => {
    server.fail(/^POST .*attachments/);
    await openNewReport();
    await typeText("What happened", NARRATIVE);
    await pressControl("Pick photos");
    await screen.findByText("Not uploaded");

    await pressControl("Submit");
    await pressControl("Submit without it");

    expect(await screen.findByText("Reference 7K2M-Q9")).toBeOnTheScreen();
  });
});

describe("a conflict", () => {
  beforeEach(async () => {
    const id = await openServerReport({ narrative: "Stopped" }, "drafts");
    await typeText("What happened", "Stopped at N4");
    server.saveDesktopDraft({ id, narrative: "Stopped at N5" });
  });

  test("from an autosave leaves the form open", async () => {
    expect(await screen.findByRole("button", { name: "Compare" })).toBeOnTheScreen();
    expect(screen.getByLabelText("What happened")).toHaveDisplayValue("Stopped at N4");
  });

  test.each([
    ["Keep mine", "Stopped at N4"],
    ["Use console version", "Stopped at N5"],
  ])("shows both versions, and %s reopens the form", async (choice, expectedText) => {
    await pressControl("Save draft");
    await screen.findByText("Stopped at N5");
    expect(screen.getByText("Stopped at N4")).toBeOnTheScreen();

    await pressControl(choice);

    expect(await screen.findByLabelText("What happened")).toHaveDisplayValue(expectedText);
  });
});

describe("the detail", () => {
  test("shows markup and emoji as text", async () => {
    const narrative = "=SUM(A1) <script>alert(1)</script> %{count} 😀";

    await openServerReport({ ...SUBMITTED_FIELDS, narrative });

    expect(await screen.findByText(narrative)).toBeOnTheScreen();
  });

  test("an offline reply is queued, and kept if the report closes first", async () => {
    const id = await openServerReport(SUBMITTED_FIELDS);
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
    const id = await openServerReport(SUBMITTED_FIELDS);
    await typeText("Write a reply", "Five ho");

    server.closeReport(id, "Roster changed");
    await device.sync();

    expect(await screen.findByText("Five ho")).toBeOnTheScreen();
  });

  test("shows who revealed the reporter's name and why", async () => {
    const id = await openServerReport({ ...SUBMITTED_FIELDS, type: "confidential" });
    await screen.findByText("Nobody has seen your name");
    server.revealReporter(id, { revealedBy: "Ines Duarte", reason: "Welfare check" });
    await device.sync();

    await pressControl(/Your name was viewed/);

    expect(await screen.findByText("Ines Duarte")).toBeOnTheScreen();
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

  test("opens from its notification", async () => {
    act(() => device.adapters.push.emitTap({ type: "report", id }));

    expect(await screen.findByText("How much rest did you have?")).toBeOnTheScreen();
  });
});

describe("an error in rendering", () => {
  beforeEach(async () => {
    jest.spyOn(console, "error").mockImplementation(() => {});
    await openNewReport();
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

test("useNow renews the time on a return to the foreground", async () => {
  const { result } = renderHook(useNow);
  const mountTime = result.current;

  await changeAppState("active");

  expect(result.current).not.toBe(mountTime);
});
