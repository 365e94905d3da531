/** Returns the `candidates` that share the highest score, in their original order. */
export function listBest<Candidate extends { score: number }>(candidates: Candidate[]): Candidate[] {
  const maxScore = candidates.reduce((max, { score }) => Math.max(max, score), -Infinity);
  return candidates.filter(({ score }) => score === maxScore);
}

/** Returns the value that all `values` share, or null when there is none or they differ. */
export function getUniqueValue<Value>(values: Value[]): Value | null {
  return new Set(values).size === 1 ? (values[0] ?? null) : null;
}
