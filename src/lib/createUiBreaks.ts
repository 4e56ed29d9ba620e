/** With one more piece of work, still inside the 50 ms after which a tap feels late. */
const LONGEST_BUSY_MS = 20;

/** Gives a function to await between pieces of long work, which now and then lets the UI run. */
export function createUiBreaks(longestBusyMs = LONGEST_BUSY_MS): () => Promise<void> {
  let restedAt = Date.now();
  return async () => {
    if (Date.now() - restedAt < longestBusyMs) return;
    await new Promise((resume) => setTimeout(resume, 0));
    restedAt = Date.now();
  };
}
