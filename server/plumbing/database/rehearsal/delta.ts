import type Sqlite from "better-sqlite3"
import { agree, type Shape } from "./shapes"

/** What a rehearsal did to one table, in two temporary tables that keep its rowids. A changed row is in both. */
export interface Delta {
	shape: Shape
	was: string
	now: string
	/** A third, made only if there are new rows, holds those in the order in which they are stored. */
	added: string
}

export interface Storing {
	keepsSerials: boolean
	/** Columns of which any other writer changes at least one. Without them, every column is compared. */
	telltales?: string[]
}

/** The SQL that is left to run under the write lock. */
export interface Plan {
	/** Finds a row that the delta changes or removes, and that someone else has changed since. */
	outdatedRows: string
	statements: string[]
}

/** More new rows than this are stored by their key, since an index fills fastest in its own order. */
const MANY_ROWS = 10_000

export function finds(client: Sqlite.Database, source: string): boolean {
	return client.prepare(`select 1 from ${source}`).get() !== undefined
}

export function createDelta(client: Sqlite.Database, shape: Shape, suffix: number): Delta {
	const [was, now] = [`${shape.name}_was_${suffix}`, `${shape.name}_now_${suffix}`]
	for (const table of [was, now])
		client.exec(`create temp table ${table} as select ${shape.columns} from main.${shape.name} limit 0`)
	return { shape, was, now, added: `${shape.name}_added_${suffix}` }
}

export function dropDelta(client: Sqlite.Database, { was, now, added }: Delta): void {
	client.exec(`drop table ${was}; drop table ${now}; drop table if exists ${added}`)
}

/** Sets the new rows apart, and returns the statement that stores them. */
function stageAdded(
	client: Sqlite.Database,
	{ shape, was, now, added }: Delta,
	keepsSerials: boolean,
): string[] {
	const { name, serial, columns, primaryKey } = shape
	const onlyNow = `${now} where rowid not in (select rowid from ${was})`
	if (!finds(client, onlyNow)) return []
	const given = serial && keepsSerials ? ["rowid", ...columns] : columns
	const isSorted = !serial && finds(client, `${onlyNow} limit 1 offset ${MANY_ROWS}`)
	const order = [...(isSorted ? primaryKey : []), "rowid"]
	client.exec(`create temp table ${added} as select ${given} from ${onlyNow} order by ${order}`)
	return [`insert into main.${name} (${given}) select * from ${added} order by _rowid_`]
}

/** Works out the few statements that do to the real table what the rehearsal did. Null if it did nothing. */
export function planOf(
	client: Sqlite.Database,
	delta: Delta,
	{ keepsSerials, telltales }: Storing,
): Plan | null {
	const { shape, was, now } = delta
	if (!finds(client, was) && !finds(client, now)) return null
	const { name, columns, indexes } = shape
	const differingIn = (column: string): string =>
		`${was} was cross join ${now} now on now.rowid = was.rowid where not ${agree("was", "now", [column])}`
	// To set a column is to rewrite its indexes, whether or not its value changes.
	const changed = columns.filter((column) => finds(client, differingIn(column)))
	// Two rows may be swapping a unique value.
	const freeing = changed
		.filter((column) => indexes.some((index) => index.isUnique && index.columns.includes(column)))
		.map(
			(column) =>
				`update main.${name} set ${column} = randomblob(16) where rowid in (select was.rowid from ${differingIn(column)})`,
		)
	const updating = `
		update main.${name} as held set (${changed}) = (select ${changed} from ${now} where rowid = held.rowid)
		where rowid in (select rowid from ${was})`
	const onlyWas = `${was} where rowid not in (select rowid from ${now})`
	const isSame = agree("was", "held", ["rowid", ...new Set([...changed, ...(telltales ?? columns)])])
	return {
		outdatedRows: `${was} was where not exists (select 1 from main.${name} held where ${isSame})`,
		statements: [
			finds(client, onlyWas) ? `delete from main.${name} where rowid in (select rowid from ${onlyWas})` : [],
			changed.length > 0 ? [...freeing, updating] : [],
			stageAdded(client, delta, keepsSerials),
		].flat(),
	}
}
