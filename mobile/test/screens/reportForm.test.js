import { changeAppState } from "@test/changeAppState";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";
import { Keyboard, Linking } from "react-native";

import { NARRATIVE, SUBMITTED_FIELDS } from "@test/integration/support/reports";
import { createJpegBytes } from "@test/standIns/FakePhotoPicker";
import { createSignedInDevice } from "@test/testDevice";

import { openNewReport, openServerReport, typeText } from "./reportSupport";
import { pressControl } from "./support";

let device, server;

beforeEach(async () => {
  device = await createSignedInDevice();
  server = device.server;
});

afterEach(() => jest.restoreAllMocks());

const triggerAutosave = () => changeAppState("inactive");

describe("the form", () => {
  test("prefills the crew role", async () => {
    await openNewReport(device);

    expect(screen.getByRole("radio", { name: "Captain" })).toBeChecked();
  });

  test("a report that is changed to confidential is submitted as confidential", async () => {
    await openNewReport(device);
    await typeText("What happened", NARRATIVE);

    await pressControl("Confidential", "radio");
    await pressControl("Submit");

    expect(await screen.findByText("Nobody has seen your name")).toBeOnTheScreen();
  });

  test("25 duty hours show an error and block Submit", async () => {
    await openNewReport(device);
    await typeText("What happened", NARRATIVE);

    await typeText("Duty hours", "25");

    expect(await screen.findByText("Enter 0 to 24 hours")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Submit" })).toBeDisabled();
  });

  test("a future time from the picker shows an error", async () => {
    await openNewReport(device);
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
    await openNewReport(device);
    const dismissKeyboard = jest.spyOn(Keyboard, "dismiss");
    const input = screen.getByLabelText("What happened");
    const hold = server.holdResponse("PUT /reports");

    fireEvent.changeText(input, "First");
    await triggerAutosave();
    await hold.received;
    fireEvent.changeText(input, "First and second");
    hold.release();
    await triggerAutosave();
    await waitFor(() => expect(server.listReports()[0].narrative).toBe("First and second"));

    expect(screen.getByDisplayValue("First and second")).toBe(input);
    expect(dismissKeyboard).not.toHaveBeenCalled();
  });

  test("a draft that is left and opened again has its last character", async () => {
    await openNewReport(device);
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
    await openNewReport(device);
    await device.getContext().database.execute("PRAGMA query_only = ON");
    await typeText("What happened", "First");

    await pressControl("Back");
    await pressControl("Keep writing");

    expect(screen.getByLabelText("What happened")).toHaveDisplayValue("First");
    expect(screen.getByText(/latest changes are not saved/)).toBeOnTheScreen();
    await device.getContext().database.execute("PRAGMA query_only = OFF");
  });

  test("deletes a draft after a confirmation", async () => {
    await openServerReport(device, { narrative: "First" }, "drafts");

    await pressControl("Delete draft");
    await pressControl("Delete");

    await waitFor(() => expect(server.listReports()).toEqual([]));
  });

  test("gives way to the report when the desktop submits its draft", async () => {
    const id = await openServerReport(device, { narrative: "First" }, "drafts");
    await screen.findByLabelText("What happened");

    server.saveDesktopDraft({ id, ...SUBMITTED_FIELDS });
    await device.sync();

    expect(await screen.findByLabelText("Write a reply")).toBeOnTheScreen();
  });

  test("under another screen, gives way to the report only on return", async () => {
    const id = await openServerReport(device, { narrative: "First" }, "drafts");
    await screen.findByLabelText("What happened");
    act(() => router.push("/sync"));
    await screen.findByText("Nothing is waiting to send");

    server.saveDesktopDraft({ id, ...SUBMITTED_FIELDS });
    await device.sync();
    await screen.findByText("Reference 7K2M-Q9", { includeHiddenElements: true });
    act(() => router.back());

    expect(await screen.findByLabelText("Write a reply")).toBeOnTheScreen();
  });

  test("keeps unsaved text for a choice when the desktop submits its draft", async () => {
    const id = await openServerReport(device, { narrative: "First" }, "drafts");
    await typeText("What happened", "Typed on the phone");

    server.saveDesktopDraft({ id, ...SUBMITTED_FIELDS });
    await device.sync();
    await pressControl("Save draft");

    await screen.findByRole("button", { name: "Keep mine as a new draft" });
    expect(screen.getByText(/Typed on the phone/)).toBeOnTheScreen();
  });

  test("adds and removes a photo", async () => {
    await openNewReport(device);

    await pressControl("Pick photos");
    await screen.findByText("Photos · 1 of 5");
    await pressControl("Remove photo 1");

    expect(await screen.findByText("Photos · 0 of 5")).toBeOnTheScreen();
  });

  test("Submit waits for a photo that is being converted", async () => {
    let finishConversion;
    const convertToJpeg = jest.spyOn(device.adapters.photoPicker, "convertToJpeg");
    convertToJpeg.mockReturnValue(new Promise((resolve) => (finishConversion = resolve)));
    await openNewReport(device);
    await typeText("What happened", NARRATIVE);

    await pressControl("Pick photos");

    await screen.findByText(/^Adding photos/);
    expect(screen.getByRole("button", { name: "Submit" })).toBeDisabled();
    finishConversion(createJpegBytes());
    await waitFor(() => expect(screen.getByRole("button", { name: "Submit" })).toBeEnabled());
  });

  test("a denied camera offers the system settings", async () => {
    device.adapters.photoPicker.isCameraDenied = true;
    await openNewReport(device);

    await pressControl("Take photo");
    await pressControl("Open settings");

    await waitFor(() => expect(device.adapters.photoPicker.openSettingsCount).toBe(1));
  });

  test("a confidential report says who can see the name", async () => {
    await openNewReport(device, "Confidential report");

    await pressControl(/Your name is hidden from line managers/);

    expect(await screen.findByText("Confidential is not anonymous")).toBeOnTheScreen();
  });

  test("a queued emergency says that nobody has it, and calls the duty phone", async () => {
    const openUrl = jest.spyOn(Linking, "openURL").mockResolvedValue();
    await device.setOnline(false);
    await openNewReport(device);
    await typeText("What happened", NARRATIVE);
    await pressControl("Emergency", "switch");

    await pressControl("Submit");
    await pressControl("Call +1 555 0100");

    expect(screen.getByText("Nobody has received this report yet")).toBeOnTheScreen();
    expect(openUrl).toHaveBeenCalledWith("tel:+15550100");
  });

  test("a refused emergency says that nobody has it", async () => {
    server.fail("PUT /reports", { status: 400, code: "invalid" });
    await openNewReport(device);
    await typeText("What happened", NARRATIVE);
    await pressControl("Emergency", "switch");

    await pressControl("Submit");

    await screen.findByRole("button", { name: "Continue writing" });
    expect(screen.getByText("Nobody has received this report yet")).toBeOnTheScreen();
  });

  test("a report whose photo fails can be submitted without it", async () => {
    server.fail(/^POST .*attachments/);
    await openNewReport(device);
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
    const id = await openServerReport(device, { narrative: "Stopped" }, "drafts");
    await typeText("What happened", "Stopped at N4");
    server.saveDesktopDraft({ id, narrative: "Stopped at N5" });
  });

  test("from an autosave leaves the form open", async () => {
    await triggerAutosave();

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
