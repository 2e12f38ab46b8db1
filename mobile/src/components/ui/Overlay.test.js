import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Modal, Platform, TextInput } from "react-native";

import { Text, TextField } from "@/components/ui";
import { Overlay, WINDOW_FOCUS_DELAY_MS } from "@/components/ui/Overlay";

function NestedOverlays({
  isInnerVisible = true,
  innerText = "Inner",
  onOuterClose,
  onInnerClose,
}) {
  return (
    <Overlay isVisible onClose={onOuterClose}>
      <Text>Outer</Text>
      <Overlay isVisible={isInnerVisible} onClose={onInnerClose}>
        <Text>{innerText}</Text>
      </Overlay>
    </Overlay>
  );
}

describe("an overlay inside another one", () => {
  test("shares its native modal", () => {
    render(<NestedOverlays />);

    expect(screen.getByText("Inner")).toBeOnTheScreen();
    expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
  });

  test("follows its props", () => {
    render(<NestedOverlays />);

    screen.rerender(<NestedOverlays innerText="Changed" />);

    expect(screen.getByText("Changed")).toBeOnTheScreen();
  });

  test("hides the outer one from screen readers until it closes", () => {
    render(<NestedOverlays />);
    expect(screen.queryByText("Outer")).not.toBeOnTheScreen();

    screen.rerender(<NestedOverlays isInnerVisible={false} />);

    expect(screen.getByText("Outer")).toBeOnTheScreen();
  });

  test.each(["requestClose", "accessibilityEscape"])("alone closes on %s", (eventName) => {
    const [onOuterClose, onInnerClose] = [jest.fn(), jest.fn()];
    render(<NestedOverlays onOuterClose={onOuterClose} onInnerClose={onInnerClose} />);

    fireEvent(screen.getByText("Inner"), eventName);

    expect(onInnerClose).toHaveBeenCalledTimes(1);
    expect(onOuterClose).not.toHaveBeenCalled();
  });
});

test("autoFocus waits for the modal's window on Android only", () => {
  jest.useFakeTimers();
  render(
    <Overlay isVisible>
      <TextField label="Note" autoFocus />
    </Overlay>,
  );
  const isDeferred = Platform.OS === "android";
  expect(screen.getByLabelText("Note")).toHaveProp("autoFocus", !isDeferred);
  expect(TextInput.prototype.focus).not.toHaveBeenCalled();

  fireEvent(screen.UNSAFE_getByType(Modal), "show");
  act(() => jest.advanceTimersByTime(WINDOW_FOCUS_DELAY_MS));

  expect(TextInput.prototype.focus).toHaveBeenCalledTimes(isDeferred ? 1 : 0);
  jest.useRealTimers();
});
