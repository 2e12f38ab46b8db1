// The words of a whole revision as one sequence across page breaks, with the positions at which
// each word occurs. A position is an index into that sequence, and a span is `{ start, end }`: the
// positions from `start` up to, but excluding, `end`. Only numbers are stored for each word, because
// a large manual has millions.
import { Vocabulary } from "@/services/anchoring/Vocabulary";
import {
  canContinueWord,
  countParts,
  hasDividedWord,
  hasTrailingHyphen,
  splitWords,
} from "@/services/anchoring/words";

const SECTION_NUMBER = /^[\d.\s-]+/;
// Equal to no word id, the id of an unknown word included.
const UNUSED = -2;
const INITIAL_CAPACITY = 1024;

function growArray(array, capacity) {
  const grownArray = new Int32Array(capacity).fill(UNUSED);
  grownArray.set(array);
  return grownArray;
}

export class WordIndex {
  vocabulary = new Vocabulary();
  wordCount = 0;
  ids = growArray([], INITIAL_CAPACITY);
  lineIndexes = growArray([], INITIAL_CAPACITY);
  /**
   * `{ text, start, page, firstWord, isHeading, heading }`. A hyphenated word belongs to the line on
   * which it starts: that line's `continuations` say where the other parts are printed, and the line
   * that lost them `isRemainder`.
   */
  lines = [];
  startByPage = new Map();
  heading = "";

  // The occurrences of each word form a linked list, from its last position backwards.
  previousPositions = null;
  lastPositions = null;
  occurrenceCounts = null;

  /** Appends a page, without the lines at `skippedLineIndexes`. Pages must come in order. */
  addPage({ page, text, headingLines }, skippedLineIndexes) {
    this.startByPage.set(page, this.wordCount);
    if (text === "") return;
    let firstWord = 0;
    text.split("\n").forEach((lineText, lineIndex) => {
      const parts = lineText.split(" ");
      if (!skippedLineIndexes.includes(lineIndex)) {
        const isHeading = headingLines.includes(lineIndex);
        if (isHeading) this.heading = lineText.replace(SECTION_NUMBER, "").toLowerCase();
        this.addLine(
          { text: lineText, start: 0, page, firstWord, isHeading, heading: this.heading },
          parts,
        );
      }
      firstWord += parts.length;
    });
  }

  addLine(line, parts) {
    const previousLine = this.lines[this.lines.length - 1];
    const isContinuation =
      previousLine !== undefined &&
      hasTrailingHyphen(previousLine.text) &&
      canContinueWord(line.text);
    if (isContinuation) this.moveFirstWord(line, previousLine);
    if (line.text === "") return;

    const words = isContinuation || hasDividedWord(line.text) ? splitWords(line.text) : parts;
    const end = this.wordCount + words.length;
    if (end > this.ids.length) {
      this.ids = growArray(this.ids, end * 2);
      this.lineIndexes = growArray(this.lineIndexes, end * 2);
    }
    line.start = this.wordCount;
    this.ids.set(this.vocabulary.addWords(words), line.start);
    this.lineIndexes.fill(this.lines.length, line.start, end);
    this.lines.push(line);
    this.wordCount = end;
  }

  moveFirstWord(line, previousLine) {
    const [word] = splitWords(line.text);
    previousLine.text += `\n${word}`;
    previousLine.continuations ??= [];
    for (let count = countParts(word); count > 0; count -= 1) {
      previousLine.continuations.push({ page: line.page, word: line.firstWord });
      line.firstWord += 1;
    }
    line.text = line.text.slice(word.length + 1);
    line.isRemainder = true;
    [this.ids[this.wordCount - 1]] = this.vocabulary.addWords(
      splitWords(previousLine.text).slice(-1),
    );
  }

  /** Links the occurrences in a span. Call it for consecutive spans, after the last page is added. */
  linkOccurrences({ start, end }) {
    this.previousPositions ??= new Int32Array(this.wordCount);
    this.lastPositions ??= new Int32Array(this.vocabulary.size).fill(-1);
    this.occurrenceCounts ??= new Int32Array(this.vocabulary.size);
    const { ids, previousPositions, lastPositions, occurrenceCounts } = this;
    for (let position = start; position < end; position += 1) {
      const id = ids[position];
      previousPositions[position] = lastPositions[id];
      lastPositions[id] = position;
      occurrenceCounts[id] += 1;
    }
  }

