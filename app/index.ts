import { registerRootComponent } from "expo"
import { App } from "./App"
import { runInBackground } from "./services/phone/backgroundTask"
import { syncInBackground } from "./services/startUp"

runInBackground(syncInBackground)
registerRootComponent(App)
