/** A string child becomes a text node, so nothing that a buyer or a bank wrote is read as HTML. */
export function element<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  properties: Partial<HTMLElementTagNameMap[Tag]> = {},
  ...children: (Node | string)[]
): HTMLElementTagNameMap[Tag] {
  const made = Object.assign(document.createElement(tag), properties);
  made.append(...children);
  return made;
}

export const box = (className: string, ...children: (Node | string)[]) =>
  element('div', { className }, ...children);

export const field = (label: string, input: HTMLElement) =>
  element('label', { className: 'field' }, label, input);

export const button = (label: string, onclick: () => unknown, className = '') =>
  element('button', { type: 'button', className, onclick }, label);

/** A line that says why the latest attempt failed. */
export function problemLine() {
  const line = element('p', { className: 'problem', role: 'alert' });

  async function attempt(work: () => Promise<void>) {
    line.textContent = '';
    await work().catch((error: Error) => (line.textContent = error.message));
  }

  return { line, attempt };
}

export const counted = (count: number, noun: string) => `${count} ${noun}${count === 1 ? '' : 's'}`;
