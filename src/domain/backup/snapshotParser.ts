// A snapshot is the JSON text `{"table":[{…},{…}],…}`, in which no row contains another object. One call of
// `JSON.parse` for all of it would block the thread for seconds and need several times its size in memory.
const STRING_SOURCE = String.raw`"[^"\\]*(?:\\.[^"\\]*)*"`;
const TABLE_START = /\s*[{,]\s*"(\w+)"\s*:\s*\[/y;
const ROW = new RegExp(String.raw`[\s,]*(\{[^"{}]*(?:${STRING_SOURCE}[^"{}]*)*\})`, 'y');
const TABLE_END = /\s*(\])/y;

// The longest stored texts have a few thousand characters. Unparsed text beyond this length is not a row.
const MAX_ROW_LENGTH = 1_000_000;

export interface RowBatch {
  tableName: string;
  rows: Record<string, unknown>[];
}

interface SnapshotParser {
  /** Returns the rows that `chunk` completes. Each table gets at least one batch, even when it has no rows. */
  parseChunk: (chunk: string) => RowBatch[];
  /** Throws unless the chunks so far form a complete snapshot. */
  assertComplete: () => void;
}

/** Parses a snapshot from consecutive chunks of its text, which may be split at any character. */
export function createSnapshotParser(): SnapshotParser {
  let text = '';
  let offset = 0;
  let tableName: string | undefined;

  /** Advances past `pattern` and returns its group, if it matches at `offset`. */
  function readToken(pattern: RegExp): string | undefined {
    pattern.lastIndex = offset;
    const match = pattern.exec(text);
    if (match) offset = pattern.lastIndex;
    return match?.[1];
  }

  function readRows(): RowBatch['rows'] {
    const rowTexts = [];
    for (let rowText = readToken(ROW); rowText; rowText = readToken(ROW)) rowTexts.push(rowText);
    return JSON.parse(`[${rowTexts.join()}]`) as RowBatch['rows'];
  }

  function parseChunk(chunk: string): RowBatch[] {
    if (text.length - offset > MAX_ROW_LENGTH)
      throw new SyntaxError(`No row ends within ${MAX_ROW_LENGTH} characters`);
    text = text.slice(offset) + chunk;
    offset = 0;

    const batches: RowBatch[] = [];
    tableName ??= readToken(TABLE_START);
    while (tableName) {
      batches.push({ tableName, rows: readRows() });
      if (!readToken(TABLE_END)) break;
      tableName = readToken(TABLE_START);
    }
    return batches;
  }

  function assertComplete(): void {
    if (tableName || text.slice(offset).trim() !== '}') {
      throw new SyntaxError(
        `The snapshot ends with ${text.length - offset} unparsed characters, expected "}"`,
      );
    }
  }

  return { parseChunk, assertComplete };
}
