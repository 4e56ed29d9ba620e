const loadCanvasKit = require('canvaskit-wasm/full');
const { TestEnvironment } = require('jest-environment-node');

const canvasKit = loadCanvasKit();

// CanvasKit is loaded out here, and must recognize the arrays made in a test's sandbox.
Object.defineProperty(Array, Symbol.hasInstance, { value: Array.isArray, configurable: true });

module.exports = class extends TestEnvironment {
  async setup() {
    await super.setup();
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
};
