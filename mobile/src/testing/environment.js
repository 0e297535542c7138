/* global __dirname, __filename */
const path = require('node:path');
const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const tsx = require('tsx/cjs/api');

const root = path.join(__dirname, '../../..');
const fromServer = (file) => tsx.require(path.join(root, 'server/testing', file), __filename);

/** React Native's environment, plus a real server. Its helpers run out here, where `fetch` is still Node's. */
module.exports = class ServerEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.startTestServer = () => (this.started ??= this.start());
  }

  async start() {
    const installation = await fromServer('installation.ts').createInstallation();
    const settings = { ...installation.settings, TSX_TSCONFIG_PATH: path.join(root, 'tsconfig.json') };
    const command = ['--import', 'tsx', path.join(root, 'server/cli.ts'), 'serve'];
    const server = await fromServer('server-process.ts').spawnServer(settings, command);
    const { createFirm, PASSWORD } = fromServer('firm.ts');
    return {
      url: server.url,
      inbox: installation.inbox,
      password: PASSWORD,
      newFirm: () => createFirm(server.url),
      stop: () => server.stop().then(installation.remove),
    };
  }

  async teardown() {
    await (await this.started)?.stop();
    await super.teardown();
  }
};
