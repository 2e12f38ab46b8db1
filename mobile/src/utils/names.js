// Short forms of a person's full name.

function splitName(name) {
  return name.split(/\s+/).filter(Boolean);
}

export function getFirstName(name) {
  return splitName(name)[0] ?? "";
}

/** The first code points of the first and the last word, in upper case. */
export function getInitials(name) {
  const words = splitName(name);
  const outerWords = words.length > 1 ? [words[0], words.at(-1)] : words;
  return outerWords.map(([initial]) => initial.toUpperCase()).join("");
}
