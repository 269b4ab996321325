import type { accountViews } from "@school-diary/core"
import { oneIf, type ViewSources } from "../../plumbing/sync/source"
import { readProfile } from "./profile"

export const accountSources: ViewSources<typeof accountViews> = {
	me: { ids: () => oneIf(true), read: readProfile, daily: true },
}
