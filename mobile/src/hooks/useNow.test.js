import { act, renderHook } from "@testing-library/react-native";

import { useNow } from "@/hooks/useNow";
import { changeAppState } from "@test/changeAppState";

beforeEach(() => jest.useFakeTimers({ now: new Date("2027-01-10T12:00:45Z") }));

test("the time is renewed at the start of the next minute", () => {
  const { result } = renderHook(useNow);

  act(() => jest.advanceTimersByTime(15_000));

  expect(result.current).toEqual(new Date("2027-01-10T12:01:00Z"));
});

test("the time is renewed on a return to the foreground", async () => {
  const { result } = renderHook(useNow);
  jest.setSystemTime(new Date("2027-01-10T18:00:00Z"));

  await changeAppState("active");

  expect(result.current).toEqual(new Date("2027-01-10T18:00:00Z"));
});
