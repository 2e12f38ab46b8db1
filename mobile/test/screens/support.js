// Interactions that wait for their control, since screens load from SQLite on real timers.
import { fireEvent, screen, waitFor } from "@testing-library/react-native";

/** Presses the control once it is rendered and enabled. */
export async function pressControl(name, role = "button", scope = screen) {
  fireEvent.press(await scope.findByRole(role, { name, disabled: false }));
}

export function waitForTextRemoval(text) {
  return waitFor(() => expect(screen.queryByText(text)).not.toBeOnTheScreen());
}

export async function expectText(text) {
  expect(await screen.findByText(text)).toBeOnTheScreen();
}
