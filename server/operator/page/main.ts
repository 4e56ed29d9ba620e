import { createApi } from './api';
import { element, field, problemLine } from './dom';
import { orderList } from './orderList';
import { statementSection } from './statementSection';
import { stuckReceipts } from './stuckReceipts';

const main = element('main');
const { line, attempt } = problemLine();

async function signIn(token: string) {
  const api = createApi(token);
  const receipts = stuckReceipts(api);
  // This fails on a wrong token.
  await receipts.load();
  // It lasts through a reload, and goes with the tab.
  sessionStorage.setItem('token', token);

  const orders = orderList(api, receipts.load);
  main.replaceChildren(receipts.view, statementSection(api, orders.load), orders.view);
  await orders.load();
}

function signInForm() {
  const token = element('input', {
    type: 'password',
    autocomplete: 'current-password',
    required: true,
  });

  function onsubmit(event: Event) {
    event.preventDefault();
    void attempt(() => signIn(token.value.trim()));
  }

  const submit = element('button', { className: 'main' }, 'Sign in');
  const parts = [field('Operator token', token), line, submit];
  return element('form', { className: 'stack', onsubmit }, ...parts);
}

main.append(signInForm());
document.body.append(main);

const rememberedToken = sessionStorage.getItem('token');
if (rememberedToken) void attempt(() => signIn(rememberedToken));
