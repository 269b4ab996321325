export const PAGE_SIZE = 30
/** Ask for this many rows: the one past the page shows that there are more. */
export const PAGE_PROBE = PAGE_SIZE + 1
/** The `before` of a first page. */
export const NEWEST = Number.MAX_SAFE_INTEGER

export function pageOf<Row>(
	probed: Row[],
	seqOf: (row: Row) => number,
): { rows: Row[]; next: number | null } {
	const rows = probed.slice(0, PAGE_SIZE)
	const last = rows.at(-1)
	return { rows, next: last && probed.length > PAGE_SIZE ? seqOf(last) : null }
}
