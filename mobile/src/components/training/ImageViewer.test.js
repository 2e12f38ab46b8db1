import { act, fireEvent, renderAsync, screen, waitFor } from "@testing-library/react-native";
import { isWorkletFunction } from "react-native-worklets";

import { ImageViewer } from "@/components/training/ImageViewer";

const PICTURES = ["Nose gear", "Main gear"].map((caption, index) => ({
  caption,
  uri: `file:///${index}.png`,
  media: { width: 800, height: 600 },
}));

/** Returns the `onSwipe` prop that the zoom library receives. */
async function renderViewer(onChange) {
  await renderAsync(<ImageViewer pictures={PICTURES} index={0} onChange={onChange} />);
  fireEvent(screen.getByTestId("image-viewport"), "layout", {
    nativeEvent: { layout: { width: 400, height: 600 } },
  });
  return screen.UNSAFE_getByProps({ extendGestures: true }).props.onSwipe;
}

test("the swipe callback is a worklet, because the library calls it on the UI thread", async () => {
  expect(isWorkletFunction(await renderViewer(jest.fn()))).toBe(true);
});

test("a swipe to the left selects the next picture", async () => {
  const onChange = jest.fn();
  const onSwipe = await renderViewer(onChange);

  act(() => onSwipe("left"));

  await waitFor(() => expect(onChange).toHaveBeenCalledWith(1));
});
