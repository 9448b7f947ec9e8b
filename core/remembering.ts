/** Keeps the results of pure work by key. At its limit it starts afresh, so memory stays bounded. */
export function remembering<Result>(limit: number): (key: string, compute: () => Result) => Result {
  const results = new Map<string, Result>();
  return (key, compute) => {
    let result = results.get(key);
    if (result === undefined) {
      if (results.size >= limit) results.clear();
      results.set(key, (result = compute()));
    }
    return result;
  };
}
