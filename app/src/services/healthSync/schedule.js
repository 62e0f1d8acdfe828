import BackgroundFetch from 'react-native-background-fetch';
import { boot } from '../../api/account';
import { onReconnect } from '../../api/connection';
import { currentVault } from '../../api/session';
import { onForeground } from '../../api/sync';
import { reportCrash } from '../crashReports';
import { IDLE, readLink, useSync } from './link';

const OPTIONS = {
  minimumFetchInterval: 15,
  stopOnTerminate: false,
  startOnBoot: true,
  enableHeadless: true,
};

async function syncIfLinked() {
  if (currentVault() && (await readLink())) await (await import('./sync')).syncNow();
}

const syncQuietly = () => syncIfLinked().catch(reportCrash);

async function spendGrantedTime(taskId) {
  await boot().then(syncQuietly, reportCrash);
  BackgroundFetch.finish(taskId);
}

/** It is refused where the member has turned background refresh off. Opening the app still syncs. */
export const askForBackgroundTime = () =>
  BackgroundFetch.configure(OPTIONS, spendGrantedTime, BackgroundFetch.finish).catch(() => {});

export const giveUpBackgroundTime = () => BackgroundFetch.stop();

/** Android starts a closed app without its screens to run this. */
export const registerHeadlessSync = () =>
  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
    timeout ? BackgroundFetch.finish(taskId) : spendGrantedTime(taskId),
  );

/** Syncs now, and whenever the app is opened or the network returns. Gives the way to stop. */
export function keepSyncing() {
  readLink().then(link => link && askForBackgroundTime(), reportCrash);
  syncQuietly();
  const stops = [onForeground(syncQuietly), onReconnect(syncQuietly)];
  return () => {
    stops.forEach(stop => stop());
    useSync.setState(IDLE);
  };
}
