/** How a caller follows long work, from 0 to 1, and cancels it. */
export interface Watch {
  signal?: AbortSignal;
  onProgress?: (fraction: number) => void;
}

/** React Native's signals have no `throwIfAborted`. */
export function stopIfCanceled(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new Error('The work was canceled');
}
