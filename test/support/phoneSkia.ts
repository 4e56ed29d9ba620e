import { readdirSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

const HEADERS = join(
  dirname(require.resolve('@shopify/react-native-skia/package.json')),
  'cpp/api',
);

/** Each method that Skia's C++ gives to JavaScript, as "JsiSkPaint.setColor". */
const NATIVE_METHODS = readdirSync(HEADERS)
  .filter((name) => name.endsWith('.h'))
  .map((name) => readFileSync(join(HEADERS, name), 'utf8'))
  .flatMap((header) => [...header.matchAll(/JSI_EXPORT_FUNC\(\s*(\w+),\s*(\w+)\)/g)])
  .map(([, owner, method]) => `${owner}.${method}`);

const isSkiaObject = (value) => value?.constructor?.name.startsWith('JsiSk');

/**
 * Skia for Node, less the methods that it lacks on a phone. The two builds share their types and
 * class names, so nothing else shows the difference.
 */
export function phoneSkia(api) {
  const narrow = (value) => (isSkiaObject(value) ? phoneSkia(value) : value);
  return new Proxy(api, {
    get(_, name) {
      if (typeof api[name] !== 'function') return narrow(api[name]);
      const isNative = NATIVE_METHODS.includes(`${api.constructor.name}.${name}`);
      if (isSkiaObject(api) && !isNative) return undefined;
      return (...args) => narrow(api[name](...args));
    },
  });
}
