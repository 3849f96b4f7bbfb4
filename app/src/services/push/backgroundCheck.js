import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';
import { useSession } from '../../stores/session';
import { restoreSession } from '../auth/session';
import { onSignOut } from '../deviceStore';
import { syncReminders } from '../syncReminders';
import { fetchMissedNotices, markSeen } from './missedNotices';
import { presenter } from './presenter';

const TASK = 'check-notices';
// The least that either system allows. Both wait longer when they like.
const INTERVAL_MINUTES = 15;

async function showMissedNotices() {
  if (useSession.getState().status === 'starting') await restoreSession();
  if (useSession.getState().status !== 'signedIn') return;
  if ((await presenter.permission()) !== 'granted') return;
  await syncReminders();
  for (const notice of await fetchMissedNotices()) {
    await presenter.show(notice);
    await markSeen(notice);
  }
}

// Defined on import, because the system may run it with no screen mounted.
TaskManager.defineTask(TASK, () =>
  showMissedNotices().then(
    () => BackgroundTask.BackgroundTaskResult.Success,
    () => BackgroundTask.BackgroundTaskResult.Failed,
  ),
);

onSignOut(() => BackgroundTask.unregisterTaskAsync(TASK));

/** Asks the system to look for notices now and then while the app is closed. */
export const startBackgroundCheck = () =>
  BackgroundTask.registerTaskAsync(TASK, { minimumInterval: INTERVAL_MINUTES });
