import { useRef, useSyncExternalStore } from "react"
import type { StoreApi } from "zustand"
import { shallow } from "zustand/shallow"

type Watched = { store: Pick<StoreApi<unknown>, "getState" | "subscribe"> }

/** A value worked out from several stores, again only when one of them or `key` changes. */
export function useDerived<Value>(watched: Watched[], key: unknown, derive: () => Value): Value {
	const last = useRef<{ sources: unknown[]; value: Value }>(null)
	return useSyncExternalStore(
		(onChange) => {
			const stops = watched.map(({ store }) => store.subscribe(onChange))
			return () => stops.forEach((stop) => stop())
		},
		() => {
			const sources = [key, ...watched.map(({ store }) => store.getState())]
			if (last.current && shallow(last.current.sources, sources)) return last.current.value
			const value = derive()
			last.current = {
				sources,
				value: last.current && shallow(last.current.value, value) ? last.current.value : value,
			}
			return last.current.value
		},
	)
}
