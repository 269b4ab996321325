import { create } from "zustand"

/**
 * Of a browser's tabs only one is live, since each holds the storage in memory and would write over the others.
 * One that has been `replaced` holds stale data, and is live again only after a reload.
 */
export type TabState = "opening" | "live" | "waiting" | "replaced"

export const useTab = create<{ state: TabState }>(() => ({ state: "live" }))

export function isLive(): boolean {
	return useTab.getState().state === "live"
}

/** Every write and every call to the server waits for this. */
export async function whenLive(): Promise<void> {
	if (isLive()) return
	await new Promise<void>((resolve) => {
		const stop = useTab.subscribe(() => {
			if (!isLive()) return
			stop()
			resolve()
		})
	})
}
