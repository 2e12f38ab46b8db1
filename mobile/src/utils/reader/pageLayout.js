// The arithmetic of the page list. Every page is shown at the same width, so the layout is
// calculated once in page widths and holds at any zoom.
//
// viewport: { width, height } in points.
// view: { pageWidth, x, y } in points; x and y are the viewport's offset from the list's origin.
// location: { page, left, top }; left and top are fractions of the page.

export const MAX_ZOOM = 5;

const PAGE_GAP = 0.02;
const READING_LINE = 1 / 3;
// A scroll view rounds its offset, and may stop just short of the top of a page.
const OFFSET_TOLERANCE = 0.004;

function clamp(value, minimum, maximum) {
  "worklet";
  return Math.min(Math.max(value, minimum), maximum);
}

/** Returns each page's top and height, and the scroll extent, in page widths. */
export function createPageLayout(pages) {
  const heights = pages.map(({ width, height }) => height / width);
  let bottom = 0;
  const tops = heights.map((height) => {
    const top = bottom + PAGE_GAP;
    bottom = top + height;
    return top;
  });
  const extent = {
    height: bottom + PAGE_GAP,
    lastPageOffset: tops.at(-1) - PAGE_GAP,
    firstPageHeight: heights[0] + 2 * PAGE_GAP,
  };
  return { tops, heights, extent };
}

/** Returns a height that lets the last page, like any other, scroll to the top of the viewport. */
export function getContentHeight(extent, viewport, pageWidth) {
  "worklet";
  return Math.max(extent.height * pageWidth, extent.lastPageOffset * pageWidth + viewport.height);
}

/** Returns the width at which a whole page fits the viewport. */
export function getMinimumPageWidth(extent, viewport) {
  "worklet";
  return clamp(viewport.height / extent.firstPageHeight, viewport.width / 4, viewport.width);
}

/** Limits x and y to the content, and centres a page that is narrower than the viewport. */
export function clampView(extent, viewport, { pageWidth, x, y }) {
  "worklet";
  const overflow = pageWidth - viewport.width;
  return {
    pageWidth,
    x: overflow > 0 ? clamp(x, 0, overflow) : overflow / 2,
    y: clamp(y, 0, getContentHeight(extent, viewport, pageWidth) - viewport.height),
  };
}

/** Scales `view` so that the content at the viewport point `from` ends at the point `to`. */
export function scaleView(extent, viewport, view, { scale, from, to }) {
  "worklet";
  const minimumWidth = getMinimumPageWidth(extent, viewport);
  const pageWidth = clamp(view.pageWidth * scale, minimumWidth, viewport.width * MAX_ZOOM);
  const ratio = pageWidth / view.pageWidth;
  return clampView(extent, viewport, {
    pageWidth,
    x: (view.x + from.x) * ratio - to.x,
    y: (view.y + from.y) * ratio - to.y,
  });
}

/** Moves `view` half a viewport to the left (`direction` -1) or to the right (1). */
export function panView(extent, viewport, view, direction) {
  return clampView(extent, viewport, { ...view, x: view.x + (direction * viewport.width) / 2 });
}

/** Keeps the zoom factor and the top left content point when the viewport changes size. */
export function resizeView(extent, previousViewport, viewport, view) {
  "worklet";
  const origin = { x: 0, y: 0 };
  const scale = viewport.width / previousViewport.width;
  return scaleView(extent, viewport, view, { scale, from: origin, to: origin });
}

/** Returns the page at `offset` page widths. A gap belongs to the page below it. */
function findPageAtOffset({ tops }, offset) {
  let low = 0;
  let high = tops.length - 1;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (tops[middle] - PAGE_GAP <= offset) low = middle;
    else high = middle - 1;
  }
  return low + 1;
}

/** Returns the first and last visible page, and the page that the user is reading. */
export function getVisiblePages(layout, viewport, { pageWidth, y }) {
  const top = y / pageWidth;
  const height = viewport.height / pageWidth;
  const firstPage = findPageAtOffset(layout, top + OFFSET_TOLERANCE);
  // A page that is shorter than the reading line's offset is still current at the top.
  const readingOffset = Math.min(height * READING_LINE, layout.heights[firstPage - 1] / 2);
  return {
    firstPage,
    lastPage: findPageAtOffset(layout, top + height),
    currentPage: findPageAtOffset(layout, top + readingOffset),
  };
}

/**
 * Returns the view that shows `location` at the present zoom: from the top of its page when the
 * location is then well inside the viewport, and otherwise with the location on the reading line.
 */
export function getViewOfLocation(layout, viewport, view, { page, left, top = 0 }) {
  const { pageWidth } = view;
  const pageY = (layout.tops[page - 1] - PAGE_GAP) * pageWidth;
  const locationY = (layout.tops[page - 1] + top * layout.heights[page - 1]) * pageWidth;
  const isVisibleFromPageTop = locationY - pageY < viewport.height * 0.8;
  return clampView(layout.extent, viewport, {
    pageWidth,
    x: left === undefined ? view.x : left * pageWidth - viewport.width * READING_LINE,
    y: isVisibleFromPageTop ? pageY : locationY - viewport.height * READING_LINE,
  });
}

/** Returns the view in page widths, which stays valid when the viewport changes size. */
export function normalizeView(viewport, { pageWidth, x, y }) {
  return { pageWidth: pageWidth / viewport.width, x: x / viewport.width, y: y / viewport.width };
}

/** The inverse of `normalizeView`. */
export function denormalizeView(extent, viewport, normalizedView) {
  return resizeView(extent, { width: 1 }, viewport, normalizedView);
}
