/** Calls `compute` only when `inputs`, which are compared as JSON, differ from those of the previous call. */
type ResultCache<Result> = (inputs: unknown, compute: () => Promise<Result>) => Promise<Result>;

export function createResultCache<Result>(): ResultCache<Result> {
  let lastCall: { key: string; result: Result } | undefined;
  return async (inputs, compute) => {
    const key = JSON.stringify(inputs);
    if (lastCall?.key !== key) lastCall = { key, result: await compute() };
    return lastCall.result;
  };
}
