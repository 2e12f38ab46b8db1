// Imitates the system text size, which react-native-web ignores. Runs in the page.

/** Scales each text as a phone does, within its `maxFontSizeMultiplier` and `allowFontScaling`. */
export function scaleText(fontScale) {
  const { document, getComputedStyle } = globalThis;

  // The props reach no DOM attribute, so they are read from the element's React ancestors.
  function getMaximumScale(element) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith("__reactFiber"));
    for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
    }
    return fontScale;
  }

  function createRule(element, index) {
    const scale = Math.min(fontScale, getMaximumScale(element));
    const { fontSize, lineHeight } = getComputedStyle(element);
    element.dataset.textIndex = index;
    return `[data-text-index="${index}"] {
      font-size: calc(${fontSize} * ${scale}) !important;
      line-height: calc(${lineHeight} * ${scale}) !important;
    }`;
  }

  document.getElementById("scaled-text")?.remove();
  if (fontScale === 1) return;
  const style = document.createElement("style");
  style.id = "scaled-text";
  const elements = document.querySelectorAll("[dir=auto], [dir=auto] span, input, textarea");
  style.textContent = Array.from(elements, createRule).join("\n");
  document.head.append(style);
}
