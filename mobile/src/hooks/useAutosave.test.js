import { act, renderHook } from "@testing-library/react-native";

import { AUTOSAVE_INTERVAL_MS, useAutosave } from "@/hooks/useAutosave";
import { changeAppState } from "@test/changeAppState";

beforeEach(() => jest.useFakeTimers());

const advanceOneInterval = () => act(() => jest.advanceTimersByTimeAsync(AUTOSAVE_INTERVAL_MS));

/** Renders the hook on "First", and then changes its value to "Second". */
function renderEditedValue() {
  const saveValue = jest.fn(async () => ({}));
  const useEditor = (value) => useAutosave(value, () => saveValue(value));
  const hook = renderHook(useEditor, { initialProps: "First" });
  hook.rerender("Second");
  return { ...hook, saveValue };
}

test.each([
  ["after the interval", advanceOneInterval],
  ["when the app leaves the foreground", () => changeAppState("background")],
  ["on unmount", (hook) => hook.unmount()],
])("a change is saved %s", async (_name, fireTrigger) => {
  const hook = renderEditedValue();

  await fireTrigger(hook);

  expect(hook.saveValue.mock.calls).toEqual([["Second"]]);
});

test("a saved value is not saved again", async () => {
  const { saveValue } = renderEditedValue();

  await advanceOneInterval();
  await advanceOneInterval();

  expect(saveValue).toHaveBeenCalledTimes(1);
});

test("a failed save is repeated after the interval", async () => {
  const { saveValue } = renderEditedValue();
  saveValue.mockResolvedValueOnce({ error: { code: "internal_error" } });

  await advanceOneInterval();
  await advanceOneInterval();

  expect(saveValue).toHaveBeenCalledTimes(2);
});

test.each([
  [true, 0],
  [false, 1],
])("a last write that resolves to %s is followed by %i saves", async (isWritten, expectedCount) => {
  const { result, saveValue } = renderEditedValue();

  await act(() => result.current.stopAfter(async () => isWritten));
  await advanceOneInterval();

  expect(saveValue).toHaveBeenCalledTimes(expectedCount);
});
