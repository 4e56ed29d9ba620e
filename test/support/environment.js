const loadCanvasKit = require('canvaskit-wasm/full');
const { TestEnvironment } = require('jest-environment-node');

const canvasKit = loadCanvasKit();

// CanvasKit is loaded out here, and must recognize the arrays made in a test's sandbox.
Object.defineProperty(Array, Symbol.hasInstance, { value: Array.isArray, configurable: true });

module.exports = class extends TestEnvironment {
  intervals = [];

  async setup() {
    await super.setup();
    this.global.setInterval = (...args) => {
      this.intervals.push(setInterval(...args));
      return this.intervals.at(-1);
    };
    // Native add-ons reject the sandbox's own typed arrays.
    Object.assign(this.global, {
      ArrayBuffer,
      BigInt64Array,
      Float32Array,
      Int16Array,
      Int32Array,
      Uint8Array,
      CanvasKit: await canvasKit,
    });
  }

  /** An app is never closed, so a night that a test leaves playing would keep Jest running. */
  async teardown() {
    this.intervals.forEach(clearInterval);
    await super.teardown();
  }
};
