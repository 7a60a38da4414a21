import { shallow } from "zustand/vanilla/shallow";

/**
 * Caches the last result for each key. It is recomputed when an input changes, where an array counts as unchanged
 * while its elements are. `compute` receives the previous result, so that it can reuse the parts that are equal.
 */
export class MemoTable<Result> {
  private readonly records = new Map<string, { inputs: unknown[]; result: Result }>();

  getResult(key: string, inputs: unknown[], compute: (previous: Result | undefined) => Result): Result {
    const record = this.records.get(key);
    if (record?.inputs.every((input, index) => isSameInput(input, inputs[index]))) {
      return record.result;
    }
    const result = compute(record?.result);
    this.records.set(key, { inputs, result });
    return result;
  }

  deleteResult(key: string): void {
    this.records.delete(key);
  }
}

/** Returns a selector that recomputes only when an input changes. */
export function memoizeSelector<Result>(
  getInputs: () => unknown[],
  compute: (previous: Result | undefined) => Result,
): () => Result {
  const table = new MemoTable<Result>();
  return () => table.getResult("", getInputs(), compute);
}

function isSameInput(a: unknown, b: unknown): boolean {
  return a === b || (Array.isArray(a) && shallow(a, b));
}
