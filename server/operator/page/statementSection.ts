import type { Api } from './api';
import { box, button, counted, element, field, problemLine } from './dom';
import type { StatementMatch, StatementReport } from '../answers';

/** Takes a pasted bank statement, and confirms the orders in it together. */
export function statementSection(api: Api, onConfirmed: () => Promise<void>): HTMLElement {
  const { line, attempt } = problemLine();
  const text = element('textarea', { rows: 4, spellcheck: false, placeholder: 'In any layout' });
  const results = box('stack');

  async function findPayments() {
    results.replaceChildren(...reportViews(await api.matchStatement(text.value), confirmAll));
  }

  function confirmAll(references: string[]) {
    return attempt(async () => {
      const calls = await Promise.allSettled(references.map(api.confirm));
      section.scrollIntoView();
      await Promise.all([findPayments(), onConfirmed()]);
      const failed = calls.filter(({ status }) => status === 'rejected').length;
      if (failed > 0) throw new Error(`Couldn't confirm ${counted(failed, 'order')}. Try again.`);
    });
  }

  const find = button('Find payments', async () => {
    find.disabled = true;
    await attempt(findPayments);
    find.disabled = false;
  });
  const section = element(
    'details',
    {},
    element('summary', {}, 'Paste a bank statement'),
    box('stack', field('Statement', text), find, line, results),
  );
  return section;
}

type ConfirmAll = (references: string[]) => Promise<void>;

function reportViews({ matches, unmatchedRows }: StatementReport, confirmAll: ConfirmAll): Node[] {
  const unpaid = matches.filter(({ order }) => order.status !== 'paid');
  const summary =
    matches.length === 0
      ? "No order's reference is in this text"
      : `${unpaid.length} to confirm, ${matches.length - unpaid.length} paid`;

  return [
    element('h2', {}, summary),
    ...unmatchedRows.map((row) =>
      box(
        'card',
        box('problem', 'No order has this reference. Search for part of it.'),
        element('pre', {}, row),
      ),
    ),
    ...(unpaid.length > 0 ? [checklist(unpaid, confirmAll)] : []),
  ];
}

/** Those that need a look come first. */
function checklist(matches: StatementMatch[], confirmAll: ConfirmAll) {
  const items = matches
    .map(checklistItem)
    .sort((a, b) => Number(a.tick.checked) - Number(b.tick.checked));
  const selected = () => items.filter(({ tick }) => tick.checked).map(({ tick }) => tick.value);

  function showCount() {
    confirm.textContent = `Confirm ${selected().length}`;
    confirm.disabled = selected().length === 0;
  }

  async function confirmSelected() {
    confirm.textContent = 'Confirming…';
    confirm.disabled = true;
    await confirmAll(selected());
    showCount();
  }

  function selectAll() {
    for (const { tick } of items) tick.checked = true;
    showCount();
  }

  const confirm = button('', confirmSelected, 'main');
  showCount();
  return element(
    'div',
    { className: 'stack', onchange: showCount },
    ...items.map(({ card }) => card),
    box('buttons footer', button('Select all', selectAll), confirm),
  );
}

function checklistItem({ order, rows, showsPrice }: StatementMatch) {
  const { reference, price, status } = order;
  // A declined order's payment may be the very one that was turned down.
  const checked = showsPrice && status === 'pending';
  const tick = element('input', { type: 'checkbox', value: reference, checked });
  const card = element(
    'label',
    { className: 'card' },
    box('row', tick, element('code', {}, reference), element('strong', {}, price ?? 'No price')),
    ...rows.map((row) => element('pre', {}, row)),
  );
  if (!showsPrice) card.append(box('problem', 'Check the amount.'));
  if (status === 'declined') card.append(box('problem', 'This order was declined.'));
  return { card, tick };
}
