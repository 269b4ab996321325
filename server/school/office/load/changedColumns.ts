import { isDeepStrictEqual } from "node:util"
import type { Wordable } from "../phrases"
import type { Change, Detail } from "../report/report"

export type Shown = Record<string, Wordable>

/** The columns in which a row differs from what was held, each with both values. */
export function changedColumns(old: Shown = {}, now: Shown = {}): NonNullable<Detail["columns"]> {
	return Object.fromEntries(
		Object.keys({ ...old, ...now }).flatMap((column) => {
			const values: [Wordable, Wordable] = [old[column] ?? null, now[column] ?? null]
			return isDeepStrictEqual(...values) ? [] : [[column, values]]
		}),
	)
}

export function changeBetween(old: unknown, now: unknown): Change {
	if (!now) return "cancelled"
	return old ? "changed" : "added"
}
