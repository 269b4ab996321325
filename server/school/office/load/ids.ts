import { v5 } from "uuid"

const NAMESPACE = "6f1d3c0e-52b7-4a55-9d0c-1b8f6a4e7c21"

/** The same id for the same thing, whenever and wherever it is loaded. */
export function stableId(...parts: (string | number | null)[]): string {
	return v5(JSON.stringify(parts), NAMESPACE)
}

/** As `stableId`, unless something that has since been renamed holds that id. */
export function unusedId(isTaken: (id: string) => boolean, ...parts: (string | number)[]): string {
	let id = stableId(...parts)
	while (isTaken(id)) id = stableId(id)
	return id
}

/** Starts with the date, so that one day's lessons lie together in the index. */
export function lessonId(slotId: string, date: string): string {
	return date.replaceAll("-", "") + slotId.slice(8)
}
