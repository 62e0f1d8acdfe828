import { createAsyncStorage } from '@react-native-async-storage/async-storage';

const disk = createAsyncStorage('phone');
const never = () => new Promise(() => {});

/**
 * Starts the app's own data layer afresh, on the storage that earlier starts left. `kill` freezes
 * it wherever it is. `lose('request' | 'answer', config)` says what the network drops.
 */
export async function startApp(server, { tokens: signedIn, lose = () => false } = {}) {
  let alive = true;
  const whileAlive =
    step =>
    async (...args) => {
      if (!alive) return never();
      await new Promise(resolve => setImmediate(resolve));
      const result = await step(...args);
      return alive ? result : never();
    };

  jest.resetModules();
  jest.doMock('../../src/settings', () => ({ settings: { serverUrl: server.url } }));
  jest.doMock('../../src/services/storage', () => ({
    storage: new Proxy(disk, { get: (_, name) => whileAlive((...args) => disk[name](...args)) }),
  }));
  const { interceptors } = require('axios');
  const sent = [];
  const crossing = what =>
    whileAlive(message => {
      if (what === 'request') sent.push(message.url);
      if (lose(what, message.config ?? message)) throw new Error('Network Error');
      return message;
    });
  interceptors.request.use(crossing('request'));
  interceptors.response.use(crossing('answer'));

  const app = {
    ...require('../../src/api/client'),
    ...require('../../src/api/session'),
    ...require('../../src/api/socket'),
    ...require('../../src/api/tokens'),
    ...require('../../src/api/writes'),
    ...require('../../src/services/keptFiles'),
    ...require('../../src/services/vault'),
  };
  require('../../src/i18n').loadTexts([]);
  if (signedIn) await app.saveTokens(signedIn);
  const { userId } = await app.restoreTokens();
  const vault = await app.openVault(userId);
  app.useSession.setState({ userId, vault });
  await app.openWrites({ userId, vault });

  return {
    ...app,
    userId,
    sent,
    unsent: () => app.useWrites.getState().writes,
    kill() {
      alive = false;
      app.closeWrites();
    },
  };
}
