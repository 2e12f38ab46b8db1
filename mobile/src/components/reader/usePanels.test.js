import { act, renderHook } from "@testing-library/react-native";

import { usePanels } from "@/components/reader/usePanels";

test("Notes opens after a resize has closed the panel that held the tab editor", () => {
  const { result, rerender } = renderHook(usePanels, { initialProps: { isTablet: true } });
  act(() => result.current.showPanel("left", "tabs"));
  act(() => result.current.setEditedTab({ page: 1 }));
  rerender({ isTablet: false });

  act(() => result.current.showPanel("right", "notes"));

  expect(result.current.right).toBe("notes");
});
