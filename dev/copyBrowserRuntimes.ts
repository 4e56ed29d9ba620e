// Metro can't bundle these, so the preview fetches them from Expo's public folder.
import { cpSync } from 'node:fs';
import { basename, dirname, join } from 'node:path';

const onnxWasm = require.resolve('onnxruntime-web/ort-wasm-simd-threaded.wasm');

const RUNTIME_FILES = [
  require.resolve('canvaskit-wasm/bin/full/canvaskit.wasm'),
  require.resolve('onnxruntime-web/ort-wasm-simd-threaded.mjs'),
  onnxWasm,
  join(dirname(onnxWasm), 'ort.wasm.min.js'),
];

for (const file of RUNTIME_FILES) cpSync(file, join(__dirname, 'public', basename(file)));
