// The words of a whole revision as one sequence across page breaks, with the positions at which
// each word occurs. A position is an index into that sequence.
import { canContinueWord, getWordKey, hasTrailingHyphen } from "./words";

export const UNKNOWN_WORD_ID = -1;

const SECTION_NUMBER = /^[\d.\s-]+/;

export class WordIndex {
  // Parallel arrays by position; an object for each word would take several times the memory.
  ids = [];
  texts = [];
  lines = [];
  pageWordIndexes = [];

  idByKey = new Map();
  entryByText = new Map();
  positionsById = [];
  firstPositionByPage = new Map();
  /** The later parts of each hyphenated word, as `{ line, pageWordIndex }`. */
  continuationsByPosition = new Map();

  heading = "";
  isLastWordHyphenated = false;

  /** Appends a page, without the lines at `skippedLineIndexes`. Pages must come in order. */
  addPage({ page, text, headingLines }, skippedLineIndexes) {
    this.firstPositionByPage.set(page, this.ids.length);
    if (text === "") return;
    let pageWordIndex = 0;
    text.split("\n").forEach((lineText, lineIndex) => {
      const words = lineText.split(" ");
      if (!skippedLineIndexes.includes(lineIndex)) {
        const isHeading = headingLines.includes(lineIndex);
        if (isHeading) this.heading = lineText.replace(SECTION_NUMBER, "").toLowerCase();
        this.addLine({ page, isHeading, heading: this.heading }, words, pageWordIndex);
      }
      pageWordIndex += words.length;
    });
  }

  addLine(line, words, firstPageWordIndex) {
    const { ids, texts, lines, pageWordIndexes, entryByText } = this;
    for (let offset = 0; offset < words.length; offset += 1) {
      const word = words[offset];
      if (this.isLastWordHyphenated && canContinueWord(word)) {
        this.continueLastWord(word, { line, pageWordIndex: firstPageWordIndex + offset });
        continue;
      }
      const entry = entryByText.get(word) ?? this.createEntry(word);
      entry.positions.push(ids.length);
      ids.push(entry.id);
      texts.push(entry.text);
      lines.push(line);
      pageWordIndexes.push(firstPageWordIndex + offset);
      this.isLastWordHyphenated = entry.isHyphenated;
    }
  }

  continueLastWord(word, part) {
    const position = this.ids.length - 1;
    const text = this.texts[position] + (part.line === this.lines[position] ? " " : "\n") + word;
    const entry = this.entryByText.get(text) ?? this.createEntry(text);
    this.positionsById[this.ids[position]].pop();
    entry.positions.push(position);
    this.ids[position] = entry.id;
    this.texts[position] = text;
    this.continuationsByPosition.set(position, [...this.listParts(position).slice(1), part]);
    this.isLastWordHyphenated = entry.isHyphenated;
  }

  createEntry(text) {
    const key = getWordKey(text);
    if (!this.idByKey.has(key)) {
      this.idByKey.set(key, this.positionsById.length);
      this.positionsById.push([]);
    }
    const id = this.idByKey.get(key);
    const isHyphenated = hasTrailingHyphen(text);
    const entry = { id, text, isHyphenated, positions: this.positionsById[id] };
    this.entryByText.set(text, entry);
    return entry;
  }

  getWordId(word) {
    return this.entryByText.get(word)?.id ?? this.idByKey.get(getWordKey(word)) ?? UNKNOWN_WORD_ID;
  }

  /** Returns where the word at `position` is printed: once, or once for each hyphenated part. */
  listParts(position) {
    return [
      { line: this.lines[position], pageWordIndex: this.pageWordIndexes[position] },
      ...(this.continuationsByPosition.get(position) ?? []),
    ];
  }

  /** Returns `{ position, partIndex }` of a word of a page, or null if its line was skipped. */
  findPosition(page, pageWordIndex) {
    const { start, end } = this.getPageSpan(page);
    for (let position = Math.max(0, start - 1); position < end; position += 1) {
      const partIndex = this.listParts(position).findIndex(
        (part) => part.line.page === page && part.pageWordIndex === pageWordIndex,
      );
      if (partIndex >= 0) return { position, partIndex };
    }
    return null;
  }

  /** A span is `{ start, end }`: the positions from `start` up to, but excluding, `end`. */
  getPageSpan(page) {
    const start = this.firstPositionByPage.get(page) ?? this.ids.length;
    return { start, end: this.firstPositionByPage.get(page + 1) ?? this.ids.length };
  }

  /** Returns the space or line feed that precedes the word at `position`. */
  getSeparator(position) {
    if (position <= 0 || position >= this.ids.length) return "";
    const continuations = this.continuationsByPosition.get(position - 1);
    const previousLine = continuations?.[continuations.length - 1].line ?? this.lines[position - 1];
    return previousLine === this.lines[position] ? " " : "\n";
  }

  /** Returns the text of a span with its line breaks. The span may extend past either end. */
  getText({ start, end }) {
    const first = Math.max(0, start);
    const last = Math.min(this.ids.length, end) - 1;
    let text = "";
    for (let position = first; position <= last; position += 1) {
      text +=
        position === first ? this.texts[first] : this.getSeparator(position) + this.texts[position];
    }
    return text;
  }

  /** Returns a span as `{ page, firstWord, lastWord }` for each run of words on a page. */
  listRanges({ start, end }, skippedPartCount = 0) {
    const ranges = [];
    for (let position = start; position < end; position += 1) {
      const parts = this.listParts(position);
      const firstPartIndex = position === start ? Math.min(skippedPartCount, parts.length - 1) : 0;
      for (const { line, pageWordIndex } of parts.slice(firstPartIndex)) {
        const range = ranges[ranges.length - 1];
        const isAdjacent = range?.page === line.page && range.lastWord === pageWordIndex - 1;
        if (isAdjacent) range.lastWord = pageWordIndex;
        else ranges.push({ page: line.page, firstWord: pageWordIndex, lastWord: pageWordIndex });
      }
    }
    return ranges;
  }

  /**
   * Returns the start position of each occurrence of `wordIds`, by way of its rarest word. Returns
   * none if even that word occurs more than `maxOccurrenceCount` times.
   */
  findOccurrences(wordIds, maxOccurrenceCount = Infinity) {
    if (wordIds.length === 0 || wordIds.includes(UNKNOWN_WORD_ID)) return [];
    const counts = wordIds.map((id) => this.positionsById[id].length);
    const minCount = Math.min(...counts);
    if (minCount > maxOccurrenceCount) return [];

    const rarestOffset = counts.indexOf(minCount);
    const positions = this.positionsById[wordIds[rarestOffset]];
    const { ids } = this;
    const starts = [];
    for (let index = 0; index < positions.length; index += 1) {
      const start = positions[index] - rarestOffset;
      let offset = 0;
      while (offset < wordIds.length && ids[start + offset] === wordIds[offset]) offset += 1;
      if (offset === wordIds.length) starts.push(start);
    }
    return starts;
  }
}
