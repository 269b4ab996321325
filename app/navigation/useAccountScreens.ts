import type { Query } from "../hooks/ui/query"
import * as screens from "./AccountNavigator"

const BUNDLED: Query<typeof screens> = { data: screens, failure: undefined, retry: () => undefined }

/** A phone's bundle holds every screen. */
export function useAccountScreens(): Query<typeof screens> {
	return BUNDLED
}
