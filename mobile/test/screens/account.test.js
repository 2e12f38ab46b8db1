import { act, fireEvent, screen, waitFor, within } from "@testing-library/react-native";
import { Linking } from "react-native";

import { dayTheme, highContrastTheme } from "@/theme/colors";
import { getPathname, renderApp, setWindowSize, TABLET_WINDOW } from "@test/renderApp";
import { createSignedInDevice, createTestDevice } from "@test/testDevice";

import { pressControl, waitForTextRemoval } from "./support";

const GREETING = /^Good \w+, Alex$/;

async function submitCredentials({ organizationCode, username, password }) {
  fireEvent.changeText(await screen.findByLabelText("Organization code"), organizationCode);
  fireEvent.changeText(screen.getByLabelText("Username"), username);
  fireEvent.changeText(screen.getByLabelText("Password"), password);
  await pressControl("Sign in");
}

describe("sign-in", () => {
  let device;
  beforeEach(async () => {
    device = await createTestDevice();
  });

  test("a link to a protected route opens sign-in", async () => {
    await renderApp(device, { path: "/library" });

    expect(await screen.findByLabelText("Password")).toBeOnTheScreen();
  });

  test("valid credentials open Home", async () => {
    await renderApp(device);
    await submitCredentials(device.server.getCredentials());

    expect(await screen.findByText(GREETING)).toBeOnTheScreen();
  });

  test("the password link opens the server's reset page with the organization code", async () => {
    const openUrl = jest.spyOn(Linking, "openURL").mockResolvedValue();
    await renderApp(device);
    fireEvent.changeText(await screen.findByLabelText("Organization code"), " A&B ");

    await pressControl("Forgot your password?", "link");

    expect(openUrl).toHaveBeenCalledWith(
      `${device.server.url}/account/password/forgot/?organization=A%26B`,
    );
  });

  test("a blank field shows its error and sends no request", async () => {
    await renderApp(device);
    await submitCredentials({ ...device.server.getCredentials(), username: " " });

    expect(await screen.findByText("Enter your username")).toBeOnTheScreen();
    expect(device.server.listRequests()).toEqual([]);
  });

  test("a wrong password shows the error and keeps the typed names", async () => {
    await renderApp(device);
    await submitCredentials({ ...device.server.getCredentials(), password: "incorrect" });

    expect(await screen.findByText("Those details don't match")).toBeOnTheScreen();
    expect(screen.getByLabelText("Username")).toHaveDisplayValue("amoreno");
  });

  test.each([
    [
      "a disabled account",
      ({ server }) => (server.user.status = "disabled"),
      "This account is disabled",
    ],
    [
      "no network",
      ({ adapters }) => adapters.network.setOnline(false),
      "Connect once to set up this device",
    ],
    [
      "a server error",
      ({ server }) => server.fail("POST /auth/login"),
      "Your company's server did not answer",
    ],
    [
      "a failing keychain",
      ({ adapters }) => {
        jest.spyOn(console, "error").mockImplementationOnce(() => {});
        jest.spyOn(adapters.secureStorage, "set").mockRejectedValue(new Error("keychain failed"));
      },
      "This device could not save your account",
    ],
    [
      "a lockout",
      ({ server }) =>
        server.fail("POST /auth/login", {
          status: 429,
          code: "locked_out",
          headers: { "Retry-After": "841" },
        }),
      "Try again in 15 minutes.",
    ],
  ])("%s shows its own message", async (_cause, arrange, expectedMessage) => {
    await renderApp(device);
    arrange(device);
    await submitCredentials(device.server.getCredentials());

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  test("typed text survives a change to the tablet layout", async () => {
    await renderApp(device);
    fireEvent.changeText(await screen.findByLabelText("Username"), "amoreno");
    act(() => setWindowSize(TABLET_WINDOW));

    expect(screen.getByLabelText("Username")).toHaveDisplayValue("amoreno");
  });
});

test("a phone's greeting omits a name that would not fit on its line", async () => {
  const device = await createSignedInDevice((server) => {
    server.user.name = "Maximiliana Moreno";
  });

  await renderApp(device);

  expect(await screen.findByRole("heading", { name: /^Good \w+$/ })).toBeOnTheScreen();
});

describe("a signed-in account", () => {
  let device;
  beforeEach(async () => {
    device = await createSignedInDevice((server) => server.publishDocument());
  });

  test("starts offline into Home", async () => {
    await device.setOnline(false);
    await device.relaunch();
    await renderApp(device);

    expect(await screen.findByText("Manuals ready offline")).toBeOnTheScreen();
  });

  test("the high-contrast switch changes the theme", async () => {
    await renderApp(device);
    await pressControl("Settings");
    expect(await screen.findByText("Display")).toHaveStyle({ color: dayTheme.colors.text });
    await pressControl("High contrast", "switch");

    await screen.findByRole("switch", { name: "High contrast", checked: true });
    expect(screen.getByText("Display")).toHaveStyle({ color: highContrastTheme.colors.text });
  });

  test("a confirmed sign-out opens an empty sign-in form", async () => {
    await renderApp(device, { path: "/settings" });
    await pressControl("Sign out");
    const dialog = await screen.findByLabelText("Sign out of this device?");
    fireEvent.press(within(dialog).getByRole("button", { name: "Sign out" }));

    expect(await screen.findByLabelText("Username")).toHaveDisplayValue("");
  });

  test("an offline sign-out warns that sign-in needs a connection", async () => {
    await device.setOnline(false);
    await renderApp(device, { path: "/settings" });
    await pressControl("Sign out");

    expect(await screen.findByText(/Signing in again needs a connection/)).toBeOnTheScreen();
  });

  test("a 401 keeps the library and asks for sign-in", async () => {
    device.server.deleteTokens();
    await renderApp(device, { path: "/library" });
    await device.sync();

    expect(await screen.findByText("Sign in again to sync")).toBeOnTheScreen();
    expect(screen.getByText("On device")).toBeOnTheScreen();
  });

  test("sign-in after a 401 needs only the password and returns to the previous screen", async () => {
    device.server.deleteTokens();
    await renderApp(device, { path: "/library" });
    await device.sync();
    await pressControl("Sign in");
    const passwordField = await screen.findByLabelText("Password");
    fireEvent.changeText(passwordField, device.server.getCredentials().password);
    fireEvent(passwordField, "submitEditing");

    await waitForTextRemoval("Sign in again to sync");
    await waitFor(() => expect(getPathname()).toBe("/library"));
  });

  test("a disabled account is signed out with the date until which its data is kept", async () => {
    device.clock.setTime("2027-01-10T12:00:00Z");
    await renderApp(device);
    device.server.user.status = "disabled";
    await device.sync();

    expect(await screen.findByText(/for 7 days, until 17 Jan 2027/)).toBeOnTheScreen();
  });
});
