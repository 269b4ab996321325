import { registerRootComponent } from "expo"
import { App } from "./App"
import { runInBackground } from "./services/phone/backgroundTask"
import { logError } from "./services/phone/errorLog"
import { startFromDevice } from "./services/phone/offlineStart"
import { joinTabs } from "./services/phone/tabs"
import { onUncaughtError } from "./services/phone/uncaughtErrors"
import { syncInBackground } from "./startup/startUp"

onUncaughtError(logError)
joinTabs()
runInBackground(syncInBackground)
startFromDevice(() => registerRootComponent(App))
