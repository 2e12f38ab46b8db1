// Testing Library's settings, and the Jest mocks that the native UI libraries publish.
import { configure } from "@testing-library/react-native";
import { ScrollView } from "react-native";
import { setUpTests } from "react-native-reanimated";

setUpTests();
// Reanimated subscribes to a scroll view by its native tag, which the preset's mock lacks.
ScrollView.prototype.getScrollableNode = () => 1;
// A native scroll view reports the offset that it was sent to. Without that event, the reader
// returns to the last reported offset after a few frames.
ScrollView.prototype.scrollTo = function scrollTo({ x = 0, y = 0 }) {
  this.props.onScroll?.({ nativeEvent: { contentOffset: { x, y } } });
};
// A wait can include the first load of a route, which Babel compiles when its cache is cold.
configure({ asyncUtilTimeout: 30_000 });

jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
// expo-video publishes no mock. Its own JavaScript runs over this native module.
jest.mock("expo-video/build/NativeVideoModule", () => ({
  VideoPlayer: require("../standIns/FakeVideoPlayer").FakeVideoPlayer,
}));
// A notice hides after a few seconds, which a slow machine can spend before the test looks for it.
jest.mock("react-native-flash-message", () => {
  const library = jest.requireActual("react-native-flash-message");
  const showMessage = (message) => library.showMessage({ ...message, autoHide: false });
  return { ...library, __esModule: true, showMessage };
});
