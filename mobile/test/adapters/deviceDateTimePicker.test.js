// Runs the picker library's own JavaScript over its native view on iOS and recorded dialogs on Android.
import { fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { Platform } from "react-native";

import { DeviceDateTimePicker } from "@/adapters/DeviceDateTimePicker";

import { readNativeSource } from "./support/librarySource";

const PACKAGE_NAME = "@react-native-community/datetimepicker";
const JAVA_DIRECTORY = "android/src/main/java/com/reactcommunity/rndatetimepicker";

const mockOpenDate = jest.fn();
const mockOpenTime = jest.fn();
jest.mock("@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker", () => ({
  open: (options) => mockOpenDate(options),
}));
jest.mock("@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker", () => ({
  open: (options) => mockOpenTime(options),
}));
jest.mock(
  "@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker",
  () => ({}),
);
jest.mock(
  "@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker",
  () => ({}),
);

const value = new Date("2027-01-10T18:05:00Z");
const pickedDate = new Date("2027-01-08T18:05:00Z");
const pickedTime = new Date("2027-01-08T23:40:00Z");

function renderPicker() {
  const props = { value, isDark: true, onChange: jest.fn(), onClose: jest.fn() };
  render(<DeviceDateTimePicker {...props} />);
  return props;
}

function defineIosTests() {
  test("the wheel is in UTC and follows the theme", () => {
    renderPicker();

    expect(screen.root.props).toMatchObject({
      mode: "datetime",
      timeZoneName: "UTC",
      themeVariant: "dark",
      date: value.getTime(),
    });
  });

  test("a turn of the wheel reports the time", () => {
    const { onChange } = renderPicker();

    fireEvent(screen.root, "change", { nativeEvent: { timestamp: pickedTime.getTime() } });

    expect(onChange).toHaveBeenCalledWith(pickedTime);
  });
}

function defineAndroidTests() {
  beforeEach(() => {
    mockOpenDate.mockResolvedValue({ action: "dateSetAction", timestamp: pickedDate.getTime() });
    mockOpenTime.mockResolvedValue({ action: "timeSetAction", timestamp: pickedTime.getTime() });
  });

  test("the time dialog opens on the picked date, in UTC", async () => {
    const { onChange } = renderPicker();

    await waitFor(() => expect(onChange).toHaveBeenCalledWith(pickedTime));
    expect(mockOpenTime).toHaveBeenCalledWith(
      expect.objectContaining({ value: pickedDate.getTime(), timeZoneName: "UTC", is24Hour: true }),
    );
  });

  test.each([
    ["date", mockOpenDate],
    ["time", mockOpenTime],
  ])("dismissing the %s dialog changes nothing", async (_mode, openDialog) => {
    openDialog.mockResolvedValue({ action: "dismissedAction" });

    const { onChange, onClose } = renderPicker();

    await waitFor(() => expect(onClose).toHaveBeenCalled());
    expect(onChange).not.toHaveBeenCalled();
  });

  test("the native time dialog keeps the date of its value", () => {
    const source = readNativeSource(PACKAGE_NAME, {
      android: `${JAVA_DIRECTORY}/TimePickerModule.java`,
    });

    expect(source).toContain(
      "calendar.set(date.year(), date.month(), date.day(), hour, minute, 0)",
    );
  });
}

describe(Platform.OS, Platform.select({ ios: defineIosTests, android: defineAndroidTests }));

test("the native code applies timeZoneName", () => {
  const source = readNativeSource(PACKAGE_NAME, {
    ios: "ios/fabric/RNDateTimePickerComponentView.mm",
    android: `${JAVA_DIRECTORY}/Common.java`,
  });

  expect(source).toMatch(/timeZoneWithName:timeZoneName|TimeZone.getTimeZone\(timeZoneName\)/);
});
