import type { Query } from "../hooks/ui/query"
import { useScript } from "../hooks/ui/useScript"

type Screens = typeof import("./AccountNavigator")

function load(): Promise<Screens> {
	return import("./AccountNavigator")
}

/** Sign-in and the lock open without an account's screens, whose script loads while the user types. */
export function useAccountScreens(): Query<Screens> {
	return useScript("accountScreens", load)
}
