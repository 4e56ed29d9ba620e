import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { ModuleKind, ScriptTarget, transpile } from 'typescript';

const ROOT = join(__dirname, '../..');

/** Answers every request itself, with the source file of that name. */
async function serveSource(route) {
  const { pathname } = new URL(route.request().url());
  if (pathname === '/') return route.fulfill({ contentType: 'text/html', body: '' });
  const source = await readFile(join(ROOT, `${pathname}.ts`), 'utf8');
  const body = transpile(source, { module: ModuleKind.ESNext, target: ScriptTarget.ESNext });
  return route.fulfill({ contentType: 'text/javascript', body });
}

/** An object whose methods call those of an object in the page. */
async function remote(handle) {
  async function call(name, args) {
    const result = await handle.evaluateHandle(
      (target, sent) => Reflect.apply(target[sent.name], target, sent.args),
      { name, args },
    );
    return name === 'create' ? remote(result) : result.jsonValue();
  }
  const names = await handle.evaluate((target) => Object.keys(target));
  return Object.fromEntries(names.map((name) => [name, (...args) => call(name, args)]));
}

/** The preview's files and decoder, running in a new page with empty storage. */
export async function openPreviewStorage(browser) {
  const page = await browser.newPage();
  await page.route('**', serveSource);
  await page.goto('https://preview.test/');
  const load = async (file, name) =>
    remote(await page.evaluateHandle(`import('/dev/preview/${file}').then((all) => all.${name})`));
  return {
    files: await load('files', 'previewFiles'),
    decoder: await load('decoder', 'previewDecoder'),
  };
}
