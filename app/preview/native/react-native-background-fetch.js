let onFetch;
let headlessTask;
const running = new Map();

const BackgroundFetch = {
  STATUS_AVAILABLE: 2,
  async configure(_config, onEvent) {
    onFetch = onEvent;
    return BackgroundFetch.STATUS_AVAILABLE;
  },
  registerHeadlessTask(task) {
    headlessTask = task;
  },
  async stop() {
    onFetch = undefined;
    return true;
  },
  finish: taskId => running.get(taskId)?.(),
};

/** Stands for the system granting background time. Resolves when the app says that it is done. */
export const grantBackgroundTime = ({ headless = false } = {}) =>
  new Promise(resolve => {
    const taskId = 'react-native-background-fetch';
    running.set(taskId, resolve);
    if (headless) headlessTask({ taskId, timeout: false });
    else onFetch(taskId);
  });
globalThis.grantBackgroundTime = grantBackgroundTime;

export default BackgroundFetch;
