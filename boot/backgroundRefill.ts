import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { refillInBackground } from '../store/reminders/commands';
import store from './deviceStore';

const TASK = 'refill-reminders';
const INTERVAL_MINUTES = 60;

// The system may start the app for this task alone, so it is defined as the bundle loads.
defineTask(TASK, () =>
  store.dispatch(refillInBackground()).then(
    () => BackgroundTaskResult.Success,
    () => BackgroundTaskResult.Failed,
  ),
);

// Where the system refuses the task, the last pending reminder asks for the app to be opened.
registerTaskAsync(TASK, { minimumInterval: INTERVAL_MINUTES }).catch(
  () => undefined,
);
