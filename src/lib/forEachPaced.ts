/** Well inside the 50 ms after which a tap feels late. */
const LONGEST_BUSY_MS = 15;

/** Like `forEach`, but lets the UI run whenever it has been busy for a while. */
export async function forEachPaced<Item>(
  items: Iterable<Item>,
  visit: (item: Item) => void,
): Promise<void> {
  let restedAt = Date.now();
  for (const item of items) {
    visit(item);
    if (Date.now() - restedAt < LONGEST_BUSY_MS) continue;
    await new Promise((resume) => setTimeout(resume, 0));
    restedAt = Date.now();
  }
}
