export type Progress =
  | { step: 'searching' | 'connecting' | 'bonding' | 'saving' }
  | { step: 'receiving'; received: number; expected: number | null };

/** Whoever waits for a piece of radio work: they hear how it goes, and can cancel it. */
export interface Watcher {
  signal: AbortSignal;
  onProgress: (progress: Progress) => void;
}
