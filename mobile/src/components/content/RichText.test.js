import { renderAsync, screen } from "@testing-library/react-native";
import { Dimensions, StyleSheet, View } from "react-native";

import { RichText } from "@/components/content/RichText";

/** Returns the styles of the views of the list's one item, which has its marker first. */
async function renderListItem(html, fontScale) {
  Dimensions.set({ window: { width: 390, height: 844, fontScale } });
  await renderAsync(<RichText html={html} />);
  const views = screen.getByTestId("marked-list-item").findAllByType(View);
  const styles = views.map(({ props }) => StyleSheet.flatten(props.style) ?? {});
  await screen.unmountAsync();
  return styles;
}

test("a bullet doubles in size at 200% text", async () => {
  async function measureBullet(fontScale) {
    const styles = await renderListItem("<ul><li>Gloves</li></ul>", fontScale);
    return styles.find((style) => style.borderRadius).width;
  }

  expect(await measureBullet(2)).toBeCloseTo(2 * (await measureBullet(1)));
});

test("a number gets twice the width at 200% text", async () => {
  async function measureMarkerBox(fontScale) {
    const styles = await renderListItem("<ol><li>Gloves</li></ol>", fontScale);
    return styles.find((style) => style.width).width;
  }

  expect(await measureMarkerBox(2)).toBe(2 * (await measureMarkerBox(1)));
});
