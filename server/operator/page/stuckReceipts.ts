import type { Api } from './api';
import { box, button, counted, element, problemLine } from './dom';

/** Hidden while all mail is going out. */
export function stuckReceipts(api: Api) {
  const { line, attempt } = problemLine();
  const title = element('summary', { className: 'problem' });
  const outcome = element('p', { role: 'status' });
  const cards = box('stack');

  const retry = button('Try sending again', () =>
    attempt(async () => {
      const { retried } = await api.retryReceipts();
      outcome.textContent = `Trying ${counted(retried, 'receipt')} again. Refresh in a minute.`;
    }),
  );
  const content = box('stack', retry, outcome, line, cards);
  const view = element('details', { hidden: true }, title, content);

  async function load() {
    const { receipts, total } = await api.stuckReceipts();
    view.hidden = total === 0;
    title.textContent = `${counted(total, 'receipt')} not going out`;
    outcome.textContent = '';
    cards.replaceChildren(
      ...receipts.map(({ reference, email, error }) =>
        box('card', element('code', {}, reference), box('quiet', email), box('problem', error)),
      ),
    );
  }

  return { view, load };
}
