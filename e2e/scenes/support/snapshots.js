// Alters the server's collections on their way to the app, for content that the seed lacks.

export const LONG_TITLE =
  "Temporary procedures for low-visibility taxiing at Kristiansund/Kvernberget during runway works";
export const LONG_TEXT = `${LONG_TITLE} apply until further notice. `.repeat(3).trim();

/** `transformItems` maps the items of `GET /api/v1/<collection>` to those that the app receives. */
export function rewriteSnapshot(page, collection, transformItems) {
  return page.route(`**/api/v1/${collection}`, async (route) => {
    if (route.request().method() !== "GET") return route.fallback();
    const response = await route.fetch();
    if (response.status() !== 200) return route.fulfill({ response });
    const { items } = await response.json();
    return route.fulfill({ response, json: { items: transformItems(items) } });
  });
}

/** Repeats `items` up to `length`. The repetitions get new ids. */
export function repeatItems(items, length) {
  return Array.from({ length }, (_, index) => {
    const item = items[index % items.length];
    return index < items.length ? item : { ...item, id: crypto.randomUUID() };
  });
}
