/** With one more piece of work, still inside the 50 ms after which a tap feels late. */
const LONGEST_BUSY_MS = 20;

/** Gives a function to await between pieces of long work, which now and then lets the UI run. */
export function createPacer(): () => Promise<void> {
  let restedAt = Date.now();
  return async () => {
    if (Date.now() - restedAt < LONGEST_BUSY_MS) return;
    await new Promise((resume) => setTimeout(resume, 0));
    restedAt = Date.now();
  };
}
