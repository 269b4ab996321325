import { registerRootComponent } from "expo"
import { App } from "./App"
import { runInBackground } from "./services/phone/backgroundTask"
import { joinTabs } from "./services/phone/tabs"
import { onUncaughtError } from "./services/phone/uncaughtErrors"
import { syncInBackground } from "./services/startUp"
import { logError } from "./stores/errorLog"

onUncaughtError(logError)
joinTabs()
runInBackground(syncInBackground)
registerRootComponent(App)
