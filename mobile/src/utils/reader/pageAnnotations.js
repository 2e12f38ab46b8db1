// Positions annotations on a page.
import { getRangeBoxes } from "@/utils/text/selection";

/** Returns the annotations that lie on `page`, each with its `boxes` there. A page note has none. */
export function listPageAnnotations(annotations, page, words) {
  return annotations.flatMap((annotation) => {
    const range = annotation.ranges.find((candidate) => candidate.page === page);
    if (range) return { ...annotation, boxes: getRangeBoxes(words, range) };
    return annotation.page === page ? { ...annotation, boxes: [] } : [];
  });
}

/**
 * Returns a marker, with its centre `top` in points, beside the first line of each annotation that
 * has a note or needs review. Markers whose touch targets would overlap merge into one.
 */
export function groupMarkers(pageAnnotations, pageHeight, targetSize) {
  const markers = [];
  pageAnnotations
    .filter(({ body, needsReview }) => body || needsReview)
    .map((annotation) => {
      const [, top = 0, , bottom = 0] = annotation.boxes[0] ?? [];
      return { annotation, top: Math.max(((top + bottom) / 2) * pageHeight, targetSize / 2) };
    })
    .sort((first, second) => first.top - second.top)
    .forEach(({ annotation, top }) => {
      const previous = markers.at(-1);
      if (previous && top - previous.top < targetSize) previous.annotations.push(annotation);
      else markers.push({ top, annotations: [annotation] });
    });
  return markers;
}
