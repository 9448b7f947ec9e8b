/** Runs at once, then at most once per interval, and always once after the last call. */
export function throttled(work: () => void, intervalMs: number): () => void {
  let resting = false;
  let owed = false;
  const run = (): void => {
    owed = resting;
    if (resting) return;
    resting = true;
    setTimeout(() => {
      resting = false;
      if (owed) run();
    }, intervalMs);
    work();
  };
  return run;
}
