import { BackgroundTaskResult, registerTaskAsync } from "expo-background-task"
import { defineTask } from "expo-task-manager"
import { logError } from "./errorLog"

const TASK = "school-diary-sync"
const LEAST_MINUTES_BETWEEN = 15

/** Call it as the bundle loads: the phone may start the app for this task alone, with no screen. */
export function runInBackground(work: () => Promise<void>): void {
	defineTask(TASK, () =>
		work().then(
			() => BackgroundTaskResult.Success,
			(error: unknown) => logError(error).then(() => BackgroundTaskResult.Failed),
		),
	)
	// Where the phone forbids background work, the app still syncs whenever it is open.
	registerTaskAsync(TASK, { minimumInterval: LEAST_MINUTES_BETWEEN }).catch(logError)
}
