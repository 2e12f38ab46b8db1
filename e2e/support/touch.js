// Touch gestures through the DevTools protocol. Playwright itself can only tap.

const MOVE_STEP_COUNT = 10;
const REST_DURATION_MS = 160;
const LONG_PRESS_DURATION_MS = 700;

/** Waits on the page's own timers, so that the app's earlier ones run first however busy it is. */
function waitInPage(page, durationMs) {
  return page.evaluate(async (delayMs) => {
    await new Promise((resolve) => setTimeout(resolve, delayMs));
    await new Promise(globalThis.requestAnimationFrame);
  }, durationMs);
}

/** Moves each finger along its `[from, to]` path, after `holdMs` at the start. */
async function performGesture(page, paths, holdMs = 0) {
  // The session ends with its page. Detaching it would reset `navigator.onLine` to true offline.
  const session = await page.context().newCDPSession(page);
  const dispatchTouch = (type, touchPoints) =>
    session.send("Input.dispatchTouchEvent", { type, touchPoints });
  const getPoints = (fraction) =>
    paths.map(([from, to], id) => ({
      id,
      x: from.x + (to.x - from.x) * fraction,
      y: from.y + (to.y - from.y) * fraction,
    }));

  await dispatchTouch("touchStart", getPoints(0));
  await waitInPage(page, holdMs);
  for (let step = 1; step <= MOVE_STEP_COUNT; step += 1) {
    await dispatchTouch("touchMove", getPoints(step / MOVE_STEP_COUNT));
    await waitInPage(page, 0);
  }
  // A finger that rests before it lifts starts no momentum.
  await waitInPage(page, REST_DURATION_MS);
  await dispatchTouch("touchEnd", []);
}

export function dragFinger(page, from, to) {
  return performGesture(page, [[from, to]]);
}

export function longPressPoint(page, point) {
  return performGesture(page, [[point, point]], LONG_PRESS_DURATION_MS);
}

/** Spreads two fingers horizontally around `center`, between two distances in pixels. */
export function pinchAround(page, center, fromDistance, toDistance) {
  const getFinger = (offset) => ({ x: center.x + offset, y: center.y });
  return performGesture(
    page,
    [-0.5, 0.5].map((side) => [getFinger(side * fromDistance), getFinger(side * toDistance)]),
  );
}

/** Returns the screen point at fractions `x` and `y` of an element, once it has stopped moving. */
export async function getElementPoint(locator, { x, y } = { x: 0.5, y: 0.5 }) {
  const element = await locator.elementHandle();
  await element.waitForElementState("stable");
  const box = await element.boundingBox();
  return { x: box.x + box.width * x, y: box.y + box.height * y };
}
