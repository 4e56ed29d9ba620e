import type { Api } from './api';
import { box, button, counted, element, field, problemLine } from './dom';
import { orderCard } from './orderCard';

const PAGE_SIZE = 20;

/** The waiting orders, or those of any status that a search finds. */
export function orderList(api: Api, onRefresh: () => Promise<void>) {
  const { line, attempt } = problemLine();
  const heading = element('h2', { ariaLive: 'polite' });
  const page = box('stack');
  const search = element('input', {
    type: 'search',
    placeholder: 'Part of a reference or address',
    autocapitalize: 'none',
    spellcheck: false,
    oninput: () => load(),
  });
  let loadsStarted = 0;

  function filter(): Record<string, string> {
    return search.value.trim() ? { search: search.value } : { status: 'pending' };
  }

  function showCount(total: number) {
    heading.textContent = `${counted(total, 'order')} ${filter().search ? 'found' : 'waiting'}`;
  }

  const recount = () =>
    attempt(async () => showCount((await api.list({ ...filter(), limit: '1' })).total));

  /** `pageEnds` holds the last reference of each page before this one. */
  function load(pageEnds: string[] = []) {
    const thisLoad = ++loadsStarted;
    const after = pageEnds.at(-1);
    const query = { ...filter(), ...(after && { after }), limit: String(PAGE_SIZE) };

    return attempt(async () => {
      const { orders, total, hasOlder } = await api.list(query);
      if (thisLoad !== loadsStarted) return;
      showCount(total);
      page.replaceChildren(...orders.map((order) => orderCard(api, order, recount)));
      if (after || hasOlder) page.append(pager(pageEnds, hasOlder && orders.at(-1)?.reference));
    });
  }

  function pager(pageEnds: string[], olderThan?: string | false) {
    const newer = button('Newer', () => turnTo(pageEnds.slice(0, -1)));
    newer.disabled = pageEnds.length === 0;
    const older = button('Older', () => olderThan && turnTo([...pageEnds, olderThan]));
    older.disabled = !olderThan;
    return box('buttons', newer, box('page-number', `Page ${pageEnds.length + 1}`), older);
  }

  async function turnTo(pageEnds: string[]) {
    await load(pageEnds);
    view.scrollIntoView();
  }

  const refresh = button('Refresh', () => Promise.all([load(), attempt(onRefresh)]));
  const top = [field('Find an order', search), box('row', heading, refresh)];
  const view = box('stack', ...top, line, page);
  return { view, load: () => load() };
}
