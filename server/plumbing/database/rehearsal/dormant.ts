import type Sqlite from "better-sqlite3"
import type { Delta } from "./delta"

/** How a table's new rows, when they are many, can be written ahead of the rest. */
export interface Dormancy {
	/** By column, values under which a row means nothing to any reader, for good if need be. */
	values: Record<string, number>
	rowsAtOnce: number
}

/**
 * Turns the delta's new rows into changes of dormant ones, and returns the statements that must first write those.
 * To wake a row costs a quarter of inserting it, since no index changes. A row whose parent is new too cannot go ahead.
 */
export function stageDormant(
	client: Sqlite.Database,
	{ shape, was, now }: Delta,
	{ values, rowsAtOnce }: Dormancy,
): string[] {
	const { name, columns, parents } = shape
	const lastOf = (table: string): number =>
		Number(client.prepare(`select max(rowid) from ${table}`).pluck().get())
	const held = lastOf(`main.${name}`)
	const parts = Math.ceil((lastOf(now) - held) / rowsAtOnce)
	if (parts <= 1) return []

	const cells = columns.map((column) => values[column.slice(1, -1)] ?? column)
	const hasParents = parents.map(
		({ table, from, to }) => `("${from}" is null or "${from}" in (select "${to}" from main.${table}))`,
	)
	const staging = client.prepare(`
		insert into ${was} (rowid, ${columns}) select rowid, ${cells} from ${now}
		where ${[`rowid > ${held}`, ...hasParents].join(" and ")}`)
	if (staging.run().changes === 0) return []
	return Array.from({ length: parts }, (_, part) => held + part * rowsAtOnce).map(
		(after) => `
			insert into main.${name} (rowid, ${columns}) select rowid, ${columns} from ${was}
			where rowid > ${after} and rowid <= ${after + rowsAtOnce}`,
	)
}
