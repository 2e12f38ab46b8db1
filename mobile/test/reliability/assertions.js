// Comparisons that the features' checks share.
import assert from "node:assert/strict";

export async function fetchItems(api, collection) {
  return (await api.getSnapshot(`/${collection}`)).items;
}

/** Ignores order, and fails on a duplicate. */
export function assertSameMembers(actual, expected, subject) {
  const serialize = (values) => Array.from(values, (value) => JSON.stringify(value)).sort();
  const [actualValues, expectedValues] = [serialize(actual), serialize(expected)];
  assert(
    actualValues.join() === expectedValues.join(),
    `${subject}: expected [${expectedValues}], got [${actualValues}]`,
  );
}

/** `readDevice(context)` must return the members of `serverValues` on every device. */
export async function assertDevicesAgree(contexts, readDevice, serverValues, subject) {
  for (const [index, context] of contexts.entries()) {
    assertSameMembers(await readDevice(context), serverValues, `${subject} on device ${index}`);
  }
}
