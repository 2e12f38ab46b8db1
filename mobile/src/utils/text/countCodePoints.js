// Text limits count Unicode code points, as the server does.

export function countCodePoints(text) {
  return Array.from(text).length;
}
