import type * as Ort from 'onnxruntime-common';

import { createModels } from '../../src/lib/createModels';
import type { ModelName, Models } from '../../src/services/models';

declare const ort: typeof Ort;

/** The browser's runtime takes each input's buffer away to its worker; a phone's leaves it. */
function copyOf(feeds: Ort.InferenceSession.FeedsType) {
  return Object.fromEntries(
    Object.entries(feeds).map(([name, { type, data, dims }]) => [
      name,
      new ort.Tensor(type, data.slice(), dims),
    ]),
  );
}

export async function loadPreviewModels(urlOf: (name: ModelName) => string): Promise<Models> {
  await new Promise((onload, onerror) => {
    const script = document.createElement('script');
    document.head.append(Object.assign(script, { src: '/ort.wasm.min.js', onload, onerror }));
  });
  // Off the UI thread, as on a phone.
  ort.env.wasm.proxy = true;

  const models = createModels(ort, urlOf);
  return {
    ...models,
    async open(name, options) {
      const session = await models.open(name, options);
      const run = session.run.bind(session);
      session.run = (feeds) => run(copyOf(feeds));
      return session;
    },
  };
}
