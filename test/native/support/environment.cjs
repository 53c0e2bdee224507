const { TestEnvironment } = require('jest-environment-node');
const initializeCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');
const tsx = require('tsx/cjs/api');

// Loaded outside Jest's sandbox, where jest-expo replaces networking with mocks.
const { connectBackend } = tsx.require('./nodeBackend.ts', module.filename);

module.exports = class PhoneEnvironment extends TestEnvironment {
  customExportConditions = ['require', 'react-native'];

  async setup() {
    await super.setup();
    Object.assign(this.global, { CanvasKit: await initializeCanvasKit(), connectBackend });
  }
};
