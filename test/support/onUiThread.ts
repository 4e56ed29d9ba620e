import { createContext, runInContext } from 'node:vm';

// A runtime of its own, where nothing from our modules is in scope.
const uiRuntime = createContext({ Float32Array });

/**
 * Copies a value as a phone copies it to the UI thread: a worklet is rebuilt from its source and
 * what it captured, and any other function can't be called. Jest alone would run them all.
 */
export function onUiThread(value) {
  if (Array.isArray(value)) return value.map(onUiThread);
  if (typeof value === 'function') {
    if (!value.__initData) throw new Error(`${value.name} isn't a worklet`);
    const worklet = runInContext(`(${value.__initData.code})`, uiRuntime);
    return worklet.bind({ __closure: onUiThread(value.__closure) });
  }
  if (value?.constructor !== Object) return value;
  return Object.fromEntries(Object.entries(value).map(([key, part]) => [key, onUiThread(part)]));
}
