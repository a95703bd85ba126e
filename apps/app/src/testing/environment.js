const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const startCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');
const XMLHttpRequest = require('xhr2');
const NodeWebSocket = require('ws');

const sockets = [];

/** A phone's socket, like a browser's, does not throw when nobody listens for its errors. */
class WebSocket extends NodeWebSocket {
  constructor(url) {
    super(url);
    this.on('error', () => {});
    sockets.push(this);
  }
}

/** Hands the tests what jest-expo takes away or lacks: a real network, and the engine that Skia draws with. */
module.exports = class PhoneEnvironment extends ReactNativeEnvironment {
  #timers = [];

  async setup() {
    await super.setup();
    this.global.setTimeout = (...args) => {
      this.#timers.push(setTimeout(...args));
      return this.#timers.at(-1);
    };
    this.global.CanvasKit = await startCanvasKit();
    this.global.realNetwork = { fetch, sockets, XMLHttpRequest, WebSocket, AbortController };
  }

  /** The app's cache sets timers that are an hour long. */
  async teardown() {
    for (const timer of this.#timers) clearTimeout(timer);
    await super.teardown();
  }
};