  /** Returns undefined outside the text. */
  getLine(position) {
    return this.lines[this.lineIndexes[position]];
  }

  /** Returns "" outside the text. */
  getWord(position) {
    const line = this.getLine(position);
    return line ? splitWords(line.text)[position - line.start] : "";
  }

  getPageSpan(page) {
    const start = this.startByPage.get(page) ?? this.wordCount;
    return { start, end: this.startByPage.get(page + 1) ?? this.wordCount };
  }

  /** Returns the space or line feed that precedes the word at `position`. */
  getSeparator(position) {
    if (position <= 0 || position >= this.wordCount) return "";
    const line = this.getLine(position);
    return position === line.start && !line.isRemainder ? "\n" : " ";
  }

  /** Returns the text of a span with its line breaks. The span may extend past either end. */
  getText(span) {
    const end = Math.min(this.wordCount, span.end);
    let text = "";
    for (let position = Math.max(0, span.start); position < end;) {
      const line = this.getLine(position);
      const words = splitWords(line.text).slice(position - line.start, end - line.start);
      text += (text === "" ? "" : this.getSeparator(position)) + words.join(" ");
      position += words.length;
    }
    return text;
  }

  /** Returns `{ position, partIndex, page, word }` for each printed part of the words of a span. */
  listParts({ start, end }) {
    const parts = [];
    for (let position = start; position < end;) {
      const line = this.getLine(position);
      const locations = line.text
        .split("\n")[0]
        .split(" ")
        .map((_, offset) => ({ page: line.page, word: line.firstWord + offset }));
      locations.push(...(line.continuations ?? []));
      position = line.start;
      for (const word of splitWords(line.text)) {
        const wordLocations = locations.splice(0, countParts(word));
        if (position >= start && position < end) {
          parts.push(
            ...wordLocations.map((location, partIndex) => ({ ...location, position, partIndex })),
          );
        }
        position += 1;
      }
    }
    return parts;
  }

  /** Returns `{ position, partIndex }` of a word of a page, or undefined if its line was skipped. */
  findPosition(page, word) {
    const { start, end } = this.getPageSpan(page);
    const parts = this.listParts({ start: Math.max(0, start - 1), end });
    return parts.find((part) => part.page === page && part.word === word);
  }

  /** Returns a span as `{ page, firstWord, lastWord }` for each run of words on a page. */
  listRanges(span, skippedPartCount) {
    const parts = this.listParts(span);
    const firstWordPartCount = parts.filter(({ position }) => position === span.start).length;
    const ranges = [];
    for (const { page, word } of parts.slice(Math.min(skippedPartCount, firstWordPartCount - 1))) {
      const range = ranges.at(-1);
      if (range?.page === page && range.lastWord === word - 1) range.lastWord = word;
      else ranges.push({ page, firstWord: word, lastWord: word });
    }
    return ranges;
  }

  /**
   * Returns the start position of each occurrence of `wordIds`, by way of its rarest word, or null
   * if even that word occurs more than `maxOccurrenceCount` times.
   */
  findOccurrences(wordIds, maxOccurrenceCount = Infinity) {
    const counts = wordIds.map((id) => this.occurrenceCounts[id] ?? 0);
    const minCount = Math.min(...counts);
    if (minCount === 0) return [];
    if (minCount > maxOccurrenceCount) return null;

    const rarestOffset = counts.indexOf(minCount);
    const { ids, previousPositions } = this;
    const starts = [];
    let position = this.lastPositions[wordIds[rarestOffset]];
    for (; position >= 0; position = previousPositions[position]) {
      const start = position - rarestOffset;
      let offset = 0;
      while (offset < wordIds.length && ids[start + offset] === wordIds[offset]) offset += 1;
      if (offset === wordIds.length) starts.push(start);
    }
    return starts;
  }
}
