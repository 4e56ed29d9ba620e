import type { Api } from './api';
import { box, button, element, field, problemLine } from './dom';
import type { OrderSummary } from '../answers';

const STATUS_NAMES = { pending: 'Waiting', paid: 'Paid', declined: 'Declined' };
const DATE = new Intl.DateTimeFormat(undefined, { dateStyle: 'medium', timeStyle: 'short' });

/** A settled card keeps its place and its buttons, so that a second tap can't hit another order. */
export function orderCard(api: Api, order: OrderSummary, onSettled: () => void): HTMLElement {
  const { reference, status, price, email, openedAt } = order;
  const { line, attempt } = problemLine();
  const reason = element('input', { maxLength: 500, placeholder: 'Your payment was declined.' });

  const settle = (call: () => Promise<OrderSummary>) =>
    attempt(async () => {
      card.replaceWith(orderCard(api, await call(), onSettled));
      onSettled();
    });

  const confirm = button('Confirm', () => settle(() => api.confirm(reference)), 'main');
  confirm.disabled = status === 'paid';
  const decline = button('Decline', () =>
    settle(() => api.decline(reference, reason.value.trim() || undefined)),
  );
  decline.disabled = status !== 'pending';

  const purchaseId = element('code');
  const loadPurchaseId = () =>
    attempt(async () => purchaseId.replaceChildren((await api.find(reference)).purchaseId));

  const more = {
    pending: disclosure('Give a reason for declining', field('The buyer will read', reason)),
    declined: disclosure('If the money comes after all', 'Confirm still makes this order paid.'),
    paid: disclosure('Show the purchase ID', purchaseId, loadPurchaseId),
  };

  const card = element(
    'article',
    { className: 'card', ariaLabel: reference },
    box('row', element('code', {}, reference), element('strong', {}, price ?? 'No price')),
    box('quiet', email ?? 'No address'),
    box(
      'quiet',
      element('strong', { className: status }, STATUS_NAMES[status]),
      ` · ${DATE.format(new Date(openedAt))}`,
    ),
    box('buttons', decline, confirm),
    line,
    more[status],
  );
  return card;
}

function disclosure(title: string, content: Node | string, ontoggle?: () => unknown) {
  const summary = element('summary', { className: 'quiet' }, title);
  return element('details', { ontoggle }, summary, content);
}
