const WORD_PATTERN = /[a-z\d]+/gi;

export interface TextRange {
  startIndex: number;
  /** The index after the last character. */
  endIndex: number;
}

/** One or more consecutive words of a text. A word is a run of ASCII letters and digits. */
export interface WordSequence extends TextRange {
  words: string[];
  /** The words in uppercase, joined without separators. */
  characters: string;
}

/** Returns each word of `text` as a sequence of one word. */
export function listWords(text: string): WordSequence[] {
  return [...text.matchAll(WORD_PATTERN)].map(({ 0: word, index }) => ({
    startIndex: index,
    endIndex: index + word.length,
    words: [word],
    characters: word.toUpperCase(),
  }));
}

function joinSequences(first: WordSequence, second: WordSequence): WordSequence {
  return {
    startIndex: first.startIndex,
    endIndex: second.endIndex,
    words: first.words.concat(second.words),
    characters: first.characters + second.characters,
  };
}

/** Returns every sequence of `text` with `minLength` to `maxLength` characters, ordered by `startIndex`. */
export function listWordSequences(text: string, minLength: number, maxLength: number): WordSequence[] {
  const words = listWords(text);
  const sequences: WordSequence[] = [];

  for (let firstIndex = 0; firstIndex < words.length; firstIndex += 1) {
    let sequence: WordSequence | undefined;
    for (const word of words.slice(firstIndex, firstIndex + maxLength)) {
      sequence = sequence ? joinSequences(sequence, word) : word;
      if (sequence.characters.length > maxLength) break;
      if (sequence.characters.length >= minLength) sequences.push(sequence);
    }
  }
  return sequences;
}
