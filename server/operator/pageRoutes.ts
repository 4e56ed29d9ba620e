import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { build } from 'esbuild';
import type { FastifyInstance } from 'fastify';

const FOLDER = join(__dirname, 'page');

const HEADERS = {
  'Cache-Control': 'no-cache',
  // With trusted types, the browser refuses to read any string as HTML.
  'Content-Security-Policy':
    "default-src 'self'; form-action 'none'; frame-ancestors 'none'; require-trusted-types-for 'script'",
};

/** The page holds no data, so it is served without the token, and asks for it. */
export async function pageRoutes(app: FastifyInstance) {
  const script = await build({
    entryPoints: [join(FOLDER, 'main.ts')],
    bundle: true,
    write: false,
    // The project's tsconfig.json extends Expo's, which isn't installed with the server.
    tsconfigRaw: {},
  });

  function serve(path: string, type: string, body: unknown) {
    app.get(path, (_, reply) => reply.headers(HEADERS).type(`${type}; charset=utf-8`).send(body));
  }

  serve('/', 'text/html', await readFile(join(FOLDER, 'index.html')));
  serve('/style.css', 'text/css', await readFile(join(FOLDER, 'style.css')));
  serve('/main.js', 'text/javascript', script.outputFiles[0]?.text);
}
