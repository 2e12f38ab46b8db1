import * as fc from "fast-check";

import {
  MAX_ZOOM,
  createPageLayout,
  denormalizeView,
  getViewOfLocation,
  getVisiblePages,
  normalizeView,
  panView,
  resizeView,
  scaleView,
} from "@/utils/reader/pageLayout";

const PORTRAIT = { width: 1700, height: 2200 };
const LANDSCAPE = { width: 2200, height: 1700 };
const PHONE = { width: 390, height: 640 };
const ROTATED_PHONE = { width: 780, height: 280 };
const FITTED_VIEW = { pageWidth: PHONE.width, x: 0, y: 0 };

const layout = createPageLayout(Array.from({ length: 2000 }, () => PORTRAIT));
const viewOfPage40 = getViewOfLocation(layout, PHONE, FITTED_VIEW, { page: 40 });

function getLocationAtPoint(view, point) {
  const offset = (view.y + point.y) / view.pageWidth;
  const pageIndex = layout.tops.findLastIndex((top) => top <= offset);
  return {
    page: pageIndex + 1,
    left: (view.x + point.x) / view.pageWidth,
    top: (offset - layout.tops[pageIndex]) / layout.heights[pageIndex],
  };
}

function expectSameLocation(actual, expected) {
  expect(actual).toEqual({
    page: expected.page,
    left: expect.closeTo(expected.left),
    top: expect.closeTo(expected.top),
  });
}

test("getViewOfLocation makes any page current, for any page sizes and zoom", () => {
  const strip = { width: 2200, height: 300 };
  fc.assert(
    fc.property(
      fc.array(fc.constantFrom(PORTRAIT, LANDSCAPE, strip), { minLength: 1, maxLength: 30 }),
      fc.nat(),
      fc.double({ min: 1, max: MAX_ZOOM, noNaN: true }),
      fc.double({ min: 0, max: 0.99, noNaN: true }),
      fc.constantFrom(PHONE, ROTATED_PHONE),
      (pages, index, zoom, top, viewport) => {
        const mixedLayout = createPageLayout(pages);
        const page = (index % pages.length) + 1;
        const start = { pageWidth: viewport.width * zoom, x: 0, y: 0 };
        const view = getViewOfLocation(mixedLayout, viewport, start, { page, top });
        expect(getVisiblePages(mixedLayout, viewport, view).currentPage).toBe(page);
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});

test("getViewOfLocation scrolls to a location that the top of a zoomed page would hide", () => {
  const location = { page: 7, left: 0.7, top: 0.8 };
  const view = getViewOfLocation(layout, PHONE, { pageWidth: 1200, x: 0, y: 0 }, location);
  const point = { x: PHONE.width / 3, y: PHONE.height / 3 };
  expectSameLocation(getLocationAtPoint(view, point), location);
});

test("getVisiblePages spans only the pages in the viewport", () => {
  expect(getVisiblePages(layout, PHONE, { ...viewOfPage40, y: viewOfPage40.y + 1 })).toEqual({
    firstPage: 40,
    lastPage: 41,
    currentPage: 40,
  });
});

test("scaleView moves the content under the start focal point to the end focal point", () => {
  const from = { x: 200, y: 300 };
  const to = { x: 170, y: 340 };
  const view = scaleView(layout.extent, PHONE, viewOfPage40, { scale: 2.5, from, to });
  expectSameLocation(getLocationAtPoint(view, to), getLocationAtPoint(viewOfPage40, from));
});

test("scaleView caps the zoom", () => {
  const from = { x: 0, y: 0 };
  const view = scaleView(layout.extent, PHONE, FITTED_VIEW, { scale: 100, from, to: from });
  expect(view.pageWidth).toBe(PHONE.width * MAX_ZOOM);
});

test("scaleView stops at a whole page, centred, in a wide viewport", () => {
  const viewport = { width: 1000, height: 700 };
  const from = { x: 0, y: 0 };
  const start = { pageWidth: 1000, x: 0, y: 0 };
  const view = scaleView(layout.extent, viewport, start, { scale: 0.1, from, to: from });
  expect(view.pageWidth * layout.extent.firstPageHeight).toBeCloseTo(700);
  expect(view.x).toBeCloseTo((view.pageWidth - 1000) / 2);
});

test.each([
  [1, 295],
  [-1, 0],
])("panView in direction %d moves half a viewport, within the page", (direction, expectedX) => {
  const view = { pageWidth: PHONE.width * 3, x: 100, y: 500 };

  expect(panView(layout.extent, PHONE, view, direction)).toEqual({ ...view, x: expectedX });
});

test("resizeView keeps the location at the top of the viewport", () => {
  const view = { ...viewOfPage40, y: viewOfPage40.y + 120 };
  const origin = { x: 0, y: 0 };
  const rotatedView = resizeView(layout.extent, PHONE, ROTATED_PHONE, view);
  expect(rotatedView.pageWidth).toBe(ROTATED_PHONE.width);
  expectSameLocation(getLocationAtPoint(rotatedView, origin), getLocationAtPoint(view, origin));
});

test("denormalizeView restores the zoom and offset of a saved view", () => {
  const view = { pageWidth: 780, x: 195, y: 39000 };
  expect(denormalizeView(layout.extent, PHONE, normalizeView(PHONE, view))).toEqual(view);
});
