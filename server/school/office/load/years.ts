import type { ImportContext } from "./context"

/** A final with no year is of the last year begun, whatever else is loaded. */
export function yearOfFinals({ directory, today }: ImportContext): number {
	return directory.yearUntil(today)
}
