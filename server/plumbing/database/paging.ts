import { sql, type Placeholder } from "drizzle-orm"

export const PAGE_SIZE = 30
/**
 * The `limit` of a page's query: the row past the page shows that there are more. It is written into the SQL,
 * because SQLite compiles a statement again each time that its limit is bound.
 */
export const PAGE_PROBE = sql.raw(String(PAGE_SIZE + 1)) as unknown as Placeholder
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
