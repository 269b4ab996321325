import type { ViewSources } from "../../plumbing/sync/source"
import { readProfile } from "./profile"

export const accountSources: ViewSources<"me"> = {
	me: { summary: "The signed-in user", access: "account", read: readProfile, daily: true },
}
