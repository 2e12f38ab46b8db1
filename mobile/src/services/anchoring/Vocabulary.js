// Gives each distinct word key a small integer, so that comparing words is comparing numbers.
import { getWordKey } from "@/services/anchoring/words";

const UNKNOWN_WORD_ID = -1;

export class Vocabulary {
  idByKey = new Map();
  // Caches the key of each printed form, which is costly to compute.
  idByWord = new Map();

  get size() {
    return this.idByKey.size;
  }

  /** Returns the ids of `words`, and assigns one to each new key. */
  addWords(words) {
    // Mapping with the built-in method keeps this loop, the hottest one, out of the interpreter.
    const ids = words.map(Map.prototype.get, this.idByWord);
    for (let index = ids.indexOf(undefined); index >= 0; index = ids.indexOf(undefined, index)) {
      const key = getWordKey(words[index]);
      if (!this.idByKey.has(key)) this.idByKey.set(key, this.idByKey.size);
      ids[index] = this.idByKey.get(key);
      this.idByWord.set(words[index], ids[index]);
    }
    return ids;
  }

  getWordIds(words) {
    return words.map(
      (word) => this.idByWord.get(word) ?? this.idByKey.get(getWordKey(word)) ?? UNKNOWN_WORD_ID,
    );
  }
}
