import { sql, type Placeholder } from "drizzle-orm"

/** A `limit` that is written into the SQL, because SQLite compiles a statement again each time that one is bound. */
export function fixedLimit(rows: number): Placeholder {
	return sql.raw(String(rows)) as unknown as Placeholder
}

export const PAGE_SIZE = 30
/** The `limit` of a page's query: the row past the page shows that there are more. */
export const PAGE_PROBE: Placeholder = fixedLimit(PAGE_SIZE + 1)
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
