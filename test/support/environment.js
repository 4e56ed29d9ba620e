const loadCanvasKit = require('canvaskit-wasm/full');
const { TestEnvironment } = require('jest-environment-node');
const { loadYoga } = require('yoga-layout/load');

const canvasKit = loadCanvasKit();
const yoga = loadYoga();

// CanvasKit is loaded out here, and must recognize the arrays made in a test's sandbox.
Object.defineProperty(Array, Symbol.hasInstance, { value: Array.isArray, configurable: true });

// A worker with nothing left to run would free its heap piece by piece, for longer than Jest waits.
if (process.send) process.once('beforeExit', () => process.exit());

module.exports = class extends TestEnvironment {
  timers = [];
  isOver = false;

  async setup() {
    await super.setup();
    this.global.setTimeout = (...args) => this.track(setTimeout(...args));
    this.global.setInterval = (...args) => this.track(setInterval(...args));
    // Native add-ons reject the sandbox's own typed arrays.
    Object.assign(this.global, {
      ArrayBuffer,
      BigInt64Array,
      Float32Array,
      Int16Array,
      Int32Array,
      Uint8Array,
      CanvasKit: await canvasKit,
      Yoga: await yoga,
    });
  }

  track(timer) {
    if (this.isOver) clearTimeout(timer);
    else this.timers.push(timer);
    return timer;
  }

  /**
   * An app has no way to close, since a phone just kills it. This does the same, or a night, a
   * microphone or a render that a test leaves running would keep Jest's worker alive.
   */
  async teardown() {
    this.isOver = true;
    this.timers.forEach(clearTimeout);
    await super.teardown();
  }
};
