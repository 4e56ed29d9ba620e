import type * as Ort from 'onnxruntime-common';

declare const ort: typeof Ort;

export async function loadOnnxRuntime(): Promise<typeof Ort> {
  await new Promise((onload, onerror) => {
    const script = document.createElement('script');
    document.head.append(Object.assign(script, { src: '/ort.wasm.min.js', onload, onerror }));
  });
  // Off the UI thread, as on a phone.
  ort.env.wasm.proxy = true;
  return ort;
}
