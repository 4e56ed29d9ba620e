/** With one more piece of work, still inside the 50 ms after which a tap feels late. */
const LONGEST_BUSY_MS = 20;

/**
 * Lets the UI run now and then during long work. Asking is apart from waiting, because without a
 * JIT an await costs more than a small piece of work.
 */
export function createUiBreaks(longestBusyMs = LONGEST_BUSY_MS) {
  let busySince = Date.now();
  return {
    isDue: () => Date.now() - busySince >= longestBusyMs,
    async take(): Promise<void> {
      await new Promise((resume) => setTimeout(resume, 0));
      busySince = Date.now();
    },
  };
}

/** Like `forEach`, with breaks for the UI. */
export async function forEachPaced<Item>(
  items: Iterable<Item>,
  visit: (item: Item) => void,
): Promise<void> {
  const breaks = createUiBreaks();
  for (const item of items) {
    visit(item);
    if (breaks.isDue()) await breaks.take();
  }
}
