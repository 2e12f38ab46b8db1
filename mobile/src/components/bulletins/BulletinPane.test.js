import { renderAsync, screen } from "@testing-library/react-native";

import { BulletinPane } from "@/components/bulletins/BulletinPane";
import { useListBulletinsQuery } from "@/store/bulletins.store";

jest.mock("@/store/bulletins.store", () => ({ useListBulletinsQuery: jest.fn() }));

test.each([
  ["says that a bulletin which the list lacks was withdrawn", [], 1],
  ["does not say that a bulletin was withdrawn before the list has loaded", undefined, 0],
])("%s", async (_name, bulletins, expectedCount) => {
  useListBulletinsQuery.mockReturnValue({ data: bulletins });

  await renderAsync(<BulletinPane bulletinId="selected" />);

  expect(screen.queryAllByText(/withdrawn/)).toHaveLength(expectedCount);
});

test("says what the pane will show until a bulletin is selected", async () => {
  useListBulletinsQuery.mockReturnValue({ data: [{ id: "unselected" }] });

  await renderAsync(<BulletinPane />);

  expect(screen.getByText("Its text and checklist appear here.")).toBeOnTheScreen();
});
