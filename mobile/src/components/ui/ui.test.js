import { act, fireEvent, render, renderAsync, screen, within } from "@testing-library/react-native";
import { NavigationContext } from "expo-router/react-navigation";
import { AccessibilityInfo, Dimensions, Platform, ScrollView } from "react-native";

import {
  Button,
  Dialog,
  ListDetail,
  ProgressBar,
  QueryView,
  StatusCard,
  Text,
  TextField,
  Touchable,
} from "@/components/ui";
import { ThemeProvider } from "@/theme";

test("a Button with disabledReason shows the reason and ignores a press", () => {
  const onPress = jest.fn();
  render(<Button label="Submit" disabledReason="Enter the duty hours" onPress={onPress} />);
  fireEvent.press(screen.getByRole("button", { name: "Submit" }));

  expect(screen.getByText("Enter the duty hours")).toBeOnTheScreen();
  expect(onPress).not.toHaveBeenCalled();
});

test("a Dialog scrolls its message and not its actions", async () => {
  await renderAsync(
    <Dialog isVisible title="Sign out?" message="Long" actions={[{ label: "Stay" }]} />,
  );

  const scrollView = within(screen.UNSAFE_getByType(ScrollView));
  expect(scrollView.getByText("Long")).toBeOnTheScreen();
  expect(scrollView.queryByRole("button")).not.toBeOnTheScreen();
});

test("a TextField asks for the dark keyboard in high contrast", () => {
  render(
    <ThemeProvider isHighContrast>
      <TextField label="Location" />
    </ThemeProvider>,
  );

  expect(screen.getByLabelText("Location")).toHaveProp("keyboardAppearance", "dark");
});

test("a ProgressBar clamps its fraction", () => {
  render(<ProgressBar label="Download" fraction={1.2} />);

  expect(screen.getByRole("progressbar")).toHaveAccessibilityValue({ now: 100 });
});

test("a Text passes aria-live to the native prop", () => {
  render(<Text aria-live="polite">2 of 5</Text>);

  expect(screen.getByText("2 of 5")).toHaveProp("accessibilityLiveRegion", "polite");
});

test("a tab states its role in words on iOS, which has no trait for it", () => {
  render(<Touchable role="tab" aria-label="Home" />);

  expect(screen.getByRole("tab").props.accessibilityValue.text).toBe(
    Platform.select({ ios: "tab" }),
  );
});

test.each(["list", "detail"])("a ListDetail keeps its %s mounted through a rotation", (pane) => {
  const resizeWindow = (width) => act(() => Dimensions.set({ window: { width, fontScale: 1 } }));
  resizeWindow(390);
  render(<ListDetail phonePane={pane} list={<Text>list</Text>} detail={<Text>detail</Text>} />);
  const element = screen.getByText(/list|detail/);

  resizeWindow(844);

  expect(screen.getAllByText(/list|detail/)).toHaveLength(2);
  expect(screen.getByText(pane)).toBe(element);
});

describe("announcements", () => {
  const announce = AccessibilityInfo.announceForAccessibilityWithOptions;
  beforeEach(() => announce.mockClear());

  test.each([
    ["a field's error", <TextField key="field" label="Location" error="Required" />],
    [
      "live text",
      <Text key="text" aria-live="polite">
        Required
      </Text>,
    ],
    ["an alert card", <StatusCard key="card" role="alert" icon="key" title="Required" />],
  ])("%s is announced on iOS only", async (_name, element) => {
    await renderAsync(element);

    const expectedCalls = Platform.select({ ios: [["Required", { queue: true }]], android: [] });
    expect(announce.mock.calls).toEqual(expectedCalls);
  });

  test("live text on a covered screen is not announced", () => {
    render(
      <NavigationContext value={{ isFocused: () => false }}>
        <Text aria-live="polite">Required</Text>
      </NavigationContext>,
    );

    expect(announce).not.toHaveBeenCalled();
  });

  test("plain text is not announced", () => {
    render(<Text>Location</Text>);

    expect(announce).not.toHaveBeenCalled();
  });
});

describe("QueryView", () => {
  const renderQuery = (query) =>
    render(<QueryView query={query}>{(data) => <Text>{data}</Text>}</QueryView>);

  test("shows a skeleton while there is no data", () => {
    renderQuery({});

    expect(screen.getByRole("progressbar", { name: "Loading" })).toBeOnTheScreen();
  });

  test("refetches on Retry after an error", async () => {
    const refetch = jest.fn();
    renderQuery({ isError: true, refetch });
    fireEvent.press(await screen.findByRole("button", { name: "Retry" }));

    expect(refetch).toHaveBeenCalledTimes(1);
  });

  test("keeps loaded data after an error", () => {
    renderQuery({ isError: true, currentData: "Stored content" });

    expect(screen.getByText("Stored content")).toBeOnTheScreen();
  });
});
