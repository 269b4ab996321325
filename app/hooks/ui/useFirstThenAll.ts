import { useDeferredValue } from "react"

/** The start of a long list at first, and the rest just after, so that a screen opens before all of it is drawn. */
export function useFirstThenAll<Item>(items: Item[], first: number): Item[] {
	const isWhole = useDeferredValue(true, items.length <= first)
	return isWhole ? items : items.slice(0, first)
}
